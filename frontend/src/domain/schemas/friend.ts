import { z } from 'zod';
import { stringListSchema } from './common';

/** Who is hidden from one friend. An override can never show anyone. */
export const overridesSchema = z.object({
  hiddenGroupIds: stringListSchema,
  hiddenAlterIds: stringListSchema,
});
export type Overrides = z.infer<typeof overridesSchema>;

export const MAX_SHOWN_NAME_LENGTH = 64;

/** All that ever passes between friends. */
export const shownListSchema = z.array(
  z.object({
    displayName: z
      .string()
      .refine((name) => [...name].length <= MAX_SHOWN_NAME_LENGTH),
    color: z.string().regex(/^#[\da-f]{6}$/i),
  }),
);
export type Shown = z.infer<typeof shownListSchema>[number];
