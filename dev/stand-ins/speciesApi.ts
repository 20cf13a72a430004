import { normalizeSearchText, type Taxon } from '@spoorbook/contract';

import type { SpeciesApi } from '~/api/speciesApi';
import { RequestError } from '~/lib/requestError';

import { RED_FOX_FACTS } from './facts';
import { SAMPLE_TAXA } from './taxa';
import type { StandInTransport } from './transport';

function searchSampleTaxa(query: string): Taxon[] {
  return SAMPLE_TAXA.filter((taxon) =>
    normalizeSearchText(`${taxon.commonName ?? ''} ${taxon.scientificName}`).includes(
      normalizeSearchText(query),
    ),
  );
}

function getSampleTaxon(taxonId: string): Taxon {
  const taxon = SAMPLE_TAXA.find(({ id }) => id === taxonId);
  if (taxon === undefined) {
    throw new RequestError({
      reason: 'http',
      status: 404,
      code: 'taxon_not_found',
      message: `No taxon has the id ${taxonId}`,
    });
  }
  return taxon;
}

export function createStandInSpeciesApi(transport: StandInTransport): SpeciesApi {
  return {
    searchTaxa: (query, signal) =>
      transport.sendRequest('searchTaxa', { query }, signal, () => ({
        taxa: searchSampleTaxa(query),
      })),
    getTaxon: (taxonId, signal) =>
      transport.sendRequest('getTaxon', { taxonId }, signal, () => ({
        taxon: getSampleTaxon(taxonId),
        facts: RED_FOX_FACTS.filter((fact) => fact.taxonId === taxonId),
      })),
    getRecords: (taxonId, query, signal) =>
      transport.sendRequest('getRecords', { taxonId, ...query }, signal, () => ({
        points: [],
        total: 0,
        cellSizeDegrees: 0.1,
        monthCounts: Array<number>(12).fill(0),
        yearRange: null,
        credits: [],
      })),
    exploreArea: (query, signal) =>
      transport.sendRequest('exploreArea', query, signal, () => ({
        taxa: [],
        taxonCount: 0,
        hasAreaRecords: false,
        credits: [],
      })),
    getReferencePhotoUrl: (path) => path,
  };
}
