import type { Taxon } from '@spoorbook/contract';
import { t } from 'i18next';

import { readDatabase } from '~/db/database';
import { deleteDraft, findDraft, linkDraftPhoto, saveDraft } from '~/db/drafts';
import { deleteEntry, findEntry, listReidentificationPhotoIds, saveEntry } from '~/db/entries';
import { linkEntryToPage, listPagesLinkedToEntry } from '~/db/notebookPages';
import { findTaxon, resolveTaxonId } from '~/db/taxa';
import type { Entry } from '~/lib/entry';
import { getEntryDraftTarget } from '~/lib/entryForm';
import type { NotebookPage } from '~/lib/notebookPage';

import { commitChange, type DataTopic } from './changes';
import { showErrorToast } from './errorMessages';
import { releasePhotos } from './photos';
import { showToast } from './toast';

/** Deleting an Entry also deletes its notebook links and its re-identification Jobs. */
const DELETION_TOPICS: DataTopic[] = ['entries', 'notebook', 'jobs'];

export interface EntryDetails {
  entry: Entry;
  taxon: Taxon;
  pages: NotebookPage[];
  hasDraft: boolean;
}

interface DeletedEntry {
  entry: Entry;
  pages: NotebookPage[];
  draft: object | undefined;
  draftPhotoIds: string[];
  /** Every photo that the deleted rows referenced. */
  photoIds: string[];
}

export function loadEntryDetails(entryId: string): Promise<EntryDetails | undefined> {
  return readDatabase(async (db) => {
    const entry = await findEntry(db, entryId);
    const taxon = entry && (await findTaxon(db, entry.taxonId));
    if (entry === undefined || taxon === undefined) {
      return undefined;
    }
    const pages = await listPagesLinkedToEntry(db, entryId);
    const draft = await findDraft(db, getEntryDraftTarget({ entryId }));
    return { entry, taxon, pages, hasDraft: draft !== undefined };
  });
}

export function setFavourite(entryId: string, favourite: boolean): Promise<void> {
  return commitChange(['entries'], async (db) => {
    const entry = await findEntry(db, entryId);
    if (entry !== undefined) {
      await saveEntry(db, { ...entry, favourite, updatedAt: new Date().toISOString() });
    }
  });
}

/** Never rejects: the change has been saved, and the sweep at the next launch deletes the files. */
export async function releasePhotosAfterCommit(photoIds: string[]): Promise<void> {
  await releasePhotos(photoIds).catch(() => undefined);
}

function deleteEntryRows(entryId: string): Promise<DeletedEntry | undefined> {
  return commitChange(DELETION_TOPICS, async (db) => {
    const entry = await findEntry(db, entryId);
    if (entry === undefined) {
      return undefined;
    }
    const pages = await listPagesLinkedToEntry(db, entryId);
    const jobPhotoIds = await listReidentificationPhotoIds(db, entryId);
    const draftTarget = getEntryDraftTarget({ entryId });
    const draft = await findDraft(db, draftTarget);
    const draftPhotoIds = await deleteDraft(db, draftTarget);
    await deleteEntry(db, entryId);
    const photoIds = [...entry.photoIds, ...draftPhotoIds, ...jobPhotoIds];
    return { entry, pages, draft, draftPhotoIds, photoIds };
  });
}

function restoreEntryRows({ entry, pages, draft, draftPhotoIds }: DeletedEntry): Promise<void> {
  return commitChange(DELETION_TOPICS, async (db) => {
    await saveEntry(db, { ...entry, taxonId: await resolveTaxonId(db, entry.taxonId) });
    for (const page of pages) {
      await linkEntryToPage(db, entry.id, page.id, page.entryIds.indexOf(entry.id));
    }
    const draftTarget = getEntryDraftTarget({ entryId: entry.id });
    if (draft !== undefined) {
      await saveDraft(db, draftTarget, draft);
    }
    for (const photoId of draftPhotoIds) {
      await linkDraftPhoto(db, draftTarget, photoId);
    }
  });
}

export async function deleteEntryPermanently(entryId: string): Promise<void> {
  const deletedEntry = await deleteEntryRows(entryId);
  await releasePhotosAfterCommit(deletedEntry?.photoIds ?? []);
}

/** Deletes the Entry now, and its photos when the toast that offers Undo expires. */
export async function deleteEntryWithUndo(entryId: string, displayName: string): Promise<void> {
  const deletedEntry = await deleteEntryRows(entryId);
  if (deletedEntry !== undefined) {
    showToast({
      message: t('dex.entry.deleted', { name: displayName }),
      action: {
        label: t('common.actions.undo'),
        onPress: () => void restoreEntryRows(deletedEntry).catch(showErrorToast),
      },
      onExpire: () => void releasePhotosAfterCommit(deletedEntry.photoIds),
    });
  }
}
