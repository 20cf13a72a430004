import type { IdentifyResponse } from '@spoorbook/contract';

import { writeDatabase } from '~/db/database';
import { findJob } from '~/db/jobs';
import { claimDueJob, saveJobResponse, updateJobSchedule } from '~/db/jobSchedules';
import { getScheduleAfterFailure, getScheduleWithoutInternet } from '~/lib/backoff';
import { INITIAL_SCHEDULE, type Job, type JobSchedule } from '~/lib/job';
import { RequestError } from '~/lib/requestError';
import { createSerialQueue } from '~/lib/serialQueue';
import { isDiskFullError } from '~/lib/storageErrors';

import { getApiClients } from './apiClients';
import { commitChange, publishChange } from './changes';
import { verifyLocationEnabled } from './location';
import { loadNetworkState, useNetworkStore } from './network';
import { withUploadParts } from './uploads';
import { getWipeSignal } from './wipeSignal';

/** More than one, so that a stalled Job does not block the next; few, to suit a weak signal. */
const MAX_WORKER_COUNT = 3;

type SendOutcome = { response: IdentifyResponse } | { schedule: JobSchedule };

const controllersByJobId = new Map<string, AbortController>();
const workers = new Set<Promise<Job[]>>();
const enqueueClaim = createSerialQueue();

function isOnline(): boolean {
  return useNetworkStore.getState().isOnline;
}

function claimJob(controller: AbortController): Promise<Job | undefined> {
  return enqueueClaim(async () => {
    const job = await writeDatabase(async (db) => {
      const jobId = await claimDueJob(db, Date.now(), [...controllersByJobId.keys()]);
      return jobId === undefined ? undefined : findJob(db, jobId);
    });
    if (job) {
      controllersByJobId.set(job.id, controller);
      publishChange(['jobs']);
    }
    return job;
  });
}

async function getScheduleAfterError(
  { attempts }: Job,
  error: unknown,
  signal: AbortSignal,
): Promise<JobSchedule> {
  if (!(error instanceof RequestError)) {
    const errorCode = isDiskFullError(error) ? 'diskFull' : 'photoUnreadable';
    return { ...INITIAL_SCHEDULE, status: 'failed', attempts, errorCode };
  }
  const hasResponse = error.failure.reason === 'http';
  if (!hasResponse && isOnline()) {
    // The connectivity event can arrive after the failure, and a background task receives none.
    await loadNetworkState();
  }
  if (signal.aborted || (!hasResponse && !isOnline())) {
    return { ...INITIAL_SCHEDULE, attempts };
  }
  if (!hasResponse && !useNetworkStore.getState().isInternetReachable) {
    return getScheduleWithoutInternet(attempts, Date.now());
  }
  return getScheduleAfterFailure(attempts, error.failure, Date.now());
}

async function sendJob(job: Job, signal: AbortSignal): Promise<SendOutcome> {
  try {
    const response = await withUploadParts(job.photos, async (photos) => {
      // Location can have been turned off while the photos were being encoded.
      const position = (await verifyLocationEnabled()) ? job.position : null;
      return getApiClients().identify.identifyPhotos({ photos, position }, signal);
    });
    return { response };
  } catch (error) {
    return { schedule: await getScheduleAfterError(job, error, signal) };
  }
}

/** A cancelled Job has no row, so a late outcome changes nothing and resolves to undefined. */
function saveOutcome(jobId: string, outcome: SendOutcome): Promise<Job | undefined> {
  return commitChange(['jobs'], async (db) => {
    await ('response' in outcome
      ? saveJobResponse(db, jobId, outcome.response)
      : updateJobSchedule(db, jobId, outcome.schedule));
    return findJob(db, jobId);
  });
}

/** Sends one due Job after another. Resolves to those that became done. */
async function runWorker(): Promise<Job[]> {
  const wipeSignal = getWipeSignal();
  const doneJobs: Job[] = [];
  while (isOnline() && !wipeSignal.aborted) {
    const controller = new AbortController();
    const job = await claimJob(controller);
    if (job === undefined) {
      break;
    }
    const abortRequest = () => controller.abort();
    wipeSignal.addEventListener('abort', abortRequest);
    try {
      const sentJob = await saveOutcome(job.id, await sendJob(job, controller.signal));
      if (sentJob?.status === 'done') {
        doneJobs.push(sentJob);
      }
    } finally {
      wipeSignal.removeEventListener('abort', abortRequest);
      controllersByJobId.delete(job.id);
    }
  }
  return doneJobs;
}

/**
 * Sends Jobs until none is due or the device is offline, and resolves to those that became done.
 * Concurrent calls share the work, so no Job is sent twice.
 */
export async function sendDueJobs(): Promise<Job[]> {
  while (workers.size < MAX_WORKER_COUNT) {
    const worker = runWorker().finally(() => workers.delete(worker));
    workers.add(worker);
  }
  return (await Promise.all(workers)).flat();
}

/** An aborted send does not count as an attempt. */
export function abortSend(jobId: string): void {
  controllersByJobId.get(jobId)?.abort();
}

export function abortAllSends(): void {
  controllersByJobId.forEach((controller) => controller.abort());
}
