import { z } from 'zod';

import { channelValuesSchema, type ImageInput } from '../inference/imageInput';

const sizeSchema = z.int().positive();

// The defaults are open_clip's. The objects are strict because any other key selects a variant of
// the architecture that the graphs do not implement.
const modelConfigSchema = z.strictObject({
  embed_dim: sizeSchema,
  quick_gelu: z.boolean().default(false),
  vision_cfg: z.strictObject({
    image_size: sizeSchema.default(224),
    patch_size: sizeSchema.default(16),
    layers: sizeSchema.default(12),
    width: sizeSchema.default(768),
    head_width: sizeSchema.default(64),
    mlp_ratio: z.number().optional(),
    patch_dropout: z.number().optional(),
  }),
  text_cfg: z.strictObject({
    context_length: sizeSchema.default(77),
    vocab_size: sizeSchema.default(49408),
    layers: sizeSchema.default(12),
    width: sizeSchema.default(512),
    heads: sizeSchema.default(8),
    mlp_ratio: z.number().optional(),
  }),
});
export type OpenClipModelConfig = z.infer<typeof modelConfigSchema>;

const preprocessConfigSchema = z.object({
  mean: channelValuesSchema.default([0.48145466, 0.4578275, 0.40821073]),
  std: channelValuesSchema.default([0.26862954, 0.26130258, 0.27577711]),
  resize_mode: z.enum(['shortest', 'squash']).default('shortest'),
});

/** Accepts an open_clip_config.json, or a bare model config such as ViT-B-32.json. */
export const openClipConfigSchema = z.preprocess(
  (config) => (config instanceof Object && 'model_cfg' in config ? config : { model_cfg: config }),
  z.object({ model_cfg: modelConfigSchema, preprocess_cfg: preprocessConfigSchema.prefault({}) }),
);

export function getImageInput(config: z.infer<typeof openClipConfigSchema>): ImageInput {
  const { mean, std, resize_mode: resizeMode } = config.preprocess_cfg;
  const size = config.model_cfg.vision_cfg.image_size;
  return { size, resize: resizeMode === 'squash' ? 'squash' : 'crop', layout: 'nchw', mean, std };
}
