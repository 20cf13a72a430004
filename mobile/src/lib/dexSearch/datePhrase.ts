import { toCalendarDate } from '../wallClock';
import { findCalendarMatches } from './calendarPhrases';
import {
  type DateCriterion,
  type DateMatch,
  type DateRange,
  getLatestCompletedRange,
  getLatestStartedRange,
  getRangeInYear,
  getYearOf,
} from './dateRange';
import { findSeasonMatches } from './seasons';

/** The words that can precede a date, as in "since last spring". */
const MODIFIER_PATTERN = /(?:\b(since)\s+)?(?:\b(last|this past|past|this)\s+)?$/;

export type TextSpan = Pick<DateMatch, 'startIndex' | 'endIndex'>;

interface DatePhrase {
  criterion: DateCriterion;
  /** The parts of the text that the phrase consists of. */
  spans: TextSpan[];
}

function toDatedCriterion(
  { north, south }: DateCriterion,
  getDates: (range: DateRange) => DateRange,
): DateCriterion {
  return { isAnnual: false, north: getDates(north), south: getDates(south) };
}

/** Two adjacent years also count, as in "winter 2025/26". */
function isWholeYear({ north: { from, to } }: DateMatch): boolean {
  return from.endsWith('01-01') && to.endsWith('12-31') && getYearOf(to) - getYearOf(from) <= 1;
}

function applyModifiers(text: string, match: DateMatch, today: string): DatePhrase {
  const { startIndex, endIndex, ...matchedCriterion } = match;
  const [prefix = '', since, relative] = MODIFIER_PATTERN.exec(text.slice(0, startIndex)) ?? [];
  let criterion = matchedCriterion;
  if (criterion.isAnnual && prefix !== '') {
    const isCompleted = relative !== undefined && relative !== 'this';
    const getLatestRange = isCompleted ? getLatestCompletedRange : getLatestStartedRange;
    criterion = toDatedCriterion(criterion, (range) => getLatestRange(range, today));
  }
  if (since !== undefined) {
    criterion = toDatedCriterion(criterion, ({ from }) => ({ from, to: today }));
  }
  return { criterion, spans: [{ startIndex: startIndex - prefix.length, endIndex }] };
}

/** Finds the date phrase in lower-case `text`. Of several, it takes one that fixes the year. */
export function findDatePhrase(text: string, now: Date): DatePhrase | undefined {
  const matches = [...findCalendarMatches(text, now), ...findSeasonMatches(text)];
  const annualMatch = matches.find((match) => match.isAnnual);
  const yearMatch = matches.find(isWholeYear);
  if (annualMatch && yearMatch) {
    const year = getYearOf(yearMatch.north.from);
    return {
      criterion: toDatedCriterion(annualMatch, (range) => getRangeInYear(range, year)),
      spans: [annualMatch, yearMatch],
    };
  }
  const phrases = matches.map((match) => applyModifiers(text, match, toCalendarDate(now)));
  return phrases.find((phrase) => !phrase.criterion.isAnnual) ?? phrases[0];
}
