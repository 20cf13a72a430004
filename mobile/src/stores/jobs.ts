import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { readDatabase } from '~/db/database';
import {
  clearUnsentPositions,
  countJobs,
  deleteJob,
  findJob,
  getEntryJobInput,
  insertJob,
  type JobInput,
  listJobSummaries,
  setJobRead,
} from '~/db/jobs';
import { updateJobSchedule } from '~/db/jobSchedules';
import { getPreferences } from '~/db/settings';
import { INITIAL_SCHEDULE, type Job, type JobCounts, type JobSummary } from '~/lib/job';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { commitChange, subscribeToChanges } from './changes';
import { requestConfirmation } from './dialog';
import { showErrorToast } from './errorMessages';
import { abortSend } from './jobSender';
import { subscribeToReconnect } from './network';
import { releasePhotos } from './photos';

export function loadJob(jobId: string): Promise<Job | undefined> {
  return readDatabase((db) => findJob(db, jobId));
}

export function loadJobSummaries(): Promise<JobSummary[]> {
  return readDatabase(listJobSummaries);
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
export async function cancelJob(jobId: string): Promise<void> {
  const photos = (await loadJob(jobId))?.photos ?? [];
  await commitChange(['jobs'], (db) => deleteJob(db, jobId));
  abortSend(jobId);
  await releasePhotos(photos.map(({ id }) => id));
}

export function markJobRead(jobId: string): Promise<void> {
  return commitChange(['jobs'], (db) => setJobRead(db, jobId));
}

/** Asks first, because a photo taken in the app has no other copy. */
export function confirmJobCancellation({ entryId }: Pick<Job, 'entryId'>): Promise<boolean> {
  return requestConfirmation({
    title: t('identify.discard.title'),
    message: t(entryId === null ? 'identify.discard.deletesPhotos' : 'identify.discard.keepsEntry'),
    confirmLabel: t('identify.discard.confirm'),
    cancelLabel: t('identify.discard.keep'),
    isDestructive: true,
  });
}

/** After each reconnect, calls `listener` when the newest Job that was waiting has its result. */
export function subscribeToReconnectResult(listener: (jobId: string) => void): () => void {
  let awaitedJobId: string | undefined;
  let isSubscribed = true;

  async function selectAwaitedJob(): Promise<void> {
    const jobs = await loadJobSummaries();
    awaitedJobId = jobs.find(({ status }) => status === 'queued' || status === 'sending')?.id;
  }

  async function checkAwaitedJob(): Promise<void> {
    const job = awaitedJobId === undefined ? undefined : await loadJob(awaitedJobId);
    if (isSubscribed && job?.status === 'done' && job.id === awaitedJobId) {
      awaitedJobId = undefined;
      listener(job.id);
    }
  }

  const unsubscribeFunctions = [
    subscribeToReconnect(() => void selectAwaitedJob().catch(showErrorToast)),
    subscribeToChanges(['jobs'], () => void checkAwaitedJob().catch(showErrorToast)),
  ];
  return () => {
    isSubscribed = false;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
