import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';

import type { ArchiveData, ArchivedDraft } from '~/lib/archive/archiveData';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { isNewer } from './mergeDex';
import { findDraft, linkDraftPhoto, saveDraft } from '../drafts';
import { findEntry } from '../entries';
import { clearUnsentPositions, findJob, insertJob, setJobRead } from '../jobs';
import { saveJobResponse } from '../jobSchedules';
import { findNotebookPage } from '../notebookPages';
import { getPreferences } from '../settings';
import { appendTrayPhoto, listTrayPhotos, updateTrayCrop } from '../tray';

// A Job or tray photo is restored only if its photos are in `newPhotoIds`. A photo that the device
// already holds is either still there, or has since moved on to a Job or an Entry.

/** Returns the number of inserted jobs. One without a result is queued again. */
export async function mergeJobs(
  db: SqlExecutor,
  data: ArchiveData,
  newPhotoIds: Set<string>,
): Promise<number> {
  const photosById = new Map(data.photos.map((photo) => [photo.id, photo]));
  let insertedCount = 0;
  for (const job of data.jobs) {
    const hasNewPhotos = job.photos.every(({ photoId }) => newPhotoIds.has(photoId));
    if (!hasNewPhotos || (await findJob(db, job.id)) !== undefined) {
      continue;
    }
    const photos = job.photos.flatMap(({ photoId, crop }) => {
      const photo = photosById.get(photoId);
      return photo ? [{ ...photo, crop }] : [];
    });
    await insertJob(db, { ...job, photos });
    if (job.response !== null) {
      await saveJobResponse(db, job.id, job.response);
    }
    if (job.isRead) {
      await setJobRead(db, job.id);
    }
    insertedCount += 1;
  }
  if (!(await getPreferences(db)).locationEnabled) {
    await clearUnsentPositions(db);
  }
  return insertedCount;
}

/** Returns the number of photos that did not fit. */
export async function mergeTray(
  db: SqlExecutor,
  { tray }: ArchiveData,
  newPhotoIds: Set<string>,
): Promise<number> {
  const freeSlotCount = MAX_PHOTOS_PER_JOB - (await listTrayPhotos(db)).length;
  const newPhotos = tray.filter(({ photoId }) => newPhotoIds.has(photoId));
  for (const { photoId, crop } of newPhotos.slice(0, freeSlotCount)) {
    await appendTrayPhoto(db, photoId);
    await updateTrayCrop(db, photoId, crop);
  }
  return newPhotos.slice(freeSlotCount).length;
}

/** Returns false if the item that `draft` edits is gone, or has been saved since the export. */
async function isDraftCurrent(
  db: SqlExecutor,
  data: ArchiveData,
  { entryId, pageId, jobId }: ArchivedDraft,
): Promise<boolean> {
  if (jobId !== null && (await findJob(db, jobId)) === undefined) {
    return false;
  }
  const itemId = entryId ?? pageId;
  if (itemId === null) {
    return true;
  }
  const storedItem = await (entryId === null ? findNotebookPage : findEntry)(db, itemId);
  const archivedItem = [...data.entries, ...data.notebookPages].find(({ id }) => id === itemId);
  return storedItem !== undefined && !isNewer(storedItem, archivedItem);
}

/** Returns the number of inserted drafts. A draft on the device is never replaced. */
export async function mergeDrafts(db: SqlExecutor, data: ArchiveData): Promise<number> {
  let insertedCount = 0;
  for (const draft of data.drafts) {
    const target = {
      key: draft.key,
      entryId: draft.entryId ?? undefined,
      jobId: draft.jobId ?? undefined,
      pageId: draft.pageId ?? undefined,
    };
    if ((await findDraft(db, target)) === undefined && (await isDraftCurrent(db, data, draft))) {
      await saveDraft(db, target, draft.changes);
      for (const photoId of draft.photoIds) {
        await linkDraftPhoto(db, target, photoId);
      }
      insertedCount += 1;
    }
  }
  return insertedCount;
}
