import { InferenceSession, Tensor } from 'onnxruntime-node';

import { getLabelVectors, insertLabelVectors } from '../../../db/labelVectors';
import type { Queryable } from '../../../db/pool';
import { GraphBuilder } from '../graphs/graphBuilder';
import { runSession } from '../inference/runSession';
import { decodeFloats } from '../weights/tensor';

/** A photo waits for at most one batch of this size. */
const ENCODING_BATCH_SIZE = 16;

export interface TextEncoder {
  /** Identifies the model in the label_vectors table. */
  modelKey: string;
  /** Resolves to the prompts' vectors, concatenated. */
  encodePrompts(prompts: string[], signal?: AbortSignal): Promise<Float32Array>;
}

/** Computes the cosine similarity of an image embedding with each label of a block. */
export type LabelBlock = (embedding: Float32Array) => Promise<Float32Array>;

async function storeVectors(
  db: Queryable,
  encoder: TextEncoder,
  prompts: string[],
  signal?: AbortSignal,
): Promise<void> {
  for (let start = 0; start < prompts.length; start += ENCODING_BATCH_SIZE) {
    const batch = prompts.slice(start, start + ENCODING_BATCH_SIZE);
    const bytes = Buffer.copyBytesFrom(await encoder.encodePrompts(batch, signal));
    const vectorSize = bytes.length / batch.length;
    const vectors = batch.map((_prompt, index) =>
      bytes.subarray(index * vectorSize, (index + 1) * vectorSize),
    );
    await insertLabelVectors(db, encoder.modelKey, batch, vectors);
  }
}

/** Computes and stores the missing vectors, then reads them back so that all backends agree. */
async function loadVectors(
  db: Queryable,
  encoder: TextEncoder,
  prompts: string[],
  signal?: AbortSignal,
): Promise<Float32Array> {
  const vectors = await getLabelVectors(db, encoder.modelKey, prompts);
  const missingPrompts = prompts.filter((prompt) => !vectors.has(prompt));
  if (missingPrompts.length > 0) {
    await storeVectors(db, encoder, missingPrompts, signal);
    return loadVectors(db, encoder, prompts, signal);
  }
  return decodeFloats(Buffer.concat(prompts.flatMap((prompt) => vectors.get(prompt) ?? [])), 'F32');
}

export async function loadLabelBlock(
  db: Queryable,
  encoder: TextEncoder,
  prompts: string[],
  signal?: AbortSignal,
): Promise<LabelBlock> {
  const values = await loadVectors(db, encoder, prompts, signal);
  const dimension = values.length / prompts.length;
  // ONNX Runtime multiplies with SIMD instructions, which JavaScript does not have.
  const graph = new GraphBuilder();
  const vectors = graph.addConstant({ shape: [prompts.length, dimension], values });
  const model = graph.encodeModel(
    { name: 'embedding', type: 'FLOAT', shape: [1, dimension] },
    graph.addNode('Gemm', ['embedding', vectors], { transB: 1 }),
  );
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: 1,
    enableCpuMemArena: false,
  });
  return (embedding) => runSession(session, new Tensor(embedding, [1, embedding.length]));
}
