import sharp from 'sharp';
import { z } from 'zod';

const CHANNEL_COUNT = 3;

export const channelValuesSchema = z.tuple([z.number(), z.number(), z.number()]);

export const imageInputSchema = z.strictObject({
  /** The side of the square input, in pixels. */
  size: z.int().min(16).max(1024),
  /** `crop` keeps the central square; `squash` keeps the whole frame and distorts it. */
  resize: z.enum(['crop', 'squash']),
  layout: z.enum(['nchw', 'nhwc']).default('nchw'),
  /** An RGB value in [0, 1] enters the graph as (value − mean) / std. */
  mean: channelValuesSchema,
  std: channelValuesSchema.refine((values) => !values.includes(0), 'must not contain 0'),
});
export type ImageInput = z.infer<typeof imageInputSchema>;

/** Returns the upright, resized photo as interleaved sRGB bytes. */
export function decodePhoto(jpeg: Uint8Array, { size, resize }: ImageInput): Promise<Buffer> {
  return sharp(jpeg, { autoOrient: true, failOn: 'error' })
    .resize(size, size, { fit: resize === 'crop' ? 'cover' : 'fill', kernel: 'cubic' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

export function normalizePixels(pixels: Uint8Array, { size, layout, mean, std }: ImageInput) {
  const pixelCount = size * size;
  const [channelStride, pixelStride] = layout === 'nchw' ? [pixelCount, 1] : [1, CHANNEL_COUNT];
  const values = new Float32Array(CHANNEL_COUNT * pixelCount);
  for (const channel of [0, 1, 2] as const) {
    const scale = 1 / (255 * std[channel]);
    const offset = mean[channel] / std[channel];
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      values[channel * channelStride + pixel * pixelStride] =
        (pixels[pixel * CHANNEL_COUNT + channel] ?? 0) * scale - offset;
    }
  }
  const shape = layout === 'nchw' ? [1, CHANNEL_COUNT, size, size] : [1, size, size, CHANNEL_COUNT];
  return { values, shape };
}
