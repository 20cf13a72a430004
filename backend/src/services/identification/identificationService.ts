import {
  type HealthResponse,
  type IdentifyResponse,
  MODEL_LOADING_CODE,
  MODEL_UNAVAILABLE_CODE,
  type Position,
  type Readiness,
} from '@spoorbook/contract';

import { selectCandidates } from './candidates';
import { type ModelState, runModelLifecycle } from './modelLifecycle';
import { createDamagedPhotoError, validatePhoto } from './photoValidation';
import { HttpError } from '../../httpError';
import type { ServiceContext } from '../context';

const MAX_PENDING_PHOTOS_PER_WORKER = 24;
const OVERLOAD_RETRY_AFTER_SECONDS = 2;
const LOADING_RETRY_AFTER_SECONDS = 5;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 30;

interface IdentifyRequest {
  photos: Buffer[];
  position: Position | undefined;
  /** Aborting drops the photos that are still queued. */
  signal: AbortSignal;
}

export interface IdentificationService {
  getReadiness(): Readiness;
  getLabelProgress(): HealthResponse['labels'];
  /** Throws the 503 that `identifyPhotos` would throw now, so that a caller can skip the upload. */
  assertAvailable(): void;
  identifyPhotos(request: IdentifyRequest): Promise<IdentifyResponse>;
  close(): Promise<void>;
}

type ReadyState = Extract<ModelState, { readiness: 'ready' }>;

export function createOverloadError(): HttpError {
  return new HttpError(
    503,
    'overloaded',
    'Too many photos are waiting to be identified',
    OVERLOAD_RETRY_AFTER_SECONDS,
  );
}

function requireReadyState(state: ModelState): ReadyState {
  switch (state.readiness) {
    case 'ready':
      return state;
    case 'loading':
      throw new HttpError(
        503,
        MODEL_LOADING_CODE,
        'The identification model is loading',
        LOADING_RETRY_AFTER_SECONDS,
      );
    case 'unavailable':
      throw new HttpError(
        503,
        MODEL_UNAVAILABLE_CODE,
        'The server has no working identification model',
        UNAVAILABLE_RETRY_AFTER_SECONDS,
      );
  }
}

async function scorePhotos(
  { runtime, scorer }: ReadyState,
  { photos, signal }: IdentifyRequest,
): Promise<IdentifyResponse> {
  await Promise.all(photos.map(validatePhoto));
  const outputs = await Promise.all(photos.map((jpeg) => runtime.encodePhoto(jpeg, signal)));
  const getDistribution = scorer.applyCalibration(runtime.model.calibration);
  const distributions = await Promise.all(
    outputs.map(async (output, photoIndex) => {
      if (output === undefined) {
        throw createDamagedPhotoError(photoIndex);
      }
      return getDistribution(await scorer.getLabelScores(output));
    }),
  );
  return { model: runtime.model.name, ...selectCandidates(scorer.taxonomy, distributions) };
}

/** Returns at once; the model loads in the background. */
export function startIdentificationService(context: ServiceContext): IdentificationService {
  let state: ModelState = { readiness: 'loading' };
  let pendingPhotoCount = 0;
  const closeController = new AbortController();
  const lifecycle = runModelLifecycle({
    ...context,
    signal: closeController.signal,
    setState: (nextState) => {
      state = nextState;
    },
  });

  // The limit ignores the size of the new request, so that single photos cannot starve larger ones.
  function requireCapacity(): ReadyState {
    const readyState = requireReadyState(state);
    if (pendingPhotoCount >= MAX_PENDING_PHOTOS_PER_WORKER * readyState.runtime.workerCount) {
      throw createOverloadError();
    }
    return readyState;
  }

  return {
    getReadiness: () => state.readiness,
    getLabelProgress: () =>
      state.readiness === 'ready' ? state.scorer.getLabelProgress() : { ready: 0, total: 0 },
    assertAvailable: () => {
      requireCapacity();
    },
    identifyPhotos: async (request) => {
      const readyState = requireCapacity();
      pendingPhotoCount += request.photos.length;
      try {
        return await scorePhotos(readyState, request);
      } finally {
        pendingPhotoCount -= request.photos.length;
      }
    },
    close: () => {
      closeController.abort();
      return lifecycle;
    },
  };
}
