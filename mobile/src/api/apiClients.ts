import { type AskApi, createAskApi } from './askApi';
import { createFollowApi, type FollowApi } from './followApi';
import { createRequestSender } from './httpClient';
import { createIdentifyApi, type IdentifyApi } from './identifyApi';
import { createSpeciesApi, type SpeciesApi } from './speciesApi';

export interface ApiClients {
  identify: IdentifyApi;
  species: SpeciesApi;
  ask: AskApi;
  follow: FollowApi;
}

export function createApiClients(baseUrl: string): ApiClients {
  const sendRequest = createRequestSender(baseUrl);
  return {
    identify: createIdentifyApi(sendRequest),
    species: createSpeciesApi(sendRequest, baseUrl),
    ask: createAskApi(sendRequest),
    follow: createFollowApi(sendRequest),
  };
}
