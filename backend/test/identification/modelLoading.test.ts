import { MODEL_LOADING_CODE, MODEL_UNAVAILABLE_CODE } from '@spoorbook/contract';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDirectory, writeColourClassifier } from './support/colourClassifier';
import { createJpeg, postPhotos, waitUntilLoaded } from './support/photos';
import { createApp } from '../../src/api/app';
import { startIdentificationService } from '../../src/services/identification/identificationService';
import { createTestApp, type TestApp } from '../support/testApp';

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp({ IDENTIFY_THREAD_COUNT: '1' });
});
afterAll(() => testApp.close());

function startService(modelDirectory: string | undefined) {
  const logLines: string[] = [];
  const identification = startIdentificationService({
    pool: testApp.pool,
    settings: { ...testApp.settings, MODEL_DIRECTORY: modelDirectory },
    logger: pino({}, { write: (line) => logLines.push(line) }),
  });
  onTestFinished(() => identification.close());
  return { identification, logLines, app: createApp({ ...testApp, identification }) };
}

async function expectUnavailable(modelDirectory: string | undefined, expectedCause: string) {
  const service = startService(modelDirectory);
  await waitUntilLoaded(service);
  expect(service.identification.getReadiness()).toBe('unavailable');
  expect(service.logLines.at(-1)).toContain(expectedCause);
}

describe('identification is unavailable, and logs the cause, with', () => {
  it('no MODEL_DIRECTORY', () => expectUnavailable(undefined, 'set MODEL_DIRECTORY'));

  it('no profile', async () => expectUnavailable(await createTemporaryDirectory(), 'profile.json'));

  it.each([
    [
      'an unknown kind',
      { profileOverrides: { kind: 'detector' } },
      'profile.json is invalid: kind',
    ],
    [
      'a wrong checksum',
      { profileOverrides: { graph: { file: 'model.onnx', sha256: '0'.repeat(64) } } },
      'model.onnx has the SHA-256',
    ],
    ['a gap in the class table', { otherRows: ['2,2,blue,,,,'] }, 'first_index 2; expected 1'],
    ['too few classes', { otherRows: [] }, 'outputs 3 values, but the profile describes 1'],
    [
      'an input size that the graph rejects',
      {
        profileOverrides: { input: { size: 32, resize: 'crop', mean: [0, 0, 0], std: [1, 1, 1] } },
      },
      'invalid dimensions',
    ],
  ])('%s', async (_description, options, expectedCause) =>
    expectUnavailable(await writeColourClassifier(options), expectedCause),
  );
});

describe('POST /identify answers 503', () => {
  it('without a model', async () => {
    const response = await postPhotos(testApp, [await createJpeg()]).expect(503);
    expect(response.body.error.code).toBe(MODEL_UNAVAILABLE_CODE);
  });

  it('with Retry-After while the model loads', async () => {
    const client = await testApp.pool.connect();
    await client.query('BEGIN; LOCK TABLE catalogue_state');
    const service = startService(await writeColourClassifier());
    onTestFinished(() => client.release(true));

    const response = await postPhotos(service, [await createJpeg()])
      .expect(503)
      .expect('Retry-After', '5');

    expect(response.body.error.code).toBe(MODEL_LOADING_CODE);
  });
});
