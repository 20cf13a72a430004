import { InferenceSession, Tensor } from 'onnxruntime-node';

import { decodePhoto, type ImageInput, normalizePixels } from './imageInput';

export type GraphTask =
  | { graphPath: string; jpeg: Uint8Array; imageInput: ImageInput }
  | { graphPath: string; tokenRows: number[][] };

export type WorkerTask = GraphTask & { threadCount: number };

const sessions = new Map<string, InferenceSession>();

async function getSession({ graphPath, threadCount }: WorkerTask): Promise<InferenceSession> {
  const session =
    sessions.get(graphPath) ??
    (await InferenceSession.create(graphPath, { intraOpNumThreads: threadCount }));
  sessions.set(graphPath, session);
  return session;
}

async function createInputTensor(task: GraphTask): Promise<Tensor | undefined> {
  if ('tokenRows' in task) {
    const tokens = Int32Array.from(task.tokenRows.flat());
    return new Tensor(tokens, [task.tokenRows.length, tokens.length / task.tokenRows.length]);
  }
  const pixels = await decodePhoto(task.jpeg, task.imageInput).catch(() => undefined);
  if (pixels === undefined) {
    return undefined;
  }
  const { values, shape } = normalizePixels(pixels, task.imageInput);
  return new Tensor(values, shape);
}

/** Returns the first output of the graph, or undefined if the task's JPEG cannot be decoded. */
export async function runTask(task: WorkerTask): Promise<Float32Array | undefined> {
  const session = await getSession(task);
  const input = await createInputTensor(task);
  if (input === undefined) {
    return undefined;
  }
  const [inputName = ''] = session.inputNames;
  const [outputName = ''] = session.outputNames;
  const output = (await session.run({ [inputName]: input }))[outputName];
  if (!(output?.data instanceof Float32Array)) {
    throw new Error(`The output ${outputName} of ${task.graphPath} must have the type float32`);
  }
  return output.data;
}
