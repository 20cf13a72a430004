import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { TextEncoder } from './labelBlock';
import { createLabelSet } from './labels';
import { getImageInput, openClipConfigSchema } from './openClipConfig';
import { openClipCalibrationSchema } from './openClipDistribution';
import { createOpenClipScorer } from './openClipScorer';
import { readTokenizer } from './tokenizer';
import type { ServiceContext } from '../../context';
import { buildTowerGraphs, type WorkerPool } from '../inference/workerPool';
import type { Model } from '../model';
import { commonProfileFields, modelFileSchema, readJsonFile, verifyModelFile } from '../modelFile';

/** Increment when the graphs or the tokenizer change, to invalidate cached graphs and vectors. */
const GRAPH_VERSION = 1;
const MODEL_KEY_LENGTH = 16;

export const openClipProfileSchema = z.strictObject({
  kind: z.literal('open_clip'),
  ...commonProfileFields,
  config: modelFileSchema,
  weights: modelFileSchema,
  vocabulary: modelFileSchema,
  prompt: z
    .string()
    .regex(/\{(name|scientificName)\}/, 'must contain {name} or {scientificName}')
    .default('a photo of a {name}.'),
  calibration: openClipCalibrationSchema.prefault({}),
});
type OpenClipProfile = z.infer<typeof openClipProfileSchema>;

function getModelKey({ config, weights, vocabulary }: OpenClipProfile): string {
  return createHash('sha256')
    .update([GRAPH_VERSION, config.sha256, weights.sha256, vocabulary.sha256].join())
    .digest('hex')
    .slice(0, MODEL_KEY_LENGTH);
}

export async function loadOpenClipModel(
  modelDirectory: string,
  profile: OpenClipProfile,
  { settings, logger, pool }: ServiceContext,
  workers: WorkerPool,
): Promise<Model> {
  const config = await readJsonFile(
    openClipConfigSchema,
    await verifyModelFile(modelDirectory, profile.config),
  );
  const tokenize = await readTokenizer(
    await verifyModelFile(modelDirectory, profile.vocabulary),
    config.model_cfg.text_cfg,
  );
  const weightsPath = await verifyModelFile(modelDirectory, profile.weights);

  const modelKey = getModelKey(profile);
  const imageGraphPath = path.resolve(settings.MODEL_CACHE_DIRECTORY, `${modelKey}-image.onnx`);
  const textGraphPath = path.resolve(settings.MODEL_CACHE_DIRECTORY, `${modelKey}-text.onnx`);
  if (!existsSync(imageGraphPath) || !existsSync(textGraphPath)) {
    logger.info({ imageGraphPath, textGraphPath }, 'Building the identification graphs');
    await buildTowerGraphs({
      weightsPath,
      config: config.model_cfg,
      imageGraphPath,
      textGraphPath,
    });
  }

  const encoder: TextEncoder = {
    modelKey,
    encodePrompts: (prompts, signal) =>
      workers.encodeText({ graphPath: textGraphPath, tokenRows: prompts.map(tokenize) }, signal),
  };
  // A text tower that does not fit its config must fail here, not in the background.
  await encoder.encodePrompts([profile.prompt]);

  return {
    name: profile.name,
    calibration: profile.calibration,
    defaultCalibration: openClipCalibrationSchema.parse({}),
    imageGraphPath,
    imageInput: getImageInput(config),
    imageOutputLength: config.model_cfg.embed_dim,
    createScorer: (taxonomy) =>
      Promise.resolve(
        createOpenClipScorer(pool, encoder, createLabelSet(taxonomy, profile.prompt)),
      ),
  };
}
