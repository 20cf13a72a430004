import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createTaxaRouter(_dependencies: AppDependencies): Router {
  return Router();
}
