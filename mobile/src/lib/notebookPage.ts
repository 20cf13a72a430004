import { z } from 'zod';

export const MAX_PAGE_BODY_LENGTH = 50_000;

export const notebookPageSchema = z.object({
  id: z.uuid(),
  date: z.iso.date(),
  body: z.string().max(MAX_PAGE_BODY_LENGTH),
  /** In the order in which they were linked. */
  entryIds: z.array(z.uuid()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type NotebookPage = z.infer<typeof notebookPageSchema>;
