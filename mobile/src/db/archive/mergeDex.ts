import type { ArchiveData } from '~/lib/archive/archiveData';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { listEntries, saveEntry } from '../entries';
import { findNotebookPage, saveNotebookPage } from '../notebookPages';
import { resolveTaxonId } from '../taxa';

const ENTRIES_PER_PROGRESS_REPORT = 100;

export type ProgressListener = (completedCount: number, totalCount: number) => void;

interface Versioned {
  updatedAt: string;
}

/** An item that does not exist is older than any that does. */
export function isNewer(item: Versioned, otherItem: Versioned | undefined): boolean {
  return otherItem === undefined || Date.parse(item.updatedAt) > Date.parse(otherItem.updatedAt);
}

/** Saves each archived Entry that the device lacks, or holds in an older version. */
export async function mergeEntries(
  db: SqlExecutor,
  { entries, taxa }: ArchiveData,
  onProgress: ProgressListener,
) {
  const currentTaxonIds = new Map<string, string>();
  for (const { id } of taxa) {
    currentTaxonIds.set(id, await resolveTaxonId(db, id));
  }
  const storedEntries = await listEntries(db);
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const entryIdsByJobId = new Map(storedEntries.map((entry) => [entry.chosenFromJobId, entry.id]));
  const newerEntries = entries.filter((entry) => isNewer(entry, storedById.get(entry.id)));

  for (const [index, entry] of newerEntries.entries()) {
    if (index % ENTRIES_PER_PROGRESS_REPORT === 0) {
      onProgress(index, newerEntries.length);
    }
    // The column is unique, and two devices can each have saved an Entry from the same Job.
    const isJobTaken = (entryIdsByJobId.get(entry.chosenFromJobId) ?? entry.id) !== entry.id;
    await saveEntry(db, {
      ...entry,
      taxonId: currentTaxonIds.get(entry.taxonId) ?? entry.taxonId,
      chosenFromJobId: isJobTaken ? null : entry.chosenFromJobId,
    });
  }
  return {
    savedCount: newerEntries.length,
    linkedPhotoIds: new Set(newerEntries.flatMap((entry) => entry.photoIds)),
    replacedPhotoIds: newerEntries.flatMap((entry) => storedById.get(entry.id)?.photoIds ?? []),
  };
}

/** Saves each archived page unless the device holds a newer version. Returns how many changed. */
export async function mergeNotebookPages(db: SqlExecutor, data: ArchiveData): Promise<number> {
  let changedCount = 0;
  for (const page of data.notebookPages) {
    const storedPage = await findNotebookPage(db, page.id);
    // Saving an equal version recreates the links that were lost when an Entry was deleted.
    if (storedPage === undefined || !isNewer(storedPage, page)) {
      await saveNotebookPage(db, page);
    }
    changedCount += Number(isNewer(page, storedPage));
  }
  return changedCount;
}
