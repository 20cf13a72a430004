import { isExists } from 'date-fns';

/** Inclusive calendar dates, such as "2026-05-31". */
export interface DateRange {
  from: string;
  to: string;
}

/** Inclusive days of every year, such as "05-31". It spans New Year if `from` is after `to`. */
export type AnnualRange = DateRange;

export type Hemisphere = 'north' | 'south';

/** The two ranges differ only for a season. */
export interface DateCriterion extends Record<Hemisphere, DateRange> {
  /** True if the ranges are AnnualRanges. */
  isAnnual: boolean;
}

/** A date phrase and its position in the query text. */
export interface DateMatch extends DateCriterion {
  startIndex: number;
  endIndex: number;
}

export function getHemisphere(latitude: number | null): Hemisphere {
  return latitude !== null && latitude < 0 ? 'south' : 'north';
}

export function getYearOf(calendarDate: string): number {
  return Number(calendarDate.slice(0, 'yyyy'.length));
}

function getDateInYear(day: string, year: number): string {
  return day === '02-29' && !isExists(year, 1, 29) ? `${year}-02-28` : `${year}-${day}`;
}

/** Returns the instance of `range` that starts in `year`. */
export function getRangeInYear(range: AnnualRange, year: number): DateRange {
  const endYear = range.from > range.to ? year + 1 : year;
  return { from: getDateInYear(range.from, year), to: getDateInYear(range.to, endYear) };
}

export function getLatestStartedRange(range: AnnualRange, today: string): DateRange {
  const year = getYearOf(today);
  return getRangeInYear(range, `${year}-${range.from}` <= today ? year : year - 1);
}

export function getLatestCompletedRange(range: AnnualRange, today: string): DateRange {
  const started = getLatestStartedRange(range, today);
  return started.to < today ? started : getRangeInYear(range, getYearOf(started.from) - 1);
}
