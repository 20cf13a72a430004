import { readDatabase } from '~/db/database';
import { type FetchedTaxon, findFetchedTaxon, saveFetchedTaxon } from '~/db/facts';
import { findTaxon } from '~/db/taxa';
import { RequestError } from '~/lib/requestError';
import { isDiskFullError } from '~/lib/storageErrors';

import { getApiClients } from './apiClients';
import { commitChange, type DataTopic } from './changes';
import { useNetworkStore } from './network';
import { getWipeSignal } from './wipeSignal';

/** The topics whose rows show a taxon's names or reference its id. */
const TAXON_TOPICS: DataTopic[] = ['taxa', 'entries', 'follows', 'chat'];

export interface TaxonDetails extends FetchedTaxon {
  /** True when the data is the copy stored at `fetchedAt`, and not a new response. */
  isCached: boolean;
}

export async function findCachedTaxonDetails(taxonId: string): Promise<TaxonDetails | undefined> {
  const fetchedTaxon = await readDatabase((db) => findFetchedTaxon(db, taxonId));
  return fetchedTaxon && { ...fetchedTaxon, isCached: true };
}

async function fetchTaxonDetails(taxonId: string, signal: AbortSignal): Promise<TaxonDetails> {
  if (!useNetworkStore.getState().isOnline) {
    throw new RequestError({ reason: 'network', message: 'The device is offline' });
  }
  const wipeSignal = getWipeSignal();
  const response = await getApiClients().species.getTaxon(taxonId, signal);
  const fetchedTaxon = { ...response, fetchedAt: new Date().toISOString() };
  const previousTaxon = await readDatabase((db) => findTaxon(db, taxonId));
  const hasChanged = JSON.stringify(previousTaxon) !== JSON.stringify(response.taxon);
  try {
    if (!wipeSignal.aborted) {
      await commitChange(hasChanged ? TAXON_TOPICS : [], (db) =>
        saveFetchedTaxon(db, fetchedTaxon),
      );
    }
  } catch (error) {
    // The response is still usable when there is no space to cache it.
    if (!isDiskFullError(error)) {
      throw error;
    }
  }
  return { ...fetchedTaxon, isCached: false };
}

/**
 * Fetches and caches a taxon with its Facts. If the request fails, returns the cached copy, or
 * rejects with the request's error when there is none.
 */
export async function loadTaxonDetails(
  taxonId: string,
  signal: AbortSignal,
): Promise<TaxonDetails> {
  try {
    return await fetchTaxonDetails(taxonId, signal);
  } catch (error) {
    const cachedDetails = await findCachedTaxonDetails(taxonId);
    if (cachedDetails === undefined) {
      throw error;
    }
    return cachedDetails;
  }
}
