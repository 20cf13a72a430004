import type {
  ExploreResponse,
  RecordsQuery,
  RecordsResponse,
  TaxonGroup,
} from '@spoorbook/contract';

import { writeDatabase } from '~/db/database';
import { findFetchedRecords, saveFetchedRecords } from '~/db/records';
import type { Area } from '~/lib/area';

import { getApiClients } from './apiClients';
import { type CacheableResponse, sendCachedRequest, sendIfOnline } from './cachedRequest';

/** Returns the unfiltered records of a taxon from the backend, or else from the cache. */
export function loadAllRecords(
  taxonId: string,
  signal: AbortSignal,
): Promise<CacheableResponse<RecordsResponse>> {
  return sendCachedRequest({
    sendRequest: () => getApiClients().species.getRecords(taxonId, {}, signal),
    saveCopy: (records) => writeDatabase((db) => saveFetchedRecords(db, taxonId, records)),
    findCopy: (db) => findFetchedRecords(db, taxonId),
  });
}

export function fetchFilteredRecords(
  taxonId: string,
  query: RecordsQuery,
  signal: AbortSignal,
): Promise<RecordsResponse> {
  return sendIfOnline(() => getApiClients().species.getRecords(taxonId, query, signal));
}

export function fetchAreaTaxa(
  { centre, radiusKm }: Area,
  month: number,
  group: TaxonGroup | undefined,
  signal: AbortSignal,
): Promise<ExploreResponse> {
  return sendIfOnline(() =>
    getApiClients().species.exploreArea({ month, ...centre, radiusKm, group }, signal),
  );
}
