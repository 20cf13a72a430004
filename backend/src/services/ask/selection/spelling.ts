import { readFileSync } from 'node:fs';

import wordListPath from 'word-list';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz'.split('');
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,20}$/;

type SpellingCorrector = (word: string, nameWords: readonly string[]) => string;

/** Lists the strings one edit away from `word`, the most frequent kinds of typo first. */
function listSingleEdits(word: string): string[] {
  const splits = Array.from({ length: word.length + 1 }, (_, index) => ({
    head: word.slice(0, index),
    tail: word.slice(index),
  }));
  const transpositions = splits.map(
    ({ head, tail }) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
  );
  const insertions = splits.flatMap(({ head, tail }) =>
    ALPHABET.map((letter) => head + letter + tail),
  );
  const deletions = splits.map(({ head, tail }) => head + tail.slice(1));
  const substitutions = splits.flatMap(({ head, tail }) =>
    ALPHABET.map((letter) => head + letter + tail.slice(1)),
  );
  return [...transpositions, ...insertions, ...deletions, ...substitutions];
}

/**
 * Corrects a word that is one edit away from a word of `vocabulary` or `nameWords`. English words
 * are never changed: "heat" must not become "eat".
 */
export function createSpellingCorrector(vocabulary: ReadonlySet<string>): SpellingCorrector {
  const englishWords = new Set(readFileSync(wordListPath, 'utf8').split('\n'));
  return (word, nameWords) => {
    const isKnownWord = (text: string) => vocabulary.has(text) || nameWords.includes(text);
    if (isKnownWord(word) || englishWords.has(word) || !CORRECTABLE_WORD_PATTERN.test(word)) {
      return word;
    }
    return listSingleEdits(word).find(isKnownWord) ?? word;
  };
}
