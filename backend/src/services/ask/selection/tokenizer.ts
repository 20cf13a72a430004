import synonyms from './data/synonyms.json';
import { createSpellingCorrector } from './spelling';
import { listNameWords, splitWords, stemWord, type TaxonNames } from '../words';

const UNKNOWN_TOKEN = '<unknown>';
const NAME_TOKEN = '<name>';

/** Applied in order to the tokens, each of which is followed by a space. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/<filler> /g, ''],
  // Polite openings: "Could you tell me", "My son wants to know", "I was wondering if".
  [/^.*\b((tell|give) (me|us)|(to|you) know|idea|wonder|curious|true that) (if )?(?=\S)/, ''],
  // With another qualifier or noun, the name denotes another species: "sea lion", "tiger shark".
  [/<(colour|place|habitatType|nameQualifier|unknown)> <name>|<name> <animal>/g, '<animal>'],
  [/\bthis (<name>|<animal>|<animalGroup>|animal|thing) /g, 'it '],
  [/(\bone of (this|it)|<name>|\bthis(?! one )) /g, 'it '],
  [/(?<!\S)(\S+ )\1+/g, '$1'],
  [/\bdo you (say|think) /, ''],
  [/^(what is )?(.+ )of (it|one) $/, '$1it $2'],
  [/^(is it \S+) <animal(Group)?> $/, '$1 animal '],
  // Constructions that change the question although their words are common.
  [/\b(eat|hunt|feed|feed on|prey on) (it|one) $/, '<eaten> '],
  [/\b(do|is|can|of) <animal(Group)?>/g, '$1 <otherAnimal>'],
  [/\bhow (do|can|is|it) /g, '<manner> $1 '],
  [/\bhow (long|many|much) /g, 'how_$1 '],
];

export type Tokenizer = (text: string, taxon?: TaxonNames) => string[];

function listOneWordCountryNames(): string[] {
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
  return letters
    .flatMap((first) => letters.map((second) => splitWords(regionNames.of(first + second) ?? '')))
    .filter((words) => words.length === 1)
    .flat();
}

/** Finds the words that form the scientific name, the common name or a suffix of it ("fox"). */
function findNameIndexes(words: string[], { commonName, scientificName }: TaxonNames): number[] {
  const stems = words.map(stemWord);
  const commonStems = splitWords(commonName ?? '').map(stemWord);
  const names = [
    splitWords(scientificName).map(stemWord),
    ...commonStems.map((_, index) => commonStems.slice(index)),
  ];
  return stems.flatMap((_, startIndex) =>
    names
      .filter((name) => name.every((stem, offset) => stems[startIndex + offset] === stem))
      .flatMap((name) => name.map((_stem, offset) => startIndex + offset)),
  );
}

/**
 * Creates a function that reduces a question to canonical tokens: "How big is a fox's tail?" gives
 * "how size is it <bodyPart>". A word that is neither a synonym nor part of `exampleTexts` becomes
 * UNKNOWN_TOKEN.
 */
export function createTokenizer(exampleTexts: readonly string[]): Tokenizer {
  const synonymEntries = [
    ...listOneWordCountryNames().map((name) => [name, '<place>'] as const),
    ...Object.entries(synonyms).flatMap(([token, words]) =>
      [token, ...words].map((word) => [word, token] as const),
    ),
  ];
  const tokenByWord = new Map(synonymEntries);
  const exampleWords = [...new Set(exampleTexts.flatMap(splitWords))];
  const tokenByStem = new Map([
    ...exampleWords.map(stemWord).map((stem) => [stem, stem] as const),
    ...synonymEntries.map(([word, token]) => [stemWord(word), token] as const),
  ]);
  const correctSpelling = createSpellingCorrector(
    new Set([...exampleWords, ...tokenByWord.keys()]),
  );

  function findToken(word: string): string | undefined {
    return /^\d/.test(word)
      ? '<number>'
      : (tokenByWord.get(word) ?? tokenByStem.get(stemWord(word)));
  }

  return (text, taxon) => {
    const nameWords = taxon ? listNameWords(taxon) : [];
    const commonNameStems = splitWords(taxon?.commonName ?? '').map(stemWord);
    const words = splitWords(text).map((word) => correctSpelling(word, nameWords));
    const nameIndexes = taxon ? findNameIndexes(words, taxon) : [];
    const tokens = words.map((word, index) => {
      // A distinctive word of the name can stand for all of it: "monarch", "grizzly".
      const fallbackToken = commonNameStems.includes(stemWord(word)) ? NAME_TOKEN : UNKNOWN_TOKEN;
      return nameIndexes.includes(index) ? NAME_TOKEN : (findToken(word) ?? fallbackToken);
    });
    return REWRITE_RULES.reduce((result, rule) => result.replace(...rule), `${tokens.join(' ')} `)
      .split(' ')
      .filter(Boolean);
  };
}
