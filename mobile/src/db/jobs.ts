import type { IdentifyResponse } from '@spoorbook/contract';

import type { Job, JobCounts, JobErrorCode, JobStatus } from '~/lib/job';
import type { SqlExecutor, SqlValue } from '~/platform/sqliteTypes';

import { type CroppedPhotoRow, type PositionColumns, toCroppedPhoto, toPosition } from './photos';

interface JobRow extends PositionColumns {
  id: string;
  status: JobStatus;
  attempts: number;
  entry_id: string | null;
  created_at: string;
  next_attempt_at: number;
  retry_after_at: number;
  error_code: JobErrorCode | null;
  error_message: string | null;
  is_read: number;
  response_json: string | null;
}

export type JobInput = Pick<Job, 'photos' | 'position' | 'entryId'>;

function toJobWithoutPhotos(row: JobRow): Job {
  return {
    id: row.id,
    photos: [],
    position: toPosition(row),
    entryId: row.entry_id,
    createdAt: row.created_at,
    status: row.status,
    attempts: row.attempts,
    nextAttemptAt: row.next_attempt_at,
    retryAfterAt: row.retry_after_at,
    errorCode: row.error_code,
    errorMessage: row.error_message,
    isRead: row.is_read === 1,
    response:
      row.response_json === null ? null : (JSON.parse(row.response_json) as IdentifyResponse),
  };
}

async function selectJobs(
  db: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Job[]> {
  const jobRows = await db.query<JobRow>(
    `SELECT * FROM jobs WHERE ${condition} ORDER BY rowid DESC`,
    parameters,
  );
  const photoRows = await db.query<CroppedPhotoRow & { job_id: string }>(
    `SELECT photos.*, job_id, crop_json
     FROM jobs JOIN job_photos ON job_id = jobs.id JOIN photos ON photos.id = photo_id
     WHERE ${condition} ORDER BY sort_index`,
    parameters,
  );
  const jobsById = new Map(jobRows.map((row) => [row.id, toJobWithoutPhotos(row)]));
  for (const row of photoRows) {
    jobsById.get(row.job_id)?.photos.push(toCroppedPhoto(row));
  }
  return [...jobsById.values()];
}

export async function findJob(db: SqlExecutor, jobId: string): Promise<Job | undefined> {
  const [job] = await selectJobs(db, 'jobs.id = ?', [jobId]);
  return job;
}

/** Newest first. */
export function listJobs(db: SqlExecutor): Promise<Job[]> {
  return selectJobs(db, 'TRUE');
}

export async function countJobs(db: SqlExecutor): Promise<JobCounts> {
  const [counts] = await db.query<JobCounts>(
    `SELECT count(*) FILTER (WHERE status IN ('queued', 'sending')) AS waiting,
       count(*) FILTER (WHERE status = 'failed') AS failed,
       count(*) FILTER (WHERE status = 'done' AND NOT is_read) AS unread,
       count(*) AS total
     FROM jobs`,
  );
  return counts ?? { waiting: 0, failed: 0, unread: 0, total: 0 };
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
