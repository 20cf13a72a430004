import { GB as britishParser, type ParsedResult } from 'chrono-node/en';
import {
  endOfISOWeek,
  endOfMonth,
  endOfYear,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
  startOfYear,
  subDays,
  subWeeks,
} from 'date-fns';

import { toCalendarDate } from '../wallClock';
import type { DateMatch, DateRange } from './dateRange';

type Components = ParsedResult['start'];
type Period = [start: Date, end: Date];

/** "Past week" and "last 3 months" end today, whereas "last week" is a calendar week. */
const ROLLING_PERIOD_PATTERN = /^(past\s|last\s+\S.*(day|week|month|year)s$)/;

/** A year ("2025"), an ISO month ("2026-04") or a range of years ("2025/26", "2019-2021"). */
const YEAR_PATTERN = /\b((?:19|20)\d\d)(?:-(0[1-9]|1[0-2])|[/–-](?:20)?(\d\d))?\b/g;

function getPeriodAtPrecision(components: Components): Period {
  const date = components.date();
  if (components.isCertain('day') || components.isCertain('weekday')) {
    return [date, date];
  }
  return components.isCertain('month')
    ? [startOfMonth(date), endOfMonth(date)]
    : [startOfYear(date), endOfYear(date)];
}

/** chrono picks the nearest weekday, but a sighting is in the past. */
function getWeekdayPeriod({ text, start }: ParsedResult, now: Date): Period {
  const isWeekend = text.includes('weekend');
  const lastDay = isWeekend ? endOfISOWeek(start.date()) : start.date();
  const firstDay = isWeekend ? subDays(lastDay, 1) : lastDay;
  const weekCount = startOfDay(firstDay) > now ? 1 : 0;
  return [subWeeks(firstDay, weekCount), subWeeks(lastDay, weekCount)];
}

/** Widens chrono's instant to the period that the phrase names. */
function findPeriod(result: ParsedResult, now: Date): Period | undefined {
  const { text, start, end } = result;
  if (start.isCertain('weekday') && !start.isCertain('day')) {
    // An abbreviation is more likely part of a name, as in "sun bear".
    return /day|weekend/.test(text) ? getWeekdayPeriod(result, now) : undefined;
  }
  if (ROLLING_PERIOD_PATTERN.test(text)) {
    return [start.date(), now];
  }
  if (/\bweeks?\b/.test(text) && !end) {
    // For "this week", chrono returns the Sunday before the ISO week.
    const day = text.startsWith('this') ? now : start.date();
    return [startOfISOWeek(day), endOfISOWeek(day)];
  }
  if (start.isCertain('month') || start.isCertain('year')) {
    return [getPeriodAtPrecision(start)[0], getPeriodAtPrecision(end ?? start)[1]];
  }
  // A time of day is a date in "this morning", but not in "night heron".
  return text.startsWith('this ') ? [now, now] : undefined;
}

/** Calendar dates are compared as strings. */
function hasFourDigitYear(date: Date): boolean {
  return date.getFullYear() >= 1000 && date.getFullYear() < 9999;
}

function toDateRange([start, end]: Period): DateRange {
  return { from: toCalendarDate(start), to: toCalendarDate(end) };
}

function toAnnualRange({ from, to }: DateRange, isDayCertain: boolean): DateRange {
  const endDay = to.slice('yyyy-'.length);
  return {
    from: from.slice('yyyy-'.length),
    to: endDay === '02-28' && !isDayCertain ? '02-29' : endDay,
  };
}

function createMatch(index: number, text: string, range: DateRange, isAnnual: boolean): DateMatch {
  return { startIndex: index, endIndex: index + text.length, isAnnual, north: range, south: range };
}

function findChronoMatches(text: string, now: Date): DateMatch[] {
  // chrono joins a range with "to" only. The extra space preserves the indexes.
  const rangeText = text.replace(/(\bbetween\b.+?)\band\b/, '$1to ');
  return britishParser.parse(rangeText, now).flatMap((result) => {
    const period = findPeriod(result, now);
    if (!period?.every(hasFourDigitYear)) {
      return [];
    }
    const { start, end } = result;
    const isAnnual =
      start.isCertain('month') && !start.isCertain('year') && !end?.isCertain('year');
    const dates = toDateRange(period);
    const range = isAnnual ? toAnnualRange(dates, start.isCertain('day')) : dates;
    return createMatch(result.index, result.text, range, isAnnual);
  });
}

function findYearMatches(text: string): DateMatch[] {
  return Array.from(text.matchAll(YEAR_PATTERN), (match) => {
    const [phrase, year, month, shortEndYear] = match;
    const start = new Date(Number(year), Number(month ?? 1) - 1);
    const endYear = shortEndYear === undefined ? Number(year) : 2000 + Number(shortEndYear);
    const end = month === undefined ? new Date(endYear, 11, 31) : endOfMonth(start);
    return createMatch(match.index, phrase, toDateRange([start, end]), false);
  });
}

/** chrono reads "may" among other words as a verb. */
function findMayMatches(text: string): DateMatch[] {
  return Array.from(text.matchAll(/\bmay\b/g), (match) =>
    createMatch(match.index, match[0], { from: '05-01', to: '05-31' }, true),
  );
}

/** Finds the date phrases in lower-case `text`, except for seasons. */
export function findCalendarMatches(text: string, now: Date): DateMatch[] {
  const chronoMatches = findChronoMatches(text, now);
  const otherMatches = [...findYearMatches(text), ...findMayMatches(text)].filter((match) =>
    chronoMatches.every(
      ({ startIndex, endIndex }) => match.endIndex <= startIndex || match.startIndex >= endIndex,
    ),
  );
  return [...chronoMatches, ...otherMatches];
}
