import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createAskRouter(_dependencies: AppDependencies): Router {
  return Router();
}
