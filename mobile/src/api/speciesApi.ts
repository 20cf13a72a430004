import {
  type ExploreQuery,
  type ExploreResponse,
  exploreResponseSchema,
  type RecordsQuery,
  type RecordsResponse,
  recordsResponseSchema,
  type TaxonResponse,
  taxonResponseSchema,
  type TaxonSearchResponse,
  taxonSearchResponseSchema,
} from '@spoorbook/contract';

import type { SendRequest } from './httpClient';

export interface SpeciesApi {
  searchTaxa(query: string, signal: AbortSignal): Promise<TaxonSearchResponse>;
  getTaxon(taxonId: string, signal: AbortSignal): Promise<TaxonResponse>;
  getRecords(taxonId: string, query: RecordsQuery, signal: AbortSignal): Promise<RecordsResponse>;
  exploreArea(query: ExploreQuery, signal: AbortSignal): Promise<ExploreResponse>;
  /** Returns the absolute URL for the `value` of a photo Fact. */
  getReferencePhotoUrl(path: string): string;
}

export function createSpeciesApi(sendRequest: SendRequest, baseUrl: string): SpeciesApi {
  return {
    searchTaxa: (query, signal) =>
      sendRequest({ url: '/taxa', params: { q: query }, signal }, taxonSearchResponseSchema),
    getTaxon: (taxonId, signal) =>
      sendRequest({ url: `/taxa/${encodeURIComponent(taxonId)}`, signal }, taxonResponseSchema),
    getRecords: (taxonId, query, signal) =>
      sendRequest(
        {
          url: `/taxa/${encodeURIComponent(taxonId)}/records`,
          params: { ...query, months: query.months?.join(',') },
          signal,
        },
        recordsResponseSchema,
      ),
    exploreArea: (query, signal) =>
      sendRequest({ url: '/explore', params: query, signal }, exploreResponseSchema),
    getReferencePhotoUrl: (path) => baseUrl.replace(/\/$/, '') + path,
  };
}
