import { normalizeSearchText, type Taxon } from '@spoorbook/contract';

import type { SpeciesApi } from '~/api/speciesApi';
import { RequestError } from '~/lib/requestError';

import { RED_FOX_FACTS } from './facts';
import { exploreSampleRecords, getSampleRecords } from './records';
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
      transport.sendRequest('getRecords', { taxonId, ...query }, signal, () =>
        getSampleRecords(taxonId, query),
      ),
    exploreArea: (query, signal) =>
      transport.sendRequest('exploreArea', query, signal, () => exploreSampleRecords(query)),
    getReferencePhotoUrl: (path) => path,
  };
}
