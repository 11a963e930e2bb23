import { z } from 'zod';
import { setting } from './define';

export const backupSettings = {
  lastBackupAt: setting('device', () => z.number().nullable(), null),
};
