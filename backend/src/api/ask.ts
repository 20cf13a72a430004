import { askRequestSchema } from '@spoorbook/contract';
import { Router } from 'express';

import type { AppDependencies } from './dependencies';
import { createDisconnectSignal } from './disconnectSignal';
import { parseInput } from './parseRequest';
import { getTaxonResponse } from './taxa';

export function createAskRouter({ pool, ask }: AppDependencies): Router {
  return Router().post('/taxa/:id/ask', async (request, response) => {
    const { question } = parseInput(askRequestSchema, request.body);
    const { taxon, facts } = await getTaxonResponse(pool, request.params.id);
    const signal = createDisconnectSignal(response);
    response.json(await ask.answerQuestion({ question, taxon, facts, signal }));
  });
}
