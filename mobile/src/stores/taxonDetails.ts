import type { TaxonResponse } from '@spoorbook/contract';

import { readDatabase, writeDatabase } from '~/db/database';
import { type FetchedTaxon, findFetchedTaxon, saveFetchedTaxon } from '~/db/facts';
import { findTaxon } from '~/db/taxa';

import { getApiClients } from './apiClients';
import { type CacheableResponse, sendCachedRequest } from './cachedRequest';
import { type DataTopic, publishChange } from './changes';

/** The topics whose rows show a taxon's names or reference its id. */
const TAXON_TOPICS: DataTopic[] = ['taxa', 'entries', 'follows', 'chat'];

export type TaxonDetails = CacheableResponse<TaxonResponse>;

async function cacheFetchedTaxon(requestedId: string, fetchedTaxon: FetchedTaxon): Promise<void> {
  const hasChanged = await writeDatabase(async (db) => {
    const previousTaxon = await findTaxon(db, requestedId);
    await saveFetchedTaxon(db, fetchedTaxon);
    return JSON.stringify(previousTaxon) !== JSON.stringify(await findTaxon(db, requestedId));
  });
  if (hasChanged) {
    publishChange(TAXON_TOPICS);
  }
}

export async function findCachedTaxonDetails(taxonId: string): Promise<TaxonDetails | undefined> {
  const fetchedTaxon = await readDatabase((db) => findFetchedTaxon(db, taxonId));
  return fetchedTaxon && { ...fetchedTaxon, isCached: true };
}

/** Returns a taxon with its Facts from the backend, or else from the cache. */
export function loadTaxonDetails(taxonId: string, signal: AbortSignal): Promise<TaxonDetails> {
  return sendCachedRequest({
    sendRequest: () => getApiClients().species.getTaxon(taxonId, signal),
    saveCopy: (fetchedTaxon) => cacheFetchedTaxon(taxonId, fetchedTaxon),
    findCopy: (db) => findFetchedTaxon(db, taxonId),
  });
}
