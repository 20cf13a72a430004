import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from './support/colourClassifier';
import { readWeights } from '../../src/services/identification/weights/readWeights';
import { readTensor } from '../../src/services/identification/weights/tensor';

// PyTorch 2.13 and the safetensors package wrote the fixtures, each from this 2 × 3 matrix.
const MATRIX = { shape: [2, 3], values: Float32Array.of(1, -2, 0.5, 0, 2 ** -20, 384) };

function getFixturePath(fileName: string): string {
  return path.join(import.meta.dirname, 'fixtures', fileName);
}

async function readWeightsFrom(content: Buffer | string) {
  const filePath = path.join(await createTemporaryDirectory(), 'weights');
  await writeFile(filePath, content);
  return readWeights(filePath);
}

describe('readWeights', () => {
  describe.each(['weights.safetensors', 'checkpoint.pt', 'legacy.pth'])('on %s', (fileName) => {
    it.each(['float32', 'float16', 'bfloat16'])('reads a %s tensor', async (name) => {
      expect(readTensor(await readWeights(getFixturePath(fileName)), name)).toEqual(MATRIX);
    });
  });

  it('applies the offset and strides of a view', async () => {
    expect(readTensor(await readWeights(getFixturePath('checkpoint.pt')), 'transposed')).toEqual({
      shape: [2, 2],
      values: Float32Array.of(-2, 2 ** -20, 0.5, 384),
    });
  });

  it('refuses a pickle that refers to anything but tensors', async () => {
    const pickle = await readFile(getFixturePath('legacy.pth'), 'latin1');
    await expect(
      readWeightsFrom(Buffer.from(pickle.replace('OrderedDict', 'deque'), 'latin1')),
    ).rejects.toThrow('refers to collections.deque');
  });

  it('reports a truncated file', async () => {
    const content = await readFile(getFixturePath('weights.safetensors'));
    await expect(readWeightsFrom(content.subarray(0, 100))).rejects.toThrow('is truncated');
  });

  it('refuses another format', async () => {
    await expect(readWeightsFrom('<!doctype html><title>Not found</title>')).rejects.toThrow(
      'neither a safetensors file nor',
    );
  });
});
