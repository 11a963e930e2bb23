import { z } from 'zod';
import {
  hexColorSchema,
  lineSchema,
  requiredLine,
  stringListSchema,
} from './common';

const fronterSchema = (message: string) =>
  z
    .object({ alterId: z.string().nullable(), stateId: z.string().nullable() })
    .refine(
      ({ alterId, stateId }) => (alterId === null) !== (stateId === null),
      message,
    );

export const stayFormSchema = z.object({
  who: fronterSchema('Choose who it was.'),
  startAt: z.number(),
  endAt: z.number().nullable(),
  level: z.enum(['front', 'coconscious']),
  customStatus: z.string().trim(),
  maybeAlterIds: stringListSchema,
});

export const splitFormSchema = z.object({
  at: z.number(),
  who: fronterSchema('Choose who it was from then on.'),
});

export const switchFormSchema = z.object({
  to: z.number(),
  triggered: z.boolean(),
  triggerText: z.string().trim(),
  note: z.string().trim(),
});

export const noteFormSchema = z.object({
  toAlterId: z.string().nullable(),
  authorAlterId: z.string().nullable(),
  body: z.string().trim().min(1, 'Write the note first.'),
});

export const stateFormSchema = z.object({
  name: requiredLine('Give it a name.'),
  color: hexColorSchema,
});

export const presenceFormSchema = z.object({
  name: lineSchema,
  color: hexColorSchema,
});

export const lineUpFormSchema = z.object({
  name: requiredLine('Give it a name.'),
  alterIds: stringListSchema.min(1, 'Choose at least one.'),
  coconsciousAlterIds: stringListSchema,
});
