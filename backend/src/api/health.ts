import type { HealthResponse, Readiness } from '@spoorbook/contract';
import { Router } from 'express';

import type { AppDependencies } from './dependencies';
import type { Queryable } from '../db/pool';

async function getDatabaseReadiness(db: Queryable): Promise<Readiness> {
  try {
    await db.query('SELECT 1');
    return 'ready';
  } catch {
    return 'unavailable';
  }
}

export function createHealthRouter({ pool, identification, ask }: AppDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    const health: HealthResponse = {
      database: await getDatabaseReadiness(pool),
      identify: identification.getReadiness(),
      ask: ask.getReadiness(),
      labels: identification.getLabelProgress(),
    };
    response.status(health.database === 'ready' ? 200 : 503).json(health);
  });
}
