import { z } from 'zod';
import { setting } from './define';

export const dailySettings = {
  lastSupportPromptAt: setting('device', () => z.number().nullable(), null),
};
