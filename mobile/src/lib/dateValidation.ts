import { addDays } from 'date-fns';
import { z } from 'zod';

import { toCalendarDate } from './wallClock';

const EARLIEST_DATE = '1900-01-01';

export type DateError = 'dateInvalid' | 'dateInFuture';

/** Tomorrow is allowed, because it has already begun in time zones further east. */
export function findDateError(calendarDate: string, now: Date): DateError | undefined {
  if (!z.iso.date().safeParse(calendarDate).success || calendarDate < EARLIEST_DATE) {
    return 'dateInvalid';
  }
  return calendarDate > toCalendarDate(addDays(now, 1)) ? 'dateInFuture' : undefined;
}
