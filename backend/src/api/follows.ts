import { Router } from 'express';

import type { AppDependencies } from './dependencies';

export function createFollowsRouter(_dependencies: AppDependencies): Router {
  return Router();
}
