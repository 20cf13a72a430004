import { type DateError, findDateError } from './dateValidation';
import type { DraftForm, DraftTarget } from './draft';
import { MAX_PAGE_BODY_LENGTH, type NotebookPage } from './notebookPage';

export type PageValues = Pick<NotebookPage, 'date' | 'body' | 'entryIds'>;

export interface PageForm extends DraftForm<PageValues> {
  /** Generated when the form of a new page is loaded, so that saving twice makes one page. */
  pageId: string;
}

interface PageErrors {
  date?: DateError;
  body?: 'bodyEmpty' | 'bodyTooLong';
}

export function getPageDraftTarget(pageId: string | undefined): DraftTarget {
  return pageId === undefined ? { key: 'newPage' } : { key: `page:${pageId}`, pageId };
}

function findBodyError(body: string): PageErrors['body'] {
  if (body.length > MAX_PAGE_BODY_LENGTH) {
    return 'bodyTooLong';
  }
  return body.trim() === '' ? 'bodyEmpty' : undefined;
}

export function findPageErrors({ date, body }: PageValues, now: Date): PageErrors {
  return { date: findDateError(date, now), body: findBodyError(body) };
}
