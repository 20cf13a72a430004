import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createRecordsRouter(_dependencies: AppDependencies): Router {
  return Router();
}
