import { format, parseISO } from 'date-fns';

import { formatCalendarDate } from '../wallClock';
import { type AnnualRange, type DateRange, getYearOf } from './dateRange';

const LEAP_YEAR = 2000;

function formatDayAndMonth(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM');
}

/** Formats `range` as "1 Mar – 31 May 2026". */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) {
    return formatCalendarDate(from);
  }
  const formatStart = getYearOf(from) === getYearOf(to) ? formatDayAndMonth : formatCalendarDate;
  return `${formatStart(from)} – ${formatCalendarDate(to)}`;
}

/** Formats `range` as "1 Mar – 31 May". */
export function formatAnnualRange({ from, to }: AnnualRange): string {
  const days = from === to ? [from] : [from, to];
  return days.map((day) => formatDayAndMonth(`${LEAP_YEAR}-${day}`)).join(' – ');
}
