import type { ApiClients } from '~/api/apiClients';

import { createStandInAskApi } from './askApi';
import { createStandInFollowApi } from './followApi';
import { createStandInIdentifyApi } from './identifyApi';
import { createStandInSpeciesApi } from './speciesApi';
import type { StandInTransport } from './transport';

export function createStandInClients(transport: StandInTransport): ApiClients {
  return {
    identify: createStandInIdentifyApi(transport),
    species: createStandInSpeciesApi(transport),
    ask: createStandInAskApi(transport),
    follow: createStandInFollowApi(transport),
  };
}
