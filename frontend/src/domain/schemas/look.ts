import { z } from 'zod';

/** The part of a look that follows an alter into chips, lists and posts. */
export const badgeSchema = z.object({ emoji: z.string().optional() });
export type Badge = z.infer<typeof badgeSchema>;
