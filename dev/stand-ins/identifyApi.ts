import type { IdentifyResponse, Taxon } from '@spoorbook/contract';

import type { IdentifyApi } from '~/api/identifyApi';

import { ARCTIC_FOX, BADGER, COYOTE, FENNEC_FOX, GREY_WOLF, RED_FOX, SAMPLE_TAXA } from './taxa';
import type { StandInTransport } from './transport';

/** Builds a response with one photo for each argument. The unassigned probability is `notAnimal`. */
export function createIdentifyResponse(...photos: [Taxon, number][][]): IdentifyResponse {
  return {
    model: 'stand-in',
    photos: photos.map((scores) => ({
      candidates: scores.map(([taxon, confidence]) => ({
        taxonId: taxon.id,
        rank: taxon.rank,
        confidence,
      })),
      notAnimal: Math.max(0, 1 - scores.reduce((sum, [, confidence]) => sum + confidence, 0)),
    })),
    taxa: Object.fromEntries(SAMPLE_TAXA.map((taxon) => [taxon.id, taxon])),
  };
}

const CLEAR_SPECIES_RESPONSE = createIdentifyResponse([
  [RED_FOX, 0.82],
  [COYOTE, 0.07],
  [ARCTIC_FOX, 0.04],
  [GREY_WOLF, 0.03],
  [FENNEC_FOX, 0.02],
  [BADGER, 0.01],
]);

export function createStandInIdentifyApi(transport: StandInTransport): IdentifyApi {
  return {
    identifyPhotos: ({ photos, position }, signal) =>
      transport.sendRequest(
        'identifyPhotos',
        { photos, position },
        signal,
        () => CLEAR_SPECIES_RESPONSE,
      ),
    getHealth: (signal) =>
      transport.sendRequest('getHealth', {}, signal, () => ({
        database: 'ready',
        identify: 'ready',
        ask: 'ready',
        labels: { ready: SAMPLE_TAXA.length, total: SAMPLE_TAXA.length },
      })),
  };
}
