import { z } from 'zod';
import type { RichNode, RichText } from '../rich-text/document';

const attrs = z.record(z.string(), z.unknown()).optional();

const nodeSchema: z.ZodType<RichNode> = z.lazy(() =>
  z.object({
    type: z.string(),
    attrs,
    text: z.string().optional(),
    marks: z.array(z.object({ type: z.string(), attrs })).optional(),
    content: z.array(nodeSchema).optional(),
  }),
);

export const richTextSchema: z.ZodType<RichText, RichText> = z.object({
  type: z.literal('doc'),
  content: z.array(nodeSchema),
}) as z.ZodType<RichText, RichText>;
