import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import reference from './fixtures/openClipReference.json';
import {
  createJpeg,
  createLoadedApp,
  identifyPhotos,
  POLL_OPTIONS,
  waitUntilLoaded,
} from './support/photos';
import { sumValues } from './support/taxonomies';
import {
  TINY_OPEN_CLIP_CONFIG,
  writeRandomOpenClipModel,
} from '../../../dev/models/randomOpenClip';
import { createApp } from '../../src/api/app';
import { startIdentificationService } from '../../src/services/identification/identificationService';
import { runSession } from '../../src/services/identification/inference/runSession';
import { encodeText, writeTowerGraphs } from '../../src/services/identification/inference/worker';
import { openClipConfigSchema } from '../../src/services/identification/openClip/openClipConfig';
import { readTokenizer } from '../../src/services/identification/openClip/tokenizer';
import type { TestApp } from '../support/testApp';

let modelDirectory: string;

beforeAll(async () => {
  modelDirectory = await mkdtemp(path.join(tmpdir(), 'spoorbook-model-'));
  await writeRandomOpenClipModel(modelDirectory, TINY_OPEN_CLIP_CONFIG);
});
afterAll(() => rm(modelDirectory, { recursive: true }));

function computeCosine(expected: number[], actual: Float32Array): number {
  return sumValues(expected.map((value, index) => value * actual[index]));
}

it('the tokenizer matches open_clip', async () => {
  const tokenize = await readTokenizer(
    path.join(modelDirectory, 'vocabulary.txt.gz'),
    TINY_OPEN_CLIP_CONFIG.text_cfg,
  );
  expect(reference.prompts.map(tokenize)).toEqual(reference.tokenRows);
});

it('a config with an unsupported architecture is refused', () => {
  const config = { ...TINY_OPEN_CLIP_CONFIG, vision_cfg: { timm_model_name: 'convnext_base' } };
  expect(() => openClipConfigSchema.parse(config)).toThrow('timm_model_name');
});

describe.each(reference.towers)(
  'with quick_gelu $isQuickGelu',
  ({ isQuickGelu, imageEmbedding, textEmbeddings }) => {
    const getGraphPath = (tower: string) =>
      path.join(modelDirectory, `${tower}-${isQuickGelu}.onnx`);

    beforeAll(() =>
      writeTowerGraphs({
        weightsPath: path.join(modelDirectory, 'weights.safetensors'),
        config: { ...TINY_OPEN_CLIP_CONFIG, quick_gelu: isQuickGelu },
        imageGraphPath: getGraphPath('image'),
        textGraphPath: getGraphPath('text'),
      }),
    );

    it('the image tower matches open_clip', async () => {
      const pixels = Float32Array.from({ length: 3 * 32 * 32 }, (_item, index) => Math.sin(index));
      const embedding = await runSession(
        await InferenceSession.create(getGraphPath('image')),
        new Tensor(pixels, [1, 3, 32, 32]),
      );
      expect(computeCosine(imageEmbedding, embedding)).toBeCloseTo(1, 3);
    });

    it('the text tower matches open_clip on prompts of different lengths', async () => {
      const embeddings = await encodeText({
        graphPath: getGraphPath('text'),
        tokenRows: reference.tokenRows,
        threadCount: 1,
      });
      const cosines = textEmbeddings.map((expected, index) =>
        computeCosine(expected, embeddings.subarray(index * expected.length)),
      );
      expect(cosines).toEqual([expect.closeTo(1, 3), expect.closeTo(1, 3)]);
    });
  },
);

describe('an open_clip profile', () => {
  let testApp: TestApp;

  beforeAll(async () => {
    testApp = await createLoadedApp(modelDirectory, {
      MODEL_CACHE_DIRECTORY: path.join(modelDirectory, 'cache'),
    });
  });
  afterAll(() => testApp.close());

  async function startInstance() {
    const identification = startIdentificationService(testApp);
    onTestFinished(() => identification.close());
    await waitUntilLoaded({ identification });
    return { app: createApp({ ...testApp, identification }) };
  }

  async function getHealth() {
    return (await request(testApp.app).get('/health')).body;
  }

  it('reports a ready label for each stored vector', async () => {
    const { rowCount } = await testApp.pool.query('SELECT FROM label_vectors');
    const { labels } = await getHealth();
    expect(rowCount).toBeGreaterThan(1500);
    expect(labels.ready).toBeGreaterThanOrEqual(Number(rowCount));
  });

  it('computes only the missing vectors after a restart', async () => {
    await testApp.pool.query("DELETE FROM label_vectors WHERE prompt = 'a photo of a Red Fox.'");
    const querySpy = vi.spyOn(testApp.pool, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await startInstance();

    const inserts = querySpy.mock.calls.filter(([sql]) =>
      String(sql).startsWith('INSERT INTO label_vectors'),
    );
    expect(inserts.flatMap(([, [, prompts]]) => prompts)).toEqual(['a photo of a Red Fox.']);
  });

  it('gives the same answer from two instances that start at once', async () => {
    await testApp.pool.query('TRUNCATE label_vectors');
    const [first, second] = await Promise.all([startInstance(), startInstance()]);
    const photos = [await createJpeg('orange')];
    expect(await identifyPhotos(first, photos)).toEqual(await identifyPhotos(second, photos));
  });

  it('labels imported species other than humans, without a restart', async () => {
    const expectedCount = (await getHealth()).labels.total + 1;
    await testApp.pool.query(`
      INSERT INTO taxa (id, parent_key, rank, scientific_name, common_name)
      SELECT added.id, taxon_key, 'species', added.scientific_name, added.common_name
      FROM taxa, (VALUES ('sb-1', 'Homo sapiens', 'Human'), ('sb-2', 'Pongo tapanuliensis', 'Tapanuli Orangutan'))
        AS added (id, scientific_name, common_name)
      WHERE taxa.scientific_name = 'Hominidae';
      UPDATE catalogue_state SET revision = revision + 1`);
    await expect
      .poll(getHealth, POLL_OPTIONS)
      .toMatchObject({ identify: 'ready', labels: { ready: expectedCount, total: expectedCount } });
  });
});
