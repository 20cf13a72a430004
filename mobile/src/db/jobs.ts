import type { IdentifyResponse } from '@spoorbook/contract';

import type { Job, JobCounts, JobSummary } from '~/lib/job';
import type { Conclusion } from '~/lib/verdict';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { type CroppedPhotoRow, type PositionColumns, toCroppedPhoto, toPosition } from './photos';
import { querySingleRow } from './singleRow';

export type JobInput = Pick<Job, 'photos' | 'position' | 'entryId'>;

type CommonFields = Pick<Job, keyof Job & keyof JobSummary>;

const COMMON_COLUMNS = `id, status, attempts, entry_id AS entryId, created_at AS createdAt,
  next_attempt_at AS nextAttemptAt, retry_after_at AS retryAfterAt, error_code AS errorCode,
  error_message AS errorMessage`;

interface JobRow extends CommonFields, PositionColumns {
  response_json: string | null;
}

interface JobSummaryRow extends CommonFields, Pick<JobSummary, 'firstPhotoId' | 'photoCount'> {
  conclusion_json: string | null;
  is_read: number;
}

export async function findJob(db: SqlExecutor, jobId: string): Promise<Job | undefined> {
  const [row] = await db.query<JobRow>(
    `SELECT ${COMMON_COLUMNS}, coarse_lat, coarse_lon, response_json FROM jobs WHERE id = ?`,
    [jobId],
  );
  if (row === undefined) {
    return undefined;
  }
  const photoRows = await db.query<CroppedPhotoRow>(
    `SELECT photos.*, crop_json FROM job_photos JOIN photos ON photos.id = photo_id
     WHERE job_id = ? ORDER BY sort_index`,
    [jobId],
  );
  const { coarse_lat, coarse_lon, response_json, ...fields } = row;
  return {
    ...fields,
    photos: photoRows.map(toCroppedPhoto),
    position: toPosition({ coarse_lat, coarse_lon }),
    response: response_json === null ? null : (JSON.parse(response_json) as IdentifyResponse),
  };
}

/** Newest first. */
export async function listJobSummaries(db: SqlExecutor): Promise<JobSummary[]> {
  const rows = await db.query<JobSummaryRow>(
    `SELECT ${COMMON_COLUMNS}, conclusion_json, is_read,
       (SELECT photo_id FROM job_photos WHERE job_id = jobs.id ORDER BY sort_index) AS firstPhotoId,
       (SELECT count(*) FROM job_photos WHERE job_id = jobs.id) AS photoCount
     FROM jobs ORDER BY rowid DESC`,
  );
  return rows.map(({ conclusion_json, is_read, ...fields }) => ({
    ...fields,
    conclusion: conclusion_json === null ? null : (JSON.parse(conclusion_json) as Conclusion),
    isRead: is_read === 1,
  }));
}

export function countJobs(db: SqlExecutor): Promise<JobCounts> {
  return querySingleRow(
    db,
    `SELECT count(*) FILTER (WHERE status IN ('queued', 'sending')) AS waiting,
       count(*) FILTER (WHERE status = 'failed') AS failed,
       count(*) FILTER (WHERE status = 'done' AND NOT is_read) AS unread
     FROM jobs`,
  );
}

export async function insertJob(
  db: SqlExecutor,
  job: JobInput & Pick<Job, 'id' | 'createdAt'>,
): Promise<void> {
  await db.execute(
    'INSERT INTO jobs (id, coarse_lat, coarse_lon, entry_id, created_at) VALUES (?, ?, ?, ?, ?)',
    [job.id, job.position?.lat ?? null, job.position?.lon ?? null, job.entryId, job.createdAt],
  );
  for (const [index, { id, crop }] of job.photos.entries()) {
    await db.execute(
      'INSERT INTO job_photos (job_id, photo_id, sort_index, crop_json) VALUES (?, ?, ?, ?)',
      [job.id, id, index, crop && JSON.stringify(crop)],
    );
  }
}

/** Returns the photos and the position of an Entry, as the input of a Job that re-identifies it. */
export async function getEntryJobInput(db: SqlExecutor, entryId: string): Promise<JobInput> {
  const [entry] = await db.query<PositionColumns>(
    'SELECT coarse_lat, coarse_lon FROM entries WHERE id = ?',
    [entryId],
  );
  const photoRows = await db.query<CroppedPhotoRow>(
    `SELECT photos.*, NULL AS crop_json FROM entry_photos JOIN photos ON photos.id = photo_id
     WHERE entry_id = ? ORDER BY sort_index`,
    [entryId],
  );
  return {
    photos: photoRows.map(toCroppedPhoto),
    position: entry ? toPosition(entry) : null,
    entryId,
  };
}

export async function setJobRead(db: SqlExecutor, jobId: string): Promise<void> {
  await db.execute('UPDATE jobs SET is_read = 1 WHERE id = ?', [jobId]);
}

/** Removes the position from each Job without a result, and from its photos that no Entry has. */
export async function clearUnsentPositions(db: SqlExecutor): Promise<void> {
  await db.execute(
    `UPDATE jobs SET coarse_lat = NULL, coarse_lon = NULL
     WHERE status <> 'done' AND coarse_lat IS NOT NULL`,
  );
  await db.execute(
    `UPDATE photos SET coarse_lat = NULL, coarse_lon = NULL
     WHERE coarse_lat IS NOT NULL AND id IN (
       SELECT photo_id FROM job_photos JOIN jobs ON jobs.id = job_id
       WHERE status <> 'done' AND entry_id IS NULL)`,
  );
}

/** The Job's photos remain: pass those that the caller does not keep to `releasePhotos`. */
export async function deleteJob(db: SqlExecutor, jobId: string): Promise<void> {
  await db.execute('DELETE FROM jobs WHERE id = ?', [jobId]);
}
