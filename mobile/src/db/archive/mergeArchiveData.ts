import type { ArchiveData } from '~/lib/archive/archiveData';
import { mergeStreaks } from '~/lib/streak';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { mergeEntries, mergeNotebookPages, type ProgressListener } from './mergeDex';
import { mergeDrafts, mergeJobs, mergeTray } from './mergeUnfinishedWork';
import { awardBadges, saveBadge } from '../badges';
import { insertChatMessage, listAllChatMessages } from '../chatMessages';
import { insertFollowBatches } from '../followBatches';
import { insertFollow } from '../follows';
import { insertPhoto, listPhotoIds } from '../photos';
import { findTextSetting, saveSettings } from '../settings';
import { findStreak, saveStreak } from '../streak';
import { findTaxon, resolveTaxonId, saveTaxon } from '../taxa';

export interface MergeResult {
  /** The number of items of each kind that were added or updated. */
  counts: Record<'entry' | 'page' | 'follow' | 'message' | 'job' | 'draft', number>;
  /** Follows that exceeded the follow limit. */
  skippedFollowCount: number;
  /** Tray photos that exceeded the tray's capacity. */
  skippedTrayPhotoCount: number;
  /** Photos that may now be unreferenced, to pass to `releasePhotos`. */
  releasablePhotoIds: string[];
}

/** A cached taxon is kept, because it may be more recent than the archived copy. */
async function mergeTaxa(db: SqlExecutor, { taxa }: ArchiveData): Promise<void> {
  for (const taxon of taxa) {
    if ((await findTaxon(db, taxon.id)) === undefined) {
      await saveTaxon(db, taxon);
    }
  }
}

/** Returns the ids of the inserted photos. */
async function mergePhotos(db: SqlExecutor, { photos }: ArchiveData): Promise<Set<string>> {
  const storedIds = new Set(await listPhotoIds(db));
  const newPhotos = photos.filter((photo) => !storedIds.has(photo.id));
  for (const photo of newPhotos) {
    await insertPhoto(db, photo);
  }
  return new Set(newPhotos.map((photo) => photo.id));
}

async function mergeFollows(db: SqlExecutor, { follows }: ArchiveData) {
  const resultCounts = { inserted: 0, duplicate: 0, limitReached: 0 };
  for (const follow of follows) {
    const result = await insertFollow(db, follow);
    resultCounts[result] += 1;
    if (result === 'inserted') {
      await insertFollowBatches(db, follow.id, follow.batches);
    }
  }
  return resultCounts;
}

async function mergeChatMessages(db: SqlExecutor, { chatMessages }: ArchiveData): Promise<number> {
  const storedIds = new Set((await listAllChatMessages(db)).map((message) => message.id));
  const newMessages = chatMessages.filter((message) => !storedIds.has(message.id));
  for (const message of newMessages) {
    await insertChatMessage(db, { ...message, taxonId: await resolveTaxonId(db, message.taxonId) });
  }
  return newMessages.length;
}

async function mergeAchievements(db: SqlExecutor, { badges, streak }: ArchiveData): Promise<void> {
  if (streak !== null) {
    await saveStreak(db, mergeStreaks(await findStreak(db), streak));
  }
  for (const badge of badges) {
    await saveBadge(db, badge);
  }
  await awardBadges(db, new Date());
}

/** Location and notifications are not restored: each device needs the user's own consent. */
async function mergePreferences(db: SqlExecutor, { preferences }: ArchiveData): Promise<void> {
  for (const key of ['confidenceDisplay', 'theme', 'dexLayout'] as const) {
    if ((await findTextSetting(db, key)) === undefined) {
      await saveSettings(db, { [key]: preferences[key] });
    }
  }
}

/** Adds `data` to the database. It is idempotent, and must run in a transaction. */
export async function mergeArchiveData(
  db: SqlExecutor,
  data: ArchiveData,
  onEntryProgress: ProgressListener,
): Promise<MergeResult> {
  await mergeTaxa(db, data);
  const newPhotoIds = await mergePhotos(db, data);
  const entryResult = await mergeEntries(db, data, onEntryProgress);
  const followCounts = await mergeFollows(db, data);
  const counts = {
    entry: entryResult.savedCount,
    page: await mergeNotebookPages(db, data),
    follow: followCounts.inserted,
    message: await mergeChatMessages(db, data),
    job: await mergeJobs(db, data, newPhotoIds),
    draft: await mergeDrafts(db, data),
  };
  const skippedTrayPhotoCount = await mergeTray(db, data, newPhotoIds);
  await mergeAchievements(db, data);
  await mergePreferences(db, data);
  return {
    counts,
    skippedFollowCount: followCounts.limitReached,
    skippedTrayPhotoCount,
    releasablePhotoIds: [...newPhotoIds, ...entryResult.replacedPhotoIds].filter(
      (photoId) => !entryResult.linkedPhotoIds.has(photoId),
    ),
  };
}
