import {
  type ArchiveData,
  type ArchivedDraft,
  listPhotoIdGroups,
  listReferencedTaxonIds,
} from '~/lib/archive/archiveData';
import type { CroppedPhoto, Photo } from '~/lib/photo';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { listBadges } from '../badges';
import { listAllChatMessages } from '../chatMessages';
import { listEntries } from '../entries';
import { listFollowBatches } from '../followBatches';
import { listFollows } from '../follows';
import { findJob, listJobSummaries } from '../jobs';
import { listNotebookPages } from '../notebookPages';
import { type PhotoRow, toPhoto } from '../photos';
import { getPreferences } from '../settings';
import { findStreak } from '../streak';
import { parseTaxonJson } from '../taxa';
import { listTrayPhotos } from '../tray';

type DraftRow = Omit<ArchivedDraft, 'changes' | 'photoIds'> & {
  changesJson: string;
  photoIdsJson: string;
};

function toPhotoCrop({ id, crop }: CroppedPhoto) {
  return { photoId: id, crop };
}

async function readFollows(db: SqlExecutor): Promise<ArchiveData['follows']> {
  const follows: ArchiveData['follows'] = [];
  for (const { taxon, syncState, unreadCount, ...follow } of await listFollows(db)) {
    follows.push({ ...follow, batches: await listFollowBatches(db, follow.id) });
  }
  return follows;
}

async function readJobs(db: SqlExecutor): Promise<ArchiveData['jobs']> {
  const jobs: ArchiveData['jobs'] = [];
  for (const { id, isRead } of (await listJobSummaries(db)).reverse()) {
    const job = await findJob(db, id);
    if (job !== undefined) {
      const { position, entryId, createdAt, response } = job;
      const photos = job.photos.map(toPhotoCrop);
      jobs.push({ id, photos, position, entryId, createdAt, response, isRead });
    }
  }
  return jobs;
}

async function readDrafts(db: SqlExecutor): Promise<ArchivedDraft[]> {
  const rows = await db.query<DraftRow>(
    `SELECT key, entry_id AS entryId, job_id AS jobId, page_id AS pageId, values_json AS changesJson,
       (SELECT json_group_array(photo_id ORDER BY photo_id) FROM draft_photos
        WHERE draft_key = drafts.key) AS photoIdsJson
     FROM drafts ORDER BY key`,
  );
  return rows.map(({ changesJson, photoIdsJson, ...target }) => ({
    ...target,
    changes: JSON.parse(changesJson) as ArchivedDraft['changes'],
    photoIds: JSON.parse(photoIdsJson) as string[],
  }));
}

function selectByIds<Row>(db: SqlExecutor, table: 'photos' | 'taxa', ids: string[]) {
  return db.query<Row>(
    `SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(ids)],
  );
}

/** Reads all that the user made, with the photos and taxa that it references. */
export async function readArchiveData(
  db: SqlExecutor,
): Promise<Omit<ArchiveData, 'photos'> & { photos: Photo[] }> {
  const data = {
    entries: await listEntries(db),
    notebookPages: await listNotebookPages(db),
    badges: await listBadges(db),
    streak: await findStreak(db),
    follows: await readFollows(db),
    chatMessages: await listAllChatMessages(db),
    jobs: await readJobs(db),
    tray: (await listTrayPhotos(db)).map(toPhotoCrop),
    drafts: await readDrafts(db),
    preferences: await getPreferences(db),
  };
  const photoRows = await selectByIds<PhotoRow>(db, 'photos', listPhotoIdGroups(data).flat());
  const taxonRows = await selectByIds<{ taxon_json: string }>(
    db,
    'taxa',
    listReferencedTaxonIds(data),
  );
  return {
    ...data,
    photos: photoRows.map(toPhoto),
    taxa: taxonRows.map((row) => parseTaxonJson(row.taxon_json)),
  };
}
