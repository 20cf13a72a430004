import { normalizeSearchText } from '@spoorbook/contract';

import { findDatePhrase, type TextSpan } from './datePhrase';
import type { DateCriterion } from './dateRange';

/** Words that join the parts of a query, as in "heron at Richmond in April". */
const STOP_WORDS = ['at', 'between', 'during', 'from', 'in', 'near', 'of', 'on', 'the'];

export interface SearchQuery {
  /** Normalized. Each must occur in an Entry's names, place or note. */
  words: string[];
  dates?: DateCriterion;
  /** A date phrase that is also a plain word, such as "spring". Either reading matches. */
  ambiguousWord?: string;
}

/** Overwrites `spans` with `filler`, which preserves the indexes of the remaining text. */
function maskSpans(text: string, spans: TextSpan[], filler: string): string {
  return spans.reduce(
    (maskedText, { startIndex, endIndex }) =>
      maskedText.slice(0, startIndex).padEnd(endIndex, filler) + maskedText.slice(endIndex),
    text,
  );
}

/** Finds the pairs of adjacent words that occur in a name. The second word can be incomplete. */
function findNameSpans(text: string, knownNames: string[]): TextSpan[] {
  const searchableNames = ` ${knownNames.join('\n ')}`;
  return Array.from(text.matchAll(/([^\s\d-]+)(?=([\s-]+)([^\s\d,-]+))/g)).flatMap((match) => {
    const [, firstWord = '', separator = '', secondWord = ''] = match;
    const pair = firstWord + separator + secondWord;
    const isName =
      !STOP_WORDS.includes(firstWord) && searchableNames.includes(` ${normalizeSearchText(pair)}`);
    return isName ? { startIndex: match.index, endIndex: match.index + pair.length } : [];
  });
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .map((word) => word.replace(/[,;.?!]+$/, ''))
    .filter((word) => word !== '');
}

function removeStopWords(words: string[]): string[] {
  return words.filter((word) => !STOP_WORDS.includes(word));
}

/**
 * Splits `rawText` into words and a date phrase. `knownNames` holds the normalized names of the
 * Dex's taxa and places, so that "winter wren" and "Cape May" are not read as dates.
 */
export function parseSearchQuery(rawText: string, now: Date, knownNames: string[]): SearchQuery {
  if (rawText === '') {
    // chrono's first call compiles its patterns, which would delay the Dex's first rows.
    return { words: [] };
  }
  const text = rawText.toLowerCase();
  const phrase = findDatePhrase(maskSpans(text, findNameSpans(text, knownNames), '_'), now);
  if (phrase === undefined) {
    const allWords = splitWords(text);
    const words = removeStopWords(allWords);
    return { words: words.length > 0 ? words : allWords };
  }
  const phraseText = phrase.spans
    .map((span) => text.slice(span.startIndex, span.endIndex))
    .join(' ');
  const isSingleWord = (phrase.criterion.isAnnual ? /^[a-z]+$/ : /^\d+$/).test(phraseText);
  const isAmbiguous = isSingleWord && !` ${text}`.includes(` in ${phraseText}`);
  return {
    words: removeStopWords(splitWords(maskSpans(text, phrase.spans, ' '))),
    dates: phrase.criterion,
    ambiguousWord: isAmbiguous ? phraseText : undefined,
  };
}

/** Parses sample phrases, so that the user's first search does not wait for chrono to compile. */
export function warmUpSearchParser(now: Date): void {
  for (const text of ['15 april 2026', '3 months ago', 'last spring']) {
    parseSearchQuery(text, now, []);
  }
}
