import { type AskResponse, type FactTopic, formatFactValue } from '@spoorbook/contract';

import type { AskApi } from '~/api/askApi';

import { RED_FOX_FACTS } from './facts';
import type { StandInTransport } from './transport';

const KEYWORD_PATTERNS: Partial<Record<FactTopic, RegExp>> = {
  bodyLength: /\bbody\b/i,
  adultWeight: /\bweigh/i,
  maxLifespan: /\blive\b/i,
  status: /\bendangered\b/i,
  diet: /\beat\b/i,
  activity: /\bactive\b/i,
};

function createCannedAnswer(taxonId: string, question: string): AskResponse {
  const fact = RED_FOX_FACTS.find(({ topic }) => KEYWORD_PATTERNS[topic]?.test(question));
  if (fact?.taxonId !== taxonId) {
    const text = 'The sourced facts don’t cover this.';
    return { text, citedFactIds: [], covered: false, quoted: false };
  }
  return { text: formatFactValue(fact), citedFactIds: [fact.id], covered: true, quoted: true };
}

export function createStandInAskApi(transport: StandInTransport): AskApi {
  return {
    askQuestion: (taxonId, question, signal) =>
      transport.sendRequest('askQuestion', { taxonId, question }, signal, () =>
        createCannedAnswer(taxonId, question),
      ),
  };
}
