import { z } from 'zod';
import { stringListSchema } from './common';

/** Who is hidden from one friend. An override can never show anyone. */
export const overridesSchema = z.object({
  hiddenGroupIds: stringListSchema,
  hiddenAlterIds: stringListSchema,
});
