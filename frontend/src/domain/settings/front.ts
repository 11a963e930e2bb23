import { z } from 'zod';
import { setting } from './define';

export const frontSettings = {
  offerHiddenAlters: setting('device', () => z.boolean(), false),
};
