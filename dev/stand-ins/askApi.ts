import type { AskApi } from '~/api/askApi';

import type { StandInTransport } from './transport';

export function createStandInAskApi(transport: StandInTransport): AskApi {
  return {
    askQuestion: (taxonId, question, signal) =>
      transport.sendRequest('askQuestion', { taxonId, question }, signal, () => ({
        text: 'The sourced facts don’t cover this.',
        citedFactIds: [],
        covered: false,
        quoted: false,
      })),
  };
}
