import { type FactTopic, factTopicSchema } from '@spoorbook/contract';

import answerableExamples from './data/answerableExamples.json';
import unanswerableExamples from './data/unanswerableExamples.json';

export type AnswerableIntent = keyof typeof answerableExamples;
/** What one clause of a question asks for. */
export type Intent = AnswerableIntent | keyof typeof unanswerableExamples;

export interface Example {
  text: string;
  intent: Intent;
}

interface FactRequirement {
  topics: FactTopic[];
  /** Used when the taxon has no Fact with one of `topics`. */
  fallbackTopics?: FactTopic[];
  /** Selects the sentences that answer the intent, for a topic whose Facts vary in content. */
  sentencePattern?: RegExp;
}

const LENGTH_TOPICS: FactTopic[] = ['bodyLength', 'snoutVentLength', 'maxBodyLength'];

export const FACT_REQUIREMENTS: Record<AnswerableIntent, FactRequirement> = {
  weight: { topics: ['adultWeight'], fallbackTopics: ['maxWeight'] },
  maxWeight: { topics: ['maxWeight'] },
  length: { topics: LENGTH_TOPICS },
  size: { topics: [...LENGTH_TOPICS, 'adultWeight'], fallbackTopics: ['maxWeight'] },
  maxSize: { topics: ['maxBodyLength'] },
  wingLength: { topics: ['wingLength'] },
  lifespan: { topics: ['typicalLifespan', 'maxLifespan'] },
  maxLifespan: { topics: ['maxLifespan'] },
  typicalLifespan: { topics: ['typicalLifespan'] },
  diet: { topics: ['diet'] },
  status: { topics: ['status'] },
  habitat: { topics: ['habitat'] },
  range: { topics: ['range'] },
  whereabouts: { topics: ['habitat', 'range'] },
  activity: { topics: ['activity'] },
  migration: { topics: ['migration'] },
  offspringCount: { topics: ['breeding'], sentencePattern: /clutch|litter|at a time/ },
  eggCount: { topics: ['breeding'], sentencePattern: /egg.*(clutch|at a time)/ },
  gestation: { topics: ['breeding'], sentencePattern: /pregnancy/i },
  incubation: { topics: ['breeding'], sentencePattern: /hatch after/ },
  birthType: { topics: ['breeding'], sentencePattern: /\blays\b|give birth|pregnancy/i },
  larvalStage: { topics: ['breeding'], sentencePattern: /tadpoles|hatch into/ },
  breeding: { topics: ['breeding'] },
  overview: { topics: factTopicSchema.exclude(['referencePhoto']).options },
};

export function isAnswerableIntent(intent: Intent | undefined): intent is AnswerableIntent {
  return intent !== undefined && intent in FACT_REQUIREMENTS;
}

/** Lists the model-labelled example questions that the classifier is trained on. */
export function listExamples(): Example[] {
  const textsByIntent = { ...answerableExamples, ...unanswerableExamples };
  // Object.keys widens its result to string[].
  const intents = Object.keys(textsByIntent) as Intent[];
  return intents.flatMap((intent) => textsByIntent[intent].map((text) => ({ text, intent })));
}
