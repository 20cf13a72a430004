import type { Worker } from 'node:worker_threads';

import express from 'express';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createColourApp } from './support/colourClassifier';
import { createJpeg, getTopName, identifyPhotos, postPhotos } from './support/photos';
import { createErrorHandler } from '../../src/api/errorHandler';
import { createPhotoReceiver } from '../../src/api/photoUpload';
import { createLogger } from '../../src/logger';
import type { TestApp } from '../support/testApp';

const redJpeg = await createJpeg('red');

function submitPhotos(
  { identification }: TestApp,
  photoCount: number,
  signal = new AbortController().signal,
) {
  return identification.identifyPhotos({
    photos: Array(photoCount).fill(redJpeg),
    position: undefined,
    signal,
  });
}

/** Ends every connection to the test's own database, and refuses new ones. */
async function disconnectDatabase({ settings }: TestApp): Promise<void> {
  const databaseName = new URL(settings.DATABASE_URL).pathname.slice(1);
  const client = new pg.Client(settings.DATABASE_URL.replace(databaseName, 'postgres'));
  await client.connect();
  await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  await client.end();
}

describe('under overload, identification', () => {
  it('refuses the requests beyond the queue limit', async () => {
    const testApp = await createColourApp();
    const results = await Promise.allSettled(
      Array.from({ length: 7 }, () => submitPhotos(testApp, 5)),
    );
    const refusal = {
      status: 'rejected',
      reason: { status: 503, code: 'overloaded', retryAfterSeconds: 2 },
    };
    expect(results).toMatchObject([...Array(5).fill({ status: 'fulfilled' }), refusal, refusal]);
  });

  it('accepts requests again once the queue has drained', async () => {
    const testApp = await createColourApp();
    await Promise.allSettled(Array.from({ length: 7 }, () => submitPhotos(testApp, 5)));
    await postPhotos(testApp, [redJpeg]).expect(200);
  });

  it('drops the photos of a client that has left', async () => {
    const controller = new AbortController();
    const result = submitPhotos(await createColourApp(), 5, controller.signal);
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('the upload buffer', () => {
  const receivePhotos = createPhotoReceiver(2000);
  const app = express()
    .post('/identify', async (request, response) =>
      response.json((await receivePhotos(request, response)).length),
    )
    .use(createErrorHandler(createLogger('silent')));

  it('refuses an upload that exceeds it', async () => {
    await postPhotos({ app }, [Buffer.alloc(3000)])
      .expect(503)
      .expect('Retry-After', '2');
  });

  it('is released when a request ends', async () => {
    for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
      await postPhotos({ app }, [Buffer.alloc(1500)]).expect(200);
    }
  });
});

describe('identification survives', () => {
  it('the death of a worker that holds a task', async () => {
    const workers: Worker[] = [];
    const recordWorker = (worker: Worker) => workers.push(worker);
    process.on('worker', recordWorker);
    onTestFinished(() => void process.off('worker', recordWorker));
    const testApp = await createColourApp();
    const results = Array.from({ length: 4 }, () => submitPhotos(testApp, 5));

    await Promise.race(results);
    await workers[0].terminate();

    expect((await Promise.all(results)).map((result) => getTopName(result))).toEqual(
      Array(4).fill('Vulpes vulpes'),
    );
  });

  it('a PostgreSQL outage', async () => {
    const testApp = await createColourApp();
    await disconnectDatabase(testApp);
    expect(getTopName(await identifyPhotos(testApp, [redJpeg], { lat: '51.5', lon: '-0.2' }))).toBe(
      'Vulpes vulpes',
    );
  });
});
