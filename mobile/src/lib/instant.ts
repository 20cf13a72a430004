import { format } from 'date-fns';

import { formatCalendarDate, toCalendarDate } from './wallClock';

// An instant is an ISO 8601 date-time in UTC. It is shown in the device's time zone.

/** Formats `instant` as "31 May 2026". */
export function formatInstantDate(instant: string): string {
  return formatCalendarDate(toCalendarDate(new Date(instant)));
}

/** Formats `instant` as "31 May, 23:30". */
export function formatInstantDateTime(instant: string): string {
  return format(instant, 'd MMM, HH:mm');
}
