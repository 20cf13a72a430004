import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { readDatabase } from '~/db/database';
import { deleteDraft, findDraft, listDraftKeys, saveDraft } from '~/db/drafts';
import {
  deleteNotebookPage,
  findNotebookPage,
  listNotebookPages,
  saveNotebookPage,
} from '~/db/notebookPages';
import { type NotebookPage, notebookPageSchema } from '~/lib/notebookPage';
import { getPageDraftTarget, type PageForm, type PageValues } from '~/lib/pageForm';
import { toCalendarDate } from '~/lib/wallClock';

import { commitChange } from './changes';
import { showErrorToast } from './errorMessages';
import { showToast } from './toast';

export interface Notebook {
  pages: (NotebookPage & { hasDraft: boolean })[];
  hasNewPageDraft: boolean;
}

export function loadNotebook(): Promise<Notebook> {
  return readDatabase(async (db) => {
    const draftKeys = await listDraftKeys(db);
    const hasDraft = (pageId?: string) => draftKeys.includes(getPageDraftTarget(pageId).key);
    const pages = await listNotebookPages(db);
    return {
      pages: pages.map((page) => ({ ...page, hasDraft: hasDraft(page.id) })),
      hasNewPageDraft: hasDraft(),
    };
  });
}

/** Resolves to undefined if the page no longer exists. */
export function loadPageForm(pageId: string): Promise<PageForm | undefined> {
  return readDatabase(async (db) => {
    const page = await findNotebookPage(db, pageId);
    const target = getPageDraftTarget(pageId);
    return (
      page && {
        pageId,
        target,
        isNew: false,
        baseValues: { date: page.date, body: page.body, entryIds: page.entryIds },
        draft: await findDraft<PageValues>(db, target),
      }
    );
  });
}

/** Continues the unsaved new page if there is one, and links it to `entryId` if given. */
export async function loadNewPageForm(entryId: string | undefined): Promise<PageForm> {
  const target = getPageDraftTarget(undefined);
  const draft = await readDatabase((db) => findDraft<PageValues>(db, target));
  const entryIds = entryId === undefined ? [] : [entryId];
  return {
    pageId: randomUUID(),
    target,
    isNew: true,
    baseValues: { date: toCalendarDate(new Date()), body: '', entryIds },
    draft: draft && { ...draft, entryIds: [...new Set([...(draft.entryIds ?? []), ...entryIds])] },
  };
}

export function savePageForm(form: PageForm, values: PageValues): Promise<void> {
  const updatedAt = new Date().toISOString();
  return commitChange(['notebook'], async (db) => {
    const storedPage = await findNotebookPage(db, form.pageId);
    const page = notebookPageSchema.parse({
      ...values,
      id: form.pageId,
      createdAt: storedPage?.createdAt ?? updatedAt,
      updatedAt,
    });
    await saveNotebookPage(db, page);
    await deleteDraft(db, form.target);
  });
}

function restorePage(page: NotebookPage, draft: object | undefined): Promise<void> {
  return commitChange(['notebook'], async (db) => {
    await saveNotebookPage(db, page);
    if (draft !== undefined) {
      await saveDraft(db, getPageDraftTarget(page.id), draft);
    }
  });
}

export async function deletePageWithUndo(pageId: string): Promise<void> {
  const { page, draft } = await commitChange(['notebook'], async (db) => {
    const snapshot = {
      page: await findNotebookPage(db, pageId),
      draft: await findDraft(db, getPageDraftTarget(pageId)),
    };
    await deleteNotebookPage(db, pageId);
    return snapshot;
  });
  if (page !== undefined) {
    showToast({
      message: t('notebook.deleted'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => void restorePage(page, draft).catch(showErrorToast),
      },
    });
  }
}
