import { type Fact, type FactTopic, formatMeasurement } from '@spoorbook/contract';

const MEASUREMENT_SENTENCES: Partial<Record<FactTopic, (measurement: string) => string>> = {
  bodyLength: (length) => `An adult’s body is about ${length} long.`,
  snoutVentLength: (length) => `An adult is about ${length} long, excluding the tail.`,
  maxBodyLength: (length) => `It grows up to ${length} long.`,
  wingLength: (length) => `Its folded wing is about ${length} long.`,
  adultWeight: (weight) => `An adult weighs about ${weight}.`,
  maxWeight: (weight) => `It weighs up to ${weight}.`,
  typicalLifespan: (duration) => `It typically lives about ${duration}.`,
  maxLifespan: (duration) => `The longest recorded lifespan is ${duration}.`,
};

/** The sentences of one Fact that answer a question. */
export interface Quotation {
  fact: Fact;
  sentences: string[];
}

export function listFactSentences({ topic, value, unit }: Fact): string[] {
  const createSentence = MEASUREMENT_SENTENCES[topic];
  return createSentence && unit
    ? [createSentence(formatMeasurement(Number(value), unit))]
    : value.split(/(?<=\.) (?=\p{Lu})/u);
}
