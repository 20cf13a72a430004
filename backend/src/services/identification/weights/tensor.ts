import { z } from 'zod';

export interface Tensor {
  shape: number[];
  /** Row-major. */
  values: Float32Array;
}

/** Named tensors. Each is read from its file on demand, and widened to float32. */
export type StateDict = ReadonlyMap<string, () => Tensor>;

export const floatTypeSchema = z.enum(['F32', 'F16', 'BF16']);
export type FloatType = z.infer<typeof floatTypeSchema>;

export function getElementCount(shape: readonly number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

export function readTensor(stateDict: StateDict, name: string): Tensor {
  const read = stateDict.get(name);
  if (read === undefined) {
    throw new Error(`The weights file has no floating-point tensor named ${name}`);
  }
  return read();
}

function decodeFloat16(bits: number): number {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = bits & 0x3ff;
  const magnitude = exponent === 0 ? fraction * 2 : (fraction + 0x400) * (1 << exponent);
  return sign * magnitude * 2 ** -25;
}

/** Decodes little-endian `bytes` of finite values. */
export function decodeFloats(bytes: Uint8Array, type: FloatType): Float32Array {
  // The copy gives the typed arrays an aligned buffer.
  const { buffer } = new Uint8Array(bytes);
  switch (type) {
    case 'F32':
      return new Float32Array(buffer);
    case 'F16':
      return new Float32Array(new Uint16Array(buffer)).map(decodeFloat16);
    case 'BF16':
      return new Float32Array(
        new Uint32Array(new Uint16Array(buffer)).map((bits) => bits << 16).buffer,
      );
  }
}
