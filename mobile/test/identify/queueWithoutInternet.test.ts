import { getNetworkStateAsync } from 'expo-network';

import { isRetryable } from '~/lib/job';
import { loadJob } from '~/stores/jobs';
import { startJobScheduler } from '~/stores/jobScheduler';
import { sendDueJobs } from '~/stores/jobSender';
import { loadNetworkState } from '~/stores/network';

import { createQueuedJob, waitForStatus } from '../support/jobs';
import { requireValue } from '../support/requireValue';
import { getRequests, setScenario } from '../support/standIns';

let stopScheduler: (() => void) | undefined;

function setInternetReachable(isInternetReachable: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable });
}

async function createTimedOutJob(): Promise<string> {
  setScenario({ identifyPhotos: { failure: { reason: 'timeout', message: 'Timed out' } } });
  const jobId = await createQueuedJob();
  await sendDueJobs();
  return jobId;
}

beforeEach(() => setInternetReachable(false));
afterEach(() => stopScheduler?.());

describe('on a network without internet access', () => {
  it('a send without a response uses no retry', async () => {
    const jobId = await createTimedOutJob();

    expect(await loadJob(jobId)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  it('the user can retry a send without a response', async () => {
    const jobId = await createTimedOutJob();

    expect(isRetryable(requireValue(await loadJob(jobId)))).toBe(true);
  });

  it('a waiting Job is sent as soon as the internet is reachable', async () => {
    const jobId = await createTimedOutJob();
    setScenario({});
    stopScheduler = startJobScheduler();

    setInternetReachable(true);
    await loadNetworkState();
    await waitForStatus(jobId, 'done');

    expect(getRequests('identifyPhotos')).toHaveLength(2);
  });

  it('a backend on the local network still identifies photos', async () => {
    await loadNetworkState();
    const jobId = await createQueuedJob();

    expect(await sendDueJobs()).toMatchObject([{ id: jobId, status: 'done' }]);
  });

  it('an error response uses a retry', async () => {
    await loadNetworkState();
    setScenario({
      identifyPhotos: { failure: { reason: 'http', status: 500, message: 'Failed' } },
    });
    const jobId = await createQueuedJob();

    await sendDueJobs();

    expect(await loadJob(jobId)).toMatchObject({ status: 'queued', attempts: 1 });
  });
});
