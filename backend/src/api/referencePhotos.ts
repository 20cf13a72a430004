import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createReferencePhotosRouter(_dependencies: AppDependencies): Router {
  return Router();
}
