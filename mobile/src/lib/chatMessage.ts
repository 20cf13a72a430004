import { factSchema, taxonIdSchema } from '@spoorbook/contract';
import { z } from 'zod';

export const chatMessageSchema = z.object({
  id: z.uuid(),
  taxonId: taxonIdSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Copies of the cited Facts. Empty for a question and for an uncovered answer. */
  citedFacts: z.array(factSchema),
  covered: z.boolean(),
  quoted: z.boolean(),
  /** A question and its answer share one timestamp. */
  createdAt: z.iso.datetime(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
