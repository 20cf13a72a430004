import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createLoadedApp } from './photos';
import { writeModelFile } from '../../../../dev/models/writeModelFile';
import { GraphBuilder } from '../../../src/services/identification/graphs/graphBuilder';

const CLASS_TABLE_HEADER = 'first_index,last_index,label,family,genus,species,typical_members';

interface ColourClassifierOptions {
  /** The family, genus, species and typical members that a red photo means. */
  redClass?: string;
  otherRows?: string[];
  layout?: 'nchw' | 'nhwc';
  output?: 'logits' | 'probabilities';
  profileOverrides?: object;
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'spoorbook-model-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

function buildColourGraph(layout: string, output: string): Uint8Array {
  const graph = new GraphBuilder();
  const logits = graph.addNode('ReduceMean', ['pixels'], {
    axes: layout === 'nchw' ? [2, 3] : [1, 2],
    keepdims: 0,
  });
  return graph.encodeModel(
    { name: 'pixels', type: 'FLOAT', shape: layout === 'nchw' ? [1, 3, 16, 16] : [1, 16, 16, 3] },
    output === 'logits' ? logits : graph.addNode('Softmax', [logits]),
  );
}

/** Writes a model directory whose three logits are ten times a photo's mean red, green and blue. */
export async function writeColourClassifier({
  redClass = 'Canidae,Vulpes,Vulpes vulpes,',
  otherRows = ['1,1,green,,,,', '2,2,blue,Canidae,Canis,Canis latrans,'],
  layout = 'nchw',
  output = 'logits',
  profileOverrides,
}: ColourClassifierOptions = {}): Promise<string> {
  const directory = await createTemporaryDirectory();
  const classTable = [CLASS_TABLE_HEADER, `0,0,red,${redClass}`, ...otherRows].join('\r\n');
  const profile = {
    kind: 'classifier',
    name: 'colours',
    graph: await writeModelFile(directory, 'model.onnx', buildColourGraph(layout, output)),
    classes: await writeModelFile(directory, 'classes.csv', `\ufeff${classTable}`),
    input: { size: 16, resize: 'squash', layout, mean: [0, 0, 0], std: [0.1, 0.1, 0.1] },
    output,
    ...profileOverrides,
  };
  await writeModelFile(directory, 'profile.json', JSON.stringify(profile));
  return directory;
}

/** The app closes when the current test ends. */
export async function createColourApp(options?: ColourClassifierOptions) {
  const testApp = await createLoadedApp(await writeColourClassifier(options));
  onTestFinished(() => testApp.close());
  return testApp;
}
