import { randomUUID } from 'node:crypto';

import { type Fact, FACT_KIND_BY_TOPIC, type FactTopic, type FactUnit } from '@spoorbook/contract';

import { listFactSentences } from '../../../src/services/ask/factSentences';
import type { WriterRequest } from '../../../src/services/ask/writer/writer';

export const RED_FOX = { commonName: 'Red Fox', scientificName: 'Vulpes vulpes' };

export function createFact(topic: FactTopic, value: string, unit: FactUnit | null = null): Fact {
  const kind = FACT_KIND_BY_TOPIC[topic];
  const credit = { source: 'Test table', licence: 'CC0 1.0' };
  return { id: randomUUID(), taxonId: '180604', kind, topic, value, unit, ...credit };
}

export const WEIGHT_FACT = createFact('adultWeight', '5500', 'g');

export function createWriterRequest(question: string, facts: Fact[]): WriterRequest {
  const quotations = facts.map((fact) => ({ fact, sentences: listFactSentences(fact) }));
  return { question, taxon: RED_FOX, quotations };
}
