import { format, parseISO } from 'date-fns';

// A wall-clock time is an ISO 8601 date-time without an offset, such as "2026-05-31T23:30:00". It
// has the same calendar date in every time zone, and sorts chronologically as a string.

export function toWallClockTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns the local calendar date of `date`, such as "2026-05-31". */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a wall-clock time or a calendar date as "31 May 2026". */
export function formatCalendarDate(value: string): string {
  return format(parseISO(value.slice(0, 'yyyy-MM-dd'.length)), 'd MMM yyyy');
}
