import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { OpenClipModelConfig } from './openClipConfig';
import { TransformerBuilder } from './transformerBuilder';
import { quantizeRows } from '../graphs/quantizeRows';
import { readWeights } from '../weights/readWeights';
import { readTensor, type StateDict } from '../weights/tensor';

export interface TowerBuildTask {
  weightsPath: string;
  config: OpenClipModelConfig;
  imageGraphPath: string;
  textGraphPath: string;
}

function buildImageGraph(stateDict: StateDict, config: OpenClipModelConfig): Uint8Array {
  const {
    image_size: imageSize,
    patch_size: patchSize,
    head_width: headWidth,
    width,
    layers,
  } = config.vision_cfg;
  const graph = new TransformerBuilder(stateDict);
  const patchGrid = graph.addNode('Conv', ['pixels', graph.addWeight('visual.conv1.weight')], {
    strides: [patchSize, patchSize],
  });
  const patchColumns = graph.addNode('Reshape', [patchGrid, graph.addIntegers(1, width, -1)]);
  const patchTokens = graph.addNode('Transpose', [patchColumns], { perm: [0, 2, 1] });
  const classToken = graph.addNode('Reshape', [
    graph.addWeight('visual.class_embedding'),
    graph.addIntegers(1, 1, width),
  ]);
  const tokens = graph.addNode('Add', [
    graph.addNode('Concat', [classToken, patchTokens], { axis: 1 }),
    graph.addWeight('visual.positional_embedding'),
  ]);
  const encoded = graph.addTransformer(
    graph.addLayerNorm(tokens, 'visual.ln_pre'),
    'visual.transformer',
    {
      layerCount: layers,
      width,
      headCount: Math.floor(width / headWidth),
      isQuickGelu: config.quick_gelu,
      isCausal: false,
    },
  );
  const pooled = graph.addNode('Gather', [encoded, graph.addIntegers(0)], { axis: 1 });
  return graph.encodeModel(
    { name: 'pixels', type: 'FLOAT', shape: [1, 3, imageSize, imageSize] },
    graph.addEmbeddingHead(pooled, 'visual.ln_post', 'visual.proj'),
  );
}

function buildTextGraph(stateDict: StateDict, config: OpenClipModelConfig): Uint8Array {
  const { width, layers, heads } = config.text_cfg;
  const graph = new TransformerBuilder(stateDict);
  const { values, scales } = quantizeRows(readTensor(stateDict, 'token_embedding.weight'));
  const addLookup = (table: Int8Array | Float32Array) =>
    graph.addNode('Gather', [
      graph.addConstant({ shape: [scales.length, table.length / scales.length], values: table }),
      'tokens',
    ]);
  const positions = graph.addNode('Slice', [
    graph.addWeight('positional_embedding'),
    graph.addIntegers(0),
    graph.addNode('Shape', ['tokens'], { start: 1 }),
  ]);
  const tokens = graph.addNode('Add', [
    graph.addDequantization(addLookup(values), addLookup(scales)),
    positions,
  ]);
  const encoded = graph.addTransformer(tokens, 'transformer', {
    layerCount: layers,
    width,
    headCount: heads,
    isQuickGelu: config.quick_gelu,
    isCausal: true,
  });
  // The end-of-text token has the highest id. Causal attention hides the padding after it.
  const endPositions = graph.addNode('ArgMax', ['tokens'], { axis: 1 });
  const pooled = graph.addNode('GatherND', [encoded, endPositions], { batch_dims: 1 });
  return graph.encodeModel(
    { name: 'tokens', type: 'INT32', shape: ['batch', 'length'] },
    graph.addEmbeddingHead(pooled, 'ln_final', 'text_projection'),
  );
}

/** Backends can share a cache directory, so a graph must never be visible half-written. */
async function writeFileAtomically(filePath: string, content: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function writeTowerGraphs(task: TowerBuildTask): Promise<void> {
  const stateDict = await readWeights(task.weightsPath);
  await writeFileAtomically(task.imageGraphPath, buildImageGraph(stateDict, task.config));
  await writeFileAtomically(task.textGraphPath, buildTextGraph(stateDict, task.config));
}
