import { z } from 'zod';
import { setting } from './define';

export const backupSettings = {
  /** When the newest backup that the user confirmed as saved was made. */
  lastBackupAt: setting('device', () => z.number().nullable(), null),
  backupNoticeDismissedAt: setting('device', () => z.number().nullable(), null),
};
