import { z } from 'zod';
import { setting } from './define';

export const profileSettings = {
  plainProfiles: setting('data', () => z.boolean(), false),
};
