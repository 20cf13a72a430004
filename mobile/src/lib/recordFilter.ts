import type { RecordsQuery, RecordsResponse } from '@spoorbook/contract';

import { type NumberRange, parseNumberInRange } from './numberInput';

/** The filter controls of a records map. A year is undefined until the user has changed it. */
export interface RecordFilter {
  fromYearText?: string;
  toYearText?: string;
  months: number[];
}

export function toYearLimits({ from, to }: NonNullable<RecordsResponse['yearRange']>): NumberRange {
  return { min: from, max: to, isInteger: true };
}

function parseYears({ fromYearText = '', toYearText = '' }: RecordFilter, limits: NumberRange) {
  return {
    fromYear: parseNumberInRange(fromYearText, limits) ?? limits.min,
    toYear: parseNumberInRange(toYearText, limits) ?? limits.max,
  };
}

/** Sets one end of the year range. If that passes the other end, the other end moves with it. */
export function setFilterYear(
  filter: RecordFilter,
  field: 'fromYearText' | 'toYearText',
  text: string,
  limits: NumberRange,
): RecordFilter {
  const newFilter = { ...filter, [field]: text };
  const { fromYear, toYear } = parseYears(newFilter, limits);
  return fromYear <= toYear ? newFilter : { ...filter, fromYearText: text, toYearText: text };
}

/** Returns undefined when `filter` excludes nothing. Any query also excludes undated records. */
export function toRecordsQuery(
  filter: RecordFilter,
  yearRange: RecordsResponse['yearRange'],
): RecordsQuery | undefined {
  const monthQuery = filter.months.length > 0 ? { months: filter.months } : undefined;
  if (yearRange === null) {
    return monthQuery;
  }
  const { fromYear, toYear } = parseYears(filter, toYearLimits(yearRange));
  const isFullRange = fromYear === yearRange.from && toYear === yearRange.to;
  return isFullRange ? monthQuery : { ...monthQuery, year_from: fromYear, year_to: toYear };
}
