import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFact, RED_FOX, WEIGHT_FACT } from './support/facts';
import { createFactSelector } from '../../src/services/ask/selection/factSelector';
import type { TaxonNames } from '../../src/services/ask/words';

const FACTS = [
  createFact('bodyLength', '630', 'mm'),
  createFact('wingLength', '120', 'mm'),
  WEIGHT_FACT,
  createFact('maxLifespan', '21.3', 'years'),
  createFact('diet', 'It eats mostly mammals or birds.'),
  createFact('breeding', 'It has about 5 young in a litter.'),
  createFact('referencePhoto', '/reference-photos/1.jpg'),
];

const selectFacts = createFactSelector();

function selectTopics(question: string, taxon: TaxonNames = RED_FOX): string[] {
  return selectFacts(question, taxon, FACTS).quotations.map(({ fact }) => fact.topic);
}

it.each([
  ['How much does a red fox weigh?', ['adultWeight']],
  ['how haevy is Vulpes vulpes', ['adultWeight']],
  ['WHAT’S A FOX’S DIET???', ['diet']],
  ['Does it eat rabbits and quinces?', ['diet']],
  ['How long is it?', ['bodyLength']],
  ['How long does it live?', ['maxLifespan']],
  ['What does it eat and how long does it live?', ['diet', 'maxLifespan']],
  ['weight, diet and lifespan', ['adultWeight', 'diet', 'maxLifespan']],
])('answers "%s" with %j', (question, expectedTopics) => {
  expect(selectTopics(question)).toEqual(expectedTopics);
});

it.each([
  'How much does it eat?',
  'How heavy are its eggs?',
  'What eats it?',
  'What eats red foxes?',
  'How long is its tail?',
  'How long is its oesophagus?',
  'What is its wingspan?',
  'What is its average lifespan?',
  'What does a badger eat?',
  'What does a quoll eat?',
  'How heavy is a grey fox?',
  'How heavy is Vulpes zerda?',
  'When does it breed?',
  'How long is it pregnant?',
  'Does it migrate?',
  'Does it like heat?',
  '它吃什么？',
  '???',
])('declines "%s"', (question) => {
  expect(selectTopics(question)).toEqual([]);
});

it.each([
  ['Long-tailed Tit', 'How long is a long-tailed tit?', 'bodyLength'],
  ['Crab-eating Macaque', 'How heavy is a crab-eating macaque?', 'adultWeight'],
  ['Black-and-white Warbler', 'What do black and white warblers eat?', 'diet'],
  ['Grey Wolf', 'What do gray wolves eat?', 'diet'],
  ['Walrus', 'What do walruses eat?', 'diet'],
  ['Monarch Butterfly', 'What do monarchs eat?', 'diet'],
])('recognizes the name %s in "%s"', (commonName, question, expectedTopic) => {
  const taxon = { commonName, scientificName: 'Genus epithet' };

  expect(selectTopics(question, taxon)).toEqual([expectedTopic]);
});

it('never cites a reference photo', () => {
  expect(selectTopics('Tell me everything')).toEqual(FACTS.slice(0, -1).map(({ topic }) => topic));
});

it('cites each Fact at most once for any question', () => {
  const part = fc.oneof(
    fc.constantFrom('size', 'weight', ' and ', '?'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const topics = selectTopics(parts.join(''));
      expect(topics).toEqual([...new Set(topics)]);
    }),
    { seed: 1 },
  );
});
