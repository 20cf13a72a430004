import { File } from 'expo-file-system';
import { integer, noBias, sample } from 'fast-check';

import type { JobSummary } from '~/lib/job';
import { getPhotoFileName, type UploadPart } from '~/lib/photo';
import { RequestError } from '~/lib/requestError';
import { getImageUri } from '~/platform/imageFiles';
import { listPhotoFileNames, readPhotoFile } from '~/platform/photoFiles';
import { openSqliteConnection } from '~/platform/sqlite';

import { createIdentifyResponse } from '../../../dev/stand-ins/identifyApi';
import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { launchAppProcess } from '../support/appProcess';
import { createImage, createImageFile } from '../support/images';
import { requireValue } from '../support/requireValue';

const JOB_COUNT = 200;
const SEED = 1;
const TEST_TIMEOUT_MS = 240_000;
const STEP_MS = 2000;
const MAX_STEP_COUNT = 5000;
const PROBABILITIES = {
  killPerStatement: 0.008,
  serverError: 0.4,
  disconnect: 0.15,
  reconnect: 0.3,
};

/** Each photo is the same JPEG followed by one byte that numbers it. */
function getPhotoNumber(jpeg: Uint8Array): string {
  return String(jpeg.at(-1));
}

function createRandom(seed: number): () => number {
  const values = sample(noBias(integer({ min: 0, max: 999_999 })), { seed, numRuns: 50_000 });
  let index = 0;
  return () => requireValue(values[index++ % values.length]) / 1e6;
}

/** Submits JOB_COUNT photos under random faults, and retries failed Jobs until all are done. */
async function runSimulation(seed: number) {
  const getRandom = createRandom(seed);
  const connection = await openSqliteConnection(`faults-${seed}.db`);
  const jpeg = await createImage().toBuffer();
  const faultCounts = { kills: 0, disconnects: 0, serverErrors: 0 };
  const acknowledgedJobIds: string[] = [];
  const resentPhotoNumbers: string[] = [];
  let isOnline = true;

  // The response names the uploaded photo in its `model` field.
  async function identifyPhotos({ photos }: { photos: UploadPart[] }, signal: AbortSignal) {
    const model = getPhotoNumber(await new File(getImageUri(requireValue(photos[0]))).bytes());
    const doneRows = await connection.query(
      "SELECT 1 FROM jobs WHERE response_json ->> 'model' = ?",
      [model],
    );
    resentPhotoNumbers.push(...doneRows.map(() => model));
    await new Promise((resolve) => setTimeout(resolve, getRandom() * 2 * STEP_MS));
    if (signal.aborted) {
      throw new RequestError({ reason: 'aborted', message: 'Aborted' });
    }
    if (getRandom() < PROBABILITIES.serverError) {
      faultCounts.serverErrors += 1;
      throw new RequestError({ reason: 'http', status: 500, message: 'Internal error' });
    }
    return { ...createIdentifyResponse([[RED_FOX, 0.9]]), model };
  }

  const launchTestApp = (shouldKill = () => getRandom() < PROBABILITIES.killPerStatement) =>
    launchAppProcess({ connection, identify: { identifyPhotos }, isOnline, shouldKill });
  let app = launchTestApp();
  let isFinished = false;

  // After a kill, the user continues from what the tray and the list show.
  async function performUserActions({ stores }: typeof app): Promise<void> {
    const jobs: JobSummary[] = await stores.loadJobSummaries();
    if (jobs.length < JOB_COUNT) {
      if ((await stores.loadTrayPhotos()).length === 0) {
        await stores.addFilesToTray([
          await createImageFile(Buffer.concat([jpeg, Buffer.of(jobs.length)])),
        ]);
      }
      acknowledgedJobIds.push(await stores.submitTray());
    }
    for (const job of jobs.filter(({ status }) => status === 'failed')) {
      await stores.retryJob(job.id);
    }
    isFinished = jobs.length >= JOB_COUNT && jobs.every(({ status }) => status === 'done');
  }

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && !isFinished; stepCount++) {
    if (getRandom() < (isOnline ? PROBABILITIES.disconnect : PROBABILITIES.reconnect)) {
      faultCounts.disconnects += Number(isOnline);
      isOnline = !isOnline;
      app.stores.useNetworkStore.setState({ isOnline });
    }
    // Not awaited, because it never settles if the process is killed.
    void performUserActions(app);
    await jest.advanceTimersByTimeAsync(STEP_MS);
    if (app.isKilled()) {
      faultCounts.kills += 1;
      app = launchTestApp();
    }
  }
  app.stop();

  const { stores, stop } = launchTestApp(() => false);
  const jobs = [];
  for (const { id } of await stores.loadJobSummaries()) {
    jobs.unshift(await stores.loadJob(id));
  }
  stop();
  return { jobs, acknowledgedJobIds, resentPhotoNumbers, faultCounts };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it(
  'neither loses nor doubles any of 200 Jobs under disconnects, 5xx replies and kills',
  async () => {
    const { jobs, acknowledgedJobIds, resentPhotoNumbers, faultCounts } = await runSimulation(SEED);
    const expectedNumbers = Array.from({ length: JOB_COUNT }, (_value, index) => String(index));
    const storedNumbers = await Promise.all(
      jobs
        .flatMap((job) => job.photos)
        .map(async ({ id }) =>
          getPhotoNumber(requireValue(await readPhotoFile(getPhotoFileName(id, 'full')))),
        ),
    );

    expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(10);
    expect(storedNumbers).toEqual(expectedNumbers);
    expect(jobs.map((job) => job.response?.model)).toEqual(expectedNumbers);
    expect(jobs.map((job) => job.id)).toEqual(expect.arrayContaining(acknowledgedJobIds));
    expect(resentPhotoNumbers).toEqual([]);
    expect(await listPhotoFileNames()).toHaveLength(2 * JOB_COUNT);
  },
  TEST_TIMEOUT_MS,
);
