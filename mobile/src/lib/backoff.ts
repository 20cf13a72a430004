import { MODEL_LOADING_CODE, MODEL_UNAVAILABLE_CODE } from '@spoorbook/contract';

import { INITIAL_SCHEDULE, type JobErrorCode, type JobSchedule } from './job';
import type { RequestFailure } from './requestError';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const MIN_MODEL_LOADING_DELAY_MS = 3000;
/** Long, because regaining internet access sends the Job at once. */
const NO_INTERNET_DELAY_MS = 600_000;

/** Keeps a mistaken Retry-After header from overflowing a timer or suspending a Job for ever. */
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

function getErrorCode({ status = 0, code }: RequestFailure): JobErrorCode {
  if (status === 503 && code === MODEL_LOADING_CODE) {
    return 'modelLoading';
  }
  if (status === 503 && code === MODEL_UNAVAILABLE_CODE) {
    return 'modelUnavailable';
  }
  if (status === 408 || status === 429) {
    return 'busy';
  }
  return status >= 400 && status < 500 ? 'rejected' : 'unreachable';
}

/** Returns the schedule of a Job that got no response at `now` on a network without internet. */
export function getScheduleWithoutInternet(attempts: number, now: number): JobSchedule {
  return {
    ...INITIAL_SCHEDULE,
    attempts,
    errorCode: 'noInternet',
    nextAttemptAt: now + NO_INTERNET_DELAY_MS,
  };
}

/** Returns the schedule of a Job whose send failed at `now` while the device was online. */
export function getScheduleAfterFailure(
  previousAttempts: number,
  failure: RequestFailure,
  now: number,
): JobSchedule {
  const errorCode = getErrorCode(failure);
  const isModelLoading = errorCode === 'modelLoading';
  const attempts = isModelLoading ? previousAttempts : previousAttempts + 1;
  const delayMs = isModelLoading ? MIN_MODEL_LOADING_DELAY_MS : RETRY_DELAYS_MS[previousAttempts];
  const schedule = { ...INITIAL_SCHEDULE, attempts, errorCode };

  if (errorCode === 'rejected') {
    return { ...schedule, status: 'failed', errorMessage: failure.message };
  }
  if (delayMs === undefined) {
    return { ...schedule, status: 'failed' };
  }
  const retryAfterAt = now + Math.min(failure.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
  return { ...schedule, nextAttemptAt: Math.max(now + delayMs, retryAfterAt), retryAfterAt };
}
