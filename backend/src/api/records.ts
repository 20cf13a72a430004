import { exploreQuerySchema, recordsQuerySchema } from '@spoorbook/contract';
import { Router } from 'express';

import type { AppDependencies } from './dependencies';
import { parseInput, requireTaxonKey } from './parseRequest';
import { exploreArea, getTaxonRecords } from '../services/records';

export function createRecordsRouter({ pool }: AppDependencies): Router {
  const router = Router();

  router.get('/taxa/:id/records', async (request, response) => {
    const filters = parseInput(recordsQuerySchema, request.query);
    const taxonKey = await requireTaxonKey(pool, request.params.id);
    response.json(await getTaxonRecords(pool, taxonKey, filters));
  });

  router.get('/explore', async (request, response) => {
    response.json(await exploreArea(pool, parseInput(exploreQuerySchema, request.query)));
  });

  return router;
}
