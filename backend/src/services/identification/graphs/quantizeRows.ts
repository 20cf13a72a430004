import type { Tensor } from '../weights/tensor';

const INT8_MAX = 127;

/**
 * Quantizes each slice along the first axis of `tensor` symmetrically to ±`maxMagnitude`, so that
 * an original value is approximately its quantized value times the scale of its row.
 */
export function quantizeRows({ shape, values }: Tensor, maxMagnitude = INT8_MAX) {
  const scales = new Float32Array(shape[0] ?? 1);
  const rowLength = values.length / scales.length;
  const quantizedValues = new Int8Array(values.length);
  for (let rowIndex = 0; rowIndex < scales.length; rowIndex++) {
    const row = values.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    const rowMagnitude = row.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
    const scale = rowMagnitude === 0 ? 1 : rowMagnitude / maxMagnitude;
    scales[rowIndex] = scale;
    quantizedValues.set(
      row.map((value) => Math.round(value / scale)),
      rowIndex * rowLength,
    );
  }
  return { values: quantizedValues, scales };
}
