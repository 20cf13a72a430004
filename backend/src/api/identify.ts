import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createIdentifyRouter(_dependencies: AppDependencies): Router {
  return Router();
}
