import type { ErrorResponse } from '@spoorbook/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailableError } from '../db/connectionErrors';
import { HttpError } from '../httpError';

const DATABASE_RETRY_AFTER_SECONDS = 5;

/** Express and its body parser mark errors caused by the request with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (isClientError(error)) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      'The database is unavailable',
      DATABASE_RETRY_AFTER_SECONDS,
    );
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.destroyed) {
      return;
    }
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, retryAfterSeconds } = toHttpError(error);
    if (status === 500) {
      logger.error({ err: error }, 'Request failed');
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
