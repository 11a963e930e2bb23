import { z } from 'zod';
import { hexColorSchema, stringListSchema } from './common';
import { richTextSchema } from './rich-text';

const typed = <Type extends string, Value extends z.ZodType>(
  type: Type,
  value: Value,
) => z.object({ type: z.literal(type), value });

/** A value keeps the type it was entered in, so changing a field's type loses nothing. */
export const fieldValueSchema = z.discriminatedUnion('type', [
  typed('text', z.string()),
  typed('richText', richTextSchema),
  typed('number', z.number()),
  typed('range', z.object({ from: z.number(), to: z.number() })),
  typed('yesNo', z.boolean()),
  typed('choice', z.string()),
  typed('choices', stringListSchema),
  typed('list', stringListSchema),
  // A calendar day, as YYYY-MM-DD.
  typed('date', z.iso.date()),
  typed(
    'partialDate',
    z.object({
      year: z.int().optional(),
      month: z.int().min(1).max(12).optional(),
      day: z.int().min(1).max(31).optional(),
    }),
  ),
  typed('color', hexColorSchema),
  typed('rating', z.number().min(0).max(5)),
  typed('link', z.string()),
  // These two hold the id of an asset and of an alter.
  typed('image', z.string()),
  typed('alter', z.string()),
]);

export type FieldValue = z.infer<typeof fieldValueSchema>;
export type FieldType = FieldValue['type'];
