import { InferenceSession, Tensor } from 'onnxruntime-node';

import { decodePhoto, type ImageInput, normalizePixels } from './imageInput';
import { runSession } from './runSession';

export { writeTowerGraphs } from '../openClip/towerGraphs';

export interface ImageTask {
  graphPath: string;
  jpeg: Uint8Array;
  imageInput: ImageInput;
}

export interface TextTask {
  graphPath: string;
  tokenRows: number[][];
}

interface SessionOptions {
  graphPath: string;
  threadCount: number;
}

const sessions = new Map<string, InferenceSession>();

async function getSession({ graphPath, threadCount }: SessionOptions): Promise<InferenceSession> {
  const session =
    sessions.get(graphPath) ??
    (await InferenceSession.create(graphPath, { intraOpNumThreads: threadCount }));
  sessions.set(graphPath, session);
  return session;
}

/** Resolves to undefined if the task's JPEG cannot be decoded. */
export async function encodeImage(
  task: ImageTask & SessionOptions,
): Promise<Float32Array | undefined> {
  const pixels = await decodePhoto(task.jpeg, task.imageInput).catch(() => undefined);
  if (pixels === undefined) {
    return undefined;
  }
  const { values, shape } = normalizePixels(pixels, task.imageInput);
  return runSession(await getSession(task), new Tensor(values, shape));
}

export async function encodeText(task: TextTask & SessionOptions): Promise<Float32Array> {
  const { tokenRows } = task;
  const paddedLength = Math.max(...tokenRows.map((row) => row.length));
  const tokens = new Int32Array(tokenRows.length * paddedLength);
  tokenRows.forEach((row, rowIndex) => tokens.set(row, rowIndex * paddedLength));
  return runSession(await getSession(task), new Tensor(tokens, [tokenRows.length, paddedLength]));
}
