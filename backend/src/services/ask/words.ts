import { normalizeSearchText, type TaxonSummary } from '@spoorbook/contract';
import { stemmer } from 'stemmer';

export type TaxonNames = Pick<TaxonSummary, 'commonName' | 'scientificName'>;

/** Forms that the Porter stemmer does not reduce to the stem of their base word. */
const BASE_WORDS = new Map([
  ['geese', 'goose'],
  ['gray', 'grey'],
  ['leaves', 'leaf'],
  ['mice', 'mouse'],
  ['octopuses', 'octopus'],
  ['platypuses', 'platypus'],
  ['walruses', 'walrus'],
  ['wolves', 'wolf'],
]);

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/\p{L}+|\d+(\.\d+)?/gu) ?? [];
}

export function stemWord(word: string): string {
  // The stemmer would reduce "one" to "on".
  return /^ones?$/.test(word) ? 'one' : stemmer(BASE_WORDS.get(word) ?? word);
}

export function listNameWords({ commonName, scientificName }: TaxonNames): string[] {
  return splitWords(`${commonName ?? ''} ${scientificName}`);
}
