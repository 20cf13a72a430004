import type { Fact, FactTopic } from '@spoorbook/contract';

import type { ChatMessage } from './chatMessage';

/** In display order, each with the topics that can answer it. */
const SUGGESTIONS = [
  { key: 'diet', topics: ['diet'] },
  { key: 'weight', topics: ['adultWeight', 'maxWeight'] },
  { key: 'lifespan', topics: ['typicalLifespan', 'maxLifespan'] },
  { key: 'status', topics: ['status'] },
  { key: 'habitat', topics: ['habitat'] },
  { key: 'range', topics: ['range'] },
  { key: 'activity', topics: ['activity'] },
  { key: 'migration', topics: ['migration'] },
  { key: 'breeding', topics: ['breeding'] },
  { key: 'length', topics: ['bodyLength', 'snoutVentLength', 'maxBodyLength'] },
  { key: 'wingLength', topics: ['wingLength'] },
] as const;

export type SuggestionKey = (typeof SUGGESTIONS)[number]['key'];

function hasAnyTopic(facts: Fact[], topics: readonly FactTopic[]): boolean {
  return facts.some(({ topic }) => topics.includes(topic));
}

/** Lists the questions that `facts` can answer and `messages` have not answered yet. */
export function listSuggestionKeys(facts: Fact[], messages: ChatMessage[]): SuggestionKey[] {
  const citedFacts = messages.flatMap((message) => message.citedFacts);
  return SUGGESTIONS.filter(
    ({ topics }) => hasAnyTopic(facts, topics) && !hasAnyTopic(citedFacts, topics),
  ).map(({ key }) => key);
}
