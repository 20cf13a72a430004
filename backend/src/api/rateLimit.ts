import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { HttpError } from '../httpError';

/** Limits each client address to `limitPerMinute` requests. The library sets `Retry-After`. */
export function createRateLimit(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // The library's validation messages print client addresses to the console.
    validate: false,
    handler: (_request, _response, next) => {
      next(new HttpError(429, 'rate_limited', `More than ${limitPerMinute} requests in a minute`));
    },
  });
}
