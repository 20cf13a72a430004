import { type AskResponse, askResponseSchema } from '@spoorbook/contract';

import type { SendRequest } from './httpClient';

export interface AskApi {
  askQuestion(taxonId: string, question: string, signal: AbortSignal): Promise<AskResponse>;
}

export function createAskApi(sendRequest: SendRequest): AskApi {
  return {
    askQuestion: (taxonId, question, signal) =>
      sendRequest(
        {
          method: 'POST',
          url: `/taxa/${encodeURIComponent(taxonId)}/ask`,
          data: { question },
          signal,
        },
        askResponseSchema,
      ),
  };
}
