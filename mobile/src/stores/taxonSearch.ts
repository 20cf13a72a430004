import type { Taxon } from '@spoorbook/contract';

import { readDatabase } from '~/db/database';
import { saveTaxon } from '~/db/taxa';
import { searchCachedTaxa } from '~/db/taxonSearch';
import { RequestError } from '~/lib/requestError';

import { getApiClients } from './apiClients';
import { commitChange } from './changes';

export interface TaxonSearchResult {
  taxa: Taxon[];
  /** Set when only the taxa cached on the device were searched. */
  fallbackReason?: 'offline' | 'serviceDown';
}

async function searchCache(
  query: string,
  fallbackReason: TaxonSearchResult['fallbackReason'],
): Promise<TaxonSearchResult> {
  return { taxa: await readDatabase((db) => searchCachedTaxa(db, query)), fallbackReason };
}

export async function searchTaxa(
  query: string,
  isOnline: boolean,
  signal: AbortSignal,
): Promise<TaxonSearchResult> {
  if (!isOnline) {
    return searchCache(query, 'offline');
  }
  try {
    return await getApiClients().species.searchTaxa(query, signal);
  } catch (error) {
    if (error instanceof RequestError && !signal.aborted) {
      return searchCache(query, 'serviceDown');
    }
    throw error;
  }
}

/** Caches a search result, so that a route or a row can refer to it by id. */
export async function cacheTaxon(taxon: Taxon): Promise<void> {
  await commitChange(['taxa'], (db) => saveTaxon(db, taxon));
}
