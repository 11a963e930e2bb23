import { z } from 'zod';

export const agendaSchema = z.object({
  topics: z.array(
    z.object({ title: z.string(), notes: z.string(), decision: z.string() }),
  ),
});
