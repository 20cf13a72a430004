import type { InferenceSession, Tensor } from 'onnxruntime-node';

/** Runs a graph that has one input, and returns its first output. */
export async function runSession(session: InferenceSession, input: Tensor): Promise<Float32Array> {
  const [inputName = ''] = session.inputNames;
  const [outputName = ''] = session.outputNames;
  const output = (await session.run({ [inputName]: input }))[outputName];
  if (!(output?.data instanceof Float32Array)) {
    throw new Error(`The graph output ${outputName} must have the type float32`);
  }
  return output.data;
}
