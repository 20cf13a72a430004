import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import { classifierProfileSchema, loadClassifierModel } from './classifier/classifierModel';
import { createWorkerPool, type WorkerPool } from './inference/workerPool';
import type { Model, Scorer } from './model';
import { readJsonFile } from './modelFile';
import { loadOpenClipModel, openClipProfileSchema } from './openClip/openClipModel';
import { buildTaxonomy } from './taxonomy';
import { getIdentifiableTaxa } from '../../db/catalogueSnapshot';
import type { ServiceContext } from '../context';

export const PROFILE_FILE_NAME = 'profile.json';

const profileSchema = z.discriminatedUnion('kind', [
  classifierProfileSchema,
  openClipProfileSchema,
]);

/** A model that is loaded into running workers. */
export interface ModelRuntime {
  model: Model;
  workerCount: number;
  /** Resolves to the image graph's output, or to undefined if `jpeg` cannot be decoded. */
  encodePhoto(jpeg: Uint8Array, signal?: AbortSignal): Promise<Float32Array | undefined>;
  /** Binds the model to the current catalogue. */
  createScorer(): Promise<Scorer>;
  close(): Promise<void>;
}

function encodePhoto(workers: WorkerPool, model: Model, jpeg: Uint8Array, signal?: AbortSignal) {
  return workers.encodeImage(
    { graphPath: model.imageGraphPath, imageInput: model.imageInput, jpeg },
    signal,
  );
}

/** Loads the image graph into every worker, and checks that it fits the profile. */
async function warmUpWorkers(workers: WorkerPool, model: Model): Promise<void> {
  const blankJpeg = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'gray' },
  })
    .jpeg()
    .toBuffer();
  const [output] = await Promise.all(
    Array.from({ length: workers.workerCount }, () => encodePhoto(workers, model, blankJpeg)),
  );
  if (output?.length !== model.imageOutputLength) {
    throw new Error(
      `The graph outputs ${output?.length ?? 0} values, but the profile describes ${model.imageOutputLength}`,
    );
  }
}

export async function startModelRuntime(
  modelDirectory: string,
  context: ServiceContext,
): Promise<ModelRuntime> {
  const { settings, logger, pool } = context;
  // The operation cache of libvips would keep decoded photos in memory after their request.
  sharp.cache(false);
  const profile = await readJsonFile(profileSchema, path.join(modelDirectory, PROFILE_FILE_NAME));
  const threadCount = Math.min(profile.threadsPerWorker, settings.IDENTIFY_THREAD_COUNT);
  const workers = createWorkerPool(
    Math.floor(settings.IDENTIFY_THREAD_COUNT / threadCount),
    threadCount,
    logger,
  );
  try {
    const model =
      profile.kind === 'classifier'
        ? await loadClassifierModel(modelDirectory, profile, pool)
        : await loadOpenClipModel(modelDirectory, profile, context, workers);
    await warmUpWorkers(workers, model);
    return {
      model,
      workerCount: workers.workerCount,
      encodePhoto: (jpeg, signal) => encodePhoto(workers, model, jpeg, signal),
      createScorer: async () => model.createScorer(buildTaxonomy(await getIdentifiableTaxa(pool))),
      close: () => workers.close(),
    };
  } catch (error) {
    await workers.close();
    throw error;
  }
}
