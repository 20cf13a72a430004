import { gzipSync } from 'node:zlib';

import { writeModelFile } from './writeModelFile';
import { PROFILE_FILE_NAME } from '../../backend/src/services/identification/modelRuntime';
import type { OpenClipModelConfig } from '../../backend/src/services/identification/openClip/openClipConfig';
import { BASE_TOKEN_COUNT } from '../../backend/src/services/identification/openClip/tokenizer';
import { getElementCount } from '../../backend/src/services/identification/weights/tensor';

const MERGES = [
  'p h',
  'o t',
  'ph ot',
  'phot o</w>',
  'o f</w>',
  'e r</w>',
  'r e',
  're d</w>',
  'o x</w>',
  'a n',
];

export const TINY_OPEN_CLIP_CONFIG: OpenClipModelConfig = {
  embed_dim: 16,
  quick_gelu: false,
  vision_cfg: { image_size: 32, patch_size: 8, layers: 2, width: 48, head_width: 16 },
  text_cfg: {
    context_length: 77,
    vocab_size: BASE_TOKEN_COUNT + MERGES.length,
    layers: 2,
    width: 32,
    heads: 2,
  },
};

type NamedShape = [name: string, shape: number[]];

function listLayerShapes(namePrefix: string, shape: number[]): NamedShape[] {
  return [
    [`${namePrefix}weight`, shape],
    [`${namePrefix}bias`, shape.slice(0, 1)],
  ];
}

function listTransformerShapes(
  name: string,
  { layers, width }: { layers: number; width: number },
): NamedShape[] {
  return Array.from({ length: layers }, (_item, index) => `${name}.resblocks.${index}`).flatMap(
    (block) => [
      ...listLayerShapes(`${block}.ln_1.`, [width]),
      ...listLayerShapes(`${block}.attn.in_proj_`, [3 * width, width]),
      ...listLayerShapes(`${block}.attn.out_proj.`, [width, width]),
      ...listLayerShapes(`${block}.ln_2.`, [width]),
      ...listLayerShapes(`${block}.mlp.c_fc.`, [4 * width, width]),
      ...listLayerShapes(`${block}.mlp.c_proj.`, [width, 4 * width]),
    ],
  );
}

function listTensorShapes({
  embed_dim: dimension,
  vision_cfg: vision,
  text_cfg: text,
}: OpenClipModelConfig): NamedShape[] {
  return [
    ['visual.conv1.weight', [vision.width, 3, vision.patch_size, vision.patch_size]],
    ['visual.class_embedding', [vision.width]],
    [
      'visual.positional_embedding',
      [(vision.image_size / vision.patch_size) ** 2 + 1, vision.width],
    ],
    ...listLayerShapes('visual.ln_pre.', [vision.width]),
    ...listTransformerShapes('visual.transformer', vision),
    ...listLayerShapes('visual.ln_post.', [vision.width]),
    ['visual.proj', [vision.width, dimension]],
    ['token_embedding.weight', [text.vocab_size, text.width]],
    ['positional_embedding', [text.context_length, text.width]],
    ...listTransformerShapes('transformer', text),
    ...listLayerShapes('ln_final.', [text.width]),
    ['text_projection', [text.width, dimension]],
    ['logit_scale', []],
  ];
}

/** Returns uniform values that keep activations near unit variance. `seed` must be positive. */
function createRandomValues([name, shape]: NamedShape, seed: number): Float32Array {
  const center = /ln_\w+\.weight$/.test(name) ? 1 : 0;
  const halfRange = shape.length > 1 ? Math.sqrt(3 / getElementCount(shape.slice(1))) : 0.1;
  const values = new Float32Array(getElementCount(shape));
  // The xorshift32 generator, with the seed spread over all bits.
  let state = Math.imul(seed, 0x9e3779b9);
  for (let index = 0; index < values.length; index++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    values[index] = center + (halfRange * state) / 2 ** 31;
  }
  return values;
}

function* encodeRandomSafetensors(shapes: NamedShape[]): Generator<Uint8Array> {
  let offset = 0;
  const entries = shapes.map(([name, shape]) => {
    const start = offset;
    offset += Float32Array.BYTES_PER_ELEMENT * getElementCount(shape);
    return [name, { dtype: 'F32', shape, data_offsets: [start, offset] }] as const;
  });
  const header = Buffer.from(JSON.stringify(Object.fromEntries(entries)));
  yield Buffer.copyBytesFrom(BigUint64Array.of(BigInt(header.length)));
  yield header;
  for (const [index, namedShape] of shapes.entries()) {
    yield new Uint8Array(createRandomValues(namedShape, index + 1).buffer);
  }
}

/**
 * Writes an open_clip model directory with seeded random weights. Its answers mean nothing, but
 * it runs the same code at the same speed as trained weights of that size.
 */
export async function writeRandomOpenClipModel(
  modelDirectory: string,
  config: OpenClipModelConfig,
): Promise<void> {
  const profile = {
    kind: 'open_clip',
    name: 'random-weights',
    config: await writeModelFile(modelDirectory, 'config.json', JSON.stringify(config)),
    weights: await writeModelFile(
      modelDirectory,
      'weights.safetensors',
      encodeRandomSafetensors(listTensorShapes(config)),
    ),
    vocabulary: await writeModelFile(
      modelDirectory,
      'vocabulary.txt.gz',
      gzipSync(['#version', ...MERGES].join('\n')),
    ),
  };
  await writeModelFile(modelDirectory, PROFILE_FILE_NAME, JSON.stringify(profile));
}
