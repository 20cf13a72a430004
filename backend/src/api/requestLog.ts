import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL, headers or client address, which identify users. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route = request.route as { path: string } | undefined;
      logger.info({
        method: request.method,
        route: route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
