import {
  type HealthResponse,
  type IdentifyResponse,
  MODEL_LOADING_CODE,
  MODEL_UNAVAILABLE_CODE,
  type Readiness,
} from '@spoorbook/contract';

import { type ActiveModel, type ModelState, runModelLifecycle } from './modelLifecycle';
import { type IdentifyRequest, scorePhotos } from './scorePhotos';
import { HttpError } from '../../httpError';
import type { ServiceContext } from '../context';

const MAX_PENDING_PHOTOS_PER_WORKER = 24;
const OVERLOAD_RETRY_AFTER_SECONDS = 2;
const LOADING_RETRY_AFTER_SECONDS = 5;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 30;

export interface IdentificationService {
  getReadiness(): Readiness;
  getLabelProgress(): HealthResponse['labels'];
  /** Throws the 503 that `identifyPhotos` would throw now, so that a caller can skip the upload. */
  assertAvailable(): void;
  identifyPhotos(request: IdentifyRequest): Promise<IdentifyResponse>;
  close(): Promise<void>;
}

export function createOverloadError(): HttpError {
  return new HttpError(
    503,
    'overloaded',
    'Too many photos are waiting to be identified',
    OVERLOAD_RETRY_AFTER_SECONDS,
  );
}

function requireActiveModel({ isUnavailable, active }: ModelState): ActiveModel {
  if (isUnavailable) {
    throw new HttpError(
      503,
      MODEL_UNAVAILABLE_CODE,
      'The server has no working identification model',
      UNAVAILABLE_RETRY_AFTER_SECONDS,
    );
  }
  if (active === undefined) {
    throw new HttpError(
      503,
      MODEL_LOADING_CODE,
      'The identification model is loading',
      LOADING_RETRY_AFTER_SECONDS,
    );
  }
  return active;
}

function getReadiness({ isUnavailable, active }: ModelState): Readiness {
  if (isUnavailable) {
    return 'unavailable';
  }
  return active === undefined ? 'loading' : 'ready';
}

/** Returns at once; the model loads in the background. */
export function startIdentificationService(context: ServiceContext): IdentificationService {
  const state: ModelState = { isUnavailable: false };
  const closeController = new AbortController();
  const lifecycle = runModelLifecycle(context, state, closeController.signal);
  let pendingPhotoCount = 0;

  // The limit ignores the size of the new request, so that small requests cannot starve large ones.
  function requireCapacity(): ActiveModel {
    const active = requireActiveModel(state);
    if (pendingPhotoCount >= MAX_PENDING_PHOTOS_PER_WORKER * active.runtime.workerCount) {
      throw createOverloadError();
    }
    return active;
  }

  return {
    getReadiness: () => getReadiness(state),
    getLabelProgress: () => state.latest?.scorer.getLabelProgress() ?? { ready: 0, total: 0 },
    assertAvailable: requireCapacity,
    identifyPhotos: async (request) => {
      const active = requireCapacity();
      pendingPhotoCount += request.photos.length;
      try {
        return await scorePhotos(context, active, request);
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
