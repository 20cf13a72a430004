import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { randomUUID } from 'expo-crypto';

import { readDatabase } from '~/db/database';
import {
  clearUnsentPositions,
  countJobs,
  deleteJob,
  findJob,
  getEntryJobInput,
  insertJob,
  type JobInput,
  listJobs,
  setJobRead,
} from '~/db/jobs';
import { updateJobSchedule } from '~/db/jobSchedules';
import { getPreferences } from '~/db/settings';
import { INITIAL_SCHEDULE, type Job, type JobCounts } from '~/lib/job';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { commitChange } from './changes';
import { abortSend } from './jobSender';
import { releasePhotos } from './photos';

export function loadJob(jobId: string): Promise<Job | undefined> {
  return readDatabase((db) => findJob(db, jobId));
}

export function loadJobs(): Promise<Job[]> {
  return readDatabase(listJobs);
}

export function loadJobCounts(): Promise<JobCounts> {
  return readDatabase(countJobs);
}

/** Inserts a queued Job and returns its id. The position is kept only if location is on. */
export async function createJob(db: SqlExecutor, input: JobInput): Promise<string> {
  if (input.photos.length === 0) {
    throw new Error('input.photos must not be empty');
  }
  const id = randomUUID();
  const photos = input.photos.slice(0, MAX_PHOTOS_PER_JOB);
  await insertJob(db, { ...input, id, photos, createdAt: new Date().toISOString() });
  if (!(await getPreferences(db)).locationEnabled) {
    await clearUnsentPositions(db);
  }
  return id;
}

/** Queues the first five photos of an Entry, which stays unchanged. Resolves to the Job's id. */
export function enqueueReidentification(entryId: string): Promise<string> {
  return commitChange(['jobs'], async (db) => createJob(db, await getEntryJobInput(db, entryId)));
}

/** Makes a failed or waiting Job due now, with all its retries available again. */
export function retryJob(jobId: string): Promise<void> {
  return commitChange(['jobs'], (db) => updateJobSchedule(db, jobId, INITIAL_SCHEDULE));
}

/** Deletes a Job in any status, and those of its photos that nothing else references. */
export async function cancelJob(job: Job): Promise<void> {
  await commitChange(['jobs'], (db) => deleteJob(db, job.id));
  abortSend(job.id);
  await releasePhotos(job.photos.map(({ id }) => id));
}

export function markJobRead(jobId: string): Promise<void> {
  return commitChange(['jobs'], (db) => setJobRead(db, jobId));
}
