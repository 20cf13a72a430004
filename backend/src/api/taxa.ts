import {
  type TaxonResponse,
  taxonSearchQuerySchema,
  type TaxonSearchResponse,
} from '@spoorbook/contract';
import { Router } from 'express';

import type { AppDependencies } from './dependencies';
import { parseInput, requireTaxonKey } from './parseRequest';
import { listFacts } from '../db/facts';
import type { Queryable } from '../db/pool';
import { getTaxaByKey } from '../db/taxa';
import { searchTaxonKeys } from '../db/taxonSearch';

export async function getTaxonResponse(db: Queryable, taxonId: string): Promise<TaxonResponse> {
  const taxonKey = await requireTaxonKey(db, taxonId);
  const facts = await listFacts(db, taxonKey);
  const taxon = (await getTaxaByKey(db, [taxonKey])).get(taxonKey);
  // If an import merged the taxon between the queries, `taxonId` now resolves to the survivor.
  return taxon === undefined ? getTaxonResponse(db, taxonId) : { taxon, facts };
}

export function createTaxaRouter({ pool }: AppDependencies): Router {
  return Router()
    .get('/taxa', async (request, response) => {
      const { q } = parseInput(taxonSearchQuerySchema, request.query);
      const taxonKeys = await searchTaxonKeys(pool, q);
      const taxaByKey = await getTaxaByKey(pool, taxonKeys);
      const taxa = taxonKeys.flatMap((taxonKey) => taxaByKey.get(taxonKey) ?? []);
      response.json({ taxa } satisfies TaxonSearchResponse);
    })
    .get('/taxa/:id', async (request, response) => {
      response.json(await getTaxonResponse(pool, request.params.id));
    });
}
