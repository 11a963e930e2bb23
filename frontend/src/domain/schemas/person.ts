import { z } from 'zod';
import { lineSchema, requiredLine } from './common';

export const personSchema = z.object({
  name: requiredLine('Give a name.'),
  relation: lineSchema,
  notes: z.string().trim(),
});
