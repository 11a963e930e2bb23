import { z } from 'zod';
import { setting } from './define';

export const altersSettings = {
  showHiddenAlters: setting('data', () => z.boolean(), false),
};
