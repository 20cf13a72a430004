import { MODEL_LOADING_CODE, MODEL_UNAVAILABLE_CODE } from '@spoorbook/contract';

import { readDatabase, writeDatabase } from '~/db/database';
import { findEntry } from '~/db/entries';
import { RequestError, type RequestFailure } from '~/lib/requestError';
import { listPhotoFileNames } from '~/platform/photoFiles';
import { getApiClients } from '~/stores/apiClients';
import { loadEntryForm, saveEntryForm } from '~/stores/entryForm';
import { cancelJob, enqueueReidentification, loadJob, retryJob } from '~/stores/jobs';
import { startJobScheduler } from '~/stores/jobScheduler';
import { sendDueJobs } from '~/stores/jobSender';
import { useNetworkStore } from '~/stores/network';
import { cacheTaxon } from '~/stores/taxonSearch';

import { createIdentifyResponse } from '../../../dev/stand-ins/identifyApi';
import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { createQueuedJob, waitForStatus, waitUntil } from '../support/jobs';
import { requireValue } from '../support/requireValue';
import { getRequests, setScenario } from '../support/standIns';

let stopScheduler: (() => void) | undefined;

function failRequests(failure: Partial<RequestFailure>): void {
  setScenario({ identifyPhotos: { failure: { reason: 'http', message: 'Failed', ...failure } } });
}

function getRequestCount(): number {
  return getRequests('identifyPhotos').length;
}

/** Advances the clock until the Job is due and sends it. Returns the delay. */
async function sendWhenDue(jobId: string): Promise<number> {
  const delayMs = Math.max(requireValue(await loadJob(jobId)).nextAttemptAt - Date.now(), 0);
  jest.advanceTimersByTime(delayMs);
  await sendDueJobs();
  return delayMs;
}

async function createFailedAttempt(failure: Partial<RequestFailure>): Promise<string> {
  failRequests(failure);
  const jobId = await createQueuedJob();
  await sendDueJobs();
  return jobId;
}

function reconnectNetwork(): void {
  useNetworkStore.setState({ isOnline: false });
  useNetworkStore.setState({ isOnline: true });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => {
  stopScheduler?.();
  jest.useRealTimers();
});

describe('retries', () => {
  it('are sent after 30 s, 2 min and 10 min, and then the Job has failed', async () => {
    const jobId = await createFailedAttempt({ status: 500 });
    const delaysMs = [await sendWhenDue(jobId), await sendWhenDue(jobId), await sendWhenDue(jobId)];

    expect(delaysMs).toEqual([30_000, 120_000, 600_000]);
    expect(getRequestCount()).toBe(4);
    expect((await loadJob(jobId))?.status).toBe('failed');
  });

  it('are not sent early', async () => {
    await createFailedAttempt({ status: 500 });
    jest.advanceTimersByTime(29_999);
    await sendDueJobs();
    expect(getRequestCount()).toBe(1);
  });

  it.each<Partial<RequestFailure>>([
    { status: 408 },
    { status: 429 },
    { status: 502 },
    { status: 503, code: MODEL_UNAVAILABLE_CODE },
    { reason: 'timeout' },
    { reason: 'network' },
    { reason: 'invalidResponse' },
  ])('follow the failure %j', async (failure) => {
    expect(await loadJob(await createFailedAttempt(failure))).toMatchObject({
      status: 'queued',
      attempts: 1,
    });
  });

  it('do not follow a 4xx rejection, whose text is kept', async () => {
    const jobId = await createFailedAttempt({ status: 422, message: 'Photo 1 is damaged' });
    expect(await loadJob(jobId)).toMatchObject({
      status: 'failed',
      errorMessage: 'Photo 1 is damaged',
    });
  });

  it('wait for a Retry-After period that is longer than the backoff', async () => {
    const jobId = await createFailedAttempt({ status: 429, retryAfterMs: 90_000 });
    expect(await sendWhenDue(jobId)).toBe(90_000);
  });

  it('are not used up while the model is loading', async () => {
    const jobId = await createFailedAttempt({
      status: 503,
      code: MODEL_LOADING_CODE,
      retryAfterMs: 5000,
    });
    for (let sendCount = 0; sendCount < 5; sendCount++) {
      expect(await sendWhenDue(jobId)).toBe(5000);
    }
    expect(await loadJob(jobId)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  it('are not used up when the connection is lost during a send', async () => {
    getApiClients().identify.identifyPhotos = async () => {
      useNetworkStore.setState({ isOnline: false });
      throw new RequestError({ reason: 'network', message: 'Network Error' });
    };
    const jobId = await createQueuedJob();
    await sendDueJobs();
    expect(await loadJob(jobId)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  it('can be requested for a failed Job, which still has its photos', async () => {
    const jobId = await createFailedAttempt({ status: 400 });
    setScenario({});
    await retryJob(jobId);
    expect(await sendDueJobs()).toMatchObject([{ id: jobId, status: 'done' }]);
  });
});

describe('sendDueJobs', () => {
  it('sends nothing while offline', async () => {
    useNetworkStore.setState({ isOnline: false });
    await createQueuedJob();
    await sendDueJobs();
    expect(getRequestCount()).toBe(0);
  });

  it('sends a Job once when it is called concurrently', async () => {
    await createQueuedJob();
    await Promise.all([sendDueJobs(), sendDueJobs()]);
    expect(getRequestCount()).toBe(1);
  });

  it('ignores the late reply to a cancelled Job', async () => {
    const jobId = await createQueuedJob();
    getApiClients().identify.identifyPhotos = async () => {
      await cancelJob(jobId);
      return createIdentifyResponse([[RED_FOX, 0.9]]);
    };
    expect(await sendDueJobs()).toEqual([]);
    expect(await loadJob(jobId)).toBeUndefined();
    expect(await listPhotoFileNames()).toEqual([]);
  });
});

describe('the scheduler', () => {
  // Fake time passes only when a test advances it, but a timer without a delay must still fire.
  function waitForDone(jobId: string): Promise<void> {
    return waitUntil(async () => {
      jest.advanceTimersByTime(0);
      return (await loadJob(jobId))?.status === 'done';
    });
  }

  it('resends at launch a Job that a killed process left as sending', async () => {
    const jobId = await createQueuedJob();
    await writeDatabase((db) => db.execute("UPDATE jobs SET status = 'sending'"));
    stopScheduler = startJobScheduler();
    await waitForDone(jobId);
    expect(getRequestCount()).toBe(1);
  });

  it('sends a retry when it is due', async () => {
    const jobId = await createFailedAttempt({ status: 500 });
    setScenario({});
    stopScheduler = startJobScheduler();
    await sendDueJobs();
    jest.advanceTimersByTime(30_000);
    await waitForDone(jobId);
    expect(getRequestCount()).toBe(2);
  });

  it('sends at once on reconnecting, except within a Retry-After period', async () => {
    const throttledJobId = await createFailedAttempt({ status: 429, retryAfterMs: 60_000 });
    const jobId = await createFailedAttempt({ status: 500 });
    setScenario({});
    stopScheduler = startJobScheduler();
    reconnectNetwork();
    await waitForDone(jobId);
    expect((await loadJob(throttledJobId))?.status).toBe('queued');
  });

  describe('with a stalled Job', () => {
    let stalledJobId: string;

    beforeEach(async () => {
      setScenario({ identifyPhotos: { delayMs: 29_000 } });
      stalledJobId = await createQueuedJob();
      stopScheduler = startJobScheduler();
      await waitUntil(() => getRequestCount() === 1);
      setScenario({});
    });
    afterEach(async () => {
      jest.advanceTimersByTime(29_000);
      await waitForStatus(stalledJobId, 'done');
    });

    it('sends the next Job', async () => {
      await waitForDone(await createQueuedJob());
      expect((await loadJob(stalledJobId))?.status).toBe('sending');
    });

    it('restarts the request on reconnecting, without using up a retry', async () => {
      reconnectNetwork();
      await waitForDone(stalledJobId);
      expect((await loadJob(stalledJobId))?.attempts).toBe(0);
    });
  });
});

it('changes neither the Entry nor its photos when a re-identification is discarded', async () => {
  await cacheTaxon(RED_FOX);
  const form = requireValue(
    await loadEntryForm({ jobId: await createQueuedJob(), taxonId: RED_FOX.id }),
  );
  await saveEntryForm(form, form.baseValues);
  const readState = async () => [
    await readDatabase((db) => findEntry(db, form.entryId)),
    await listPhotoFileNames(),
  ];
  const expectedState = await readState();

  const jobId = await enqueueReidentification(form.entryId);
  expect(await sendDueJobs()).toMatchObject([{ id: jobId, entryId: form.entryId }]);
  await cancelJob(jobId);

  expect(await readState()).toEqual(expectedState);
});
