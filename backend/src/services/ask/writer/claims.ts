import { type Fact, type FactKind, type FactTopic, normalizeSearchText } from '@spoorbook/contract';

import { stemWord } from '../words';

/** A number, a word, or any other character except plain punctuation. */
const TERM_PATTERN = /\d*[.,]?\d+|\p{L}+|[^\s.,;:]/gu;

const FUNCTION_WORDS = 'a an the it its they their is are has have do does and as of'.split(' ');

/** Applied in order to lower-case text without apostrophes. */
const EQUIVALENT_PHRASES: [pattern: RegExp, replacement: string][] = [
  [/\b(do|does|is|are|has|have)nt\b/g, 'not'],
  [/\b(mainly|chiefly|largely|primarily|usually|typically|normally|generally)\b/g, 'mostly'],
  [/\b(approximately|around|roughly)\b/g, 'about'],
  [/\b(up to|at most|on record|record(ed)?|longest|oldest|heaviest|largest)\b/g, 'maximum'],
  [/\bfeeds? (mostly )?on\b/g, 'eats $1'],
  [/\b(diet|food) (consists|includes|is)\b/g, 'eats'],
  [/\b(also( eats?)?|as well as|along with)( some)?\b/g, 'also'],
  [/\bnocturnal\b/g, 'active at night'],
  [/\bdiurnal\b/g, 'active by day'],
  [/\bduring the day\b/g, 'by day'],
  [/\bmostly (eats?|lives?|active)\b/g, '$1 mostly'],
  [/\bmigratory\b/g, 'migrates'],
  [/\b(classed|classified)\b/g, 'listed'],
  [/\b(kilograms?|kilos?)\b/g, 'kg'],
  [/\bgrams?\b/g, 'g'],
  [/\bcentimet(re|er)s?\b/g, 'cm'],
  [/\bmet(re|er)s?\b/g, 'm'],
];

/** Words that only name the quantity, which its unit already implies. */
const QUANTITY_WORDS: Partial<Record<FactKind, string>> = {
  size: 'adult one body long length in measures grows reaches',
  weight: 'adult one body weighs weight mass reaches',
  lifespan: 'one lives lifespan for old age reaches was',
};

const MAXIMUM_TOPICS: FactTopic[] = ['maxBodyLength', 'maxWeight', 'maxLifespan'];

function listNeutralWords({ kind, topic }: Fact): string[] {
  const quantityWords = QUANTITY_WORDS[kind];
  if (quantityWords === undefined) {
    return FUNCTION_WORDS;
  }
  const qualifiers = MAXIMUM_TOPICS.includes(topic) ? 'can known' : 'about mostly typical';
  return [...FUNCTION_WORDS, ...quantityWords.split(' '), ...qualifiers.split(' ')];
}

/**
 * Reduces a statement about `fact` to the ordered terms that carry its meaning: numbers, units,
 * negations, qualifiers and content words. "It doesn't eat fish" gives ["not", "eat", "fish"].
 */
export function listClaimTerms(text: string, fact: Fact): string[] {
  const neutralStems = new Set(listNeutralWords(fact).map(stemWord));
  const canonicalText = EQUIVALENT_PHRASES.reduce(
    (result, rule) => result.replace(...rule),
    normalizeSearchText(text),
  );
  return (canonicalText.match(TERM_PATTERN) ?? [])
    .map(stemWord)
    .filter((stem) => !neutralStems.has(stem))
    .filter((stem, index, stems) => stem !== 'maximum' || stems[index - 1] !== stem);
}
