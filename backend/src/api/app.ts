import cors from 'cors';
import express, { type Express, json } from 'express';
import helmet from 'helmet';

import { HttpError } from '../httpError';
import { createAskRouter } from './ask';
import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './errorHandler';
import { createFollowsRouter } from './follows';
import { createHealthRouter } from './health';
import { createIdentifyRouter } from './identify';
import { createRateLimit } from './rateLimit';
import { createRecordsRouter } from './records';
import { createReferencePhotosRouter } from './referencePhotos';
import { createRequestLog } from './requestLog';
import { createTaxaRouter } from './taxa';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: AppDependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);

  app.use(createRequestLog(logger));
  // The API uses no cookies, so any origin may call it and embed its reference photos.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(createRateLimit(settings.RATE_LIMIT_PER_MINUTE));
  app.post('/identify', createRateLimit(settings.INFERENCE_RATE_LIMIT_PER_MINUTE));
  app.post('/taxa/:id/ask', createRateLimit(settings.INFERENCE_RATE_LIMIT_PER_MINUTE));
  app.use(json({ limit: '8kb' }));

  app.use(createHealthRouter(dependencies));
  app.use(createIdentifyRouter(dependencies));
  app.use(createTaxaRouter(dependencies));
  app.use(createReferencePhotosRouter(dependencies));
  app.use(createRecordsRouter(dependencies));
  app.use(createAskRouter(dependencies));
  app.use(createFollowsRouter(dependencies));

  app.use((request) => {
    throw new HttpError(404, 'route_not_found', `No ${request.method} route matches this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
