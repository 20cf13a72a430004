import { addMinutes } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** A larger change of the UTC offset is travel, not daylight saving. */
const MAX_DAYLIGHT_SAVING_MINUTES = 60;

export const streakSchema = z.object({
  /** The length of the run of days that ends on `lastDay`, even if that run has lapsed. */
  current: z.int().positive(),
  best: z.int().positive(),
  /** The latest local day on which an Entry was saved. */
  lastDay: z.iso.date(),
  /** The device's UTC offset at the latest save; positive east of Greenwich. */
  utcOffsetMinutes: z.int(),
});
export type Streak = z.infer<typeof streakSchema>;

export interface LocalTime {
  instant: Date;
  utcOffsetMinutes: number;
}

export function toLocalTime(instant: Date): LocalTime {
  // Subtraction, unlike negation, does not yield -0.
  return { instant, utcOffsetMinutes: 0 - instant.getTimezoneOffset() };
}

function getLocalDay({ instant, utcOffsetMinutes }: LocalTime): string {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

function countDaysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / millisecondsInDay;
}

/**
 * Eastward travel shortens a local day, and crossing the date line can skip one. A traveller's
 * streak therefore lapses only when a day has also been missed in the previous time zone.
 */
function hasLapsed(streak: Streak, now: LocalTime): boolean {
  const hasTravelled = now.utcOffsetMinutes - streak.utcOffsetMinutes > MAX_DAYLIGHT_SAVING_MINUTES;
  const { utcOffsetMinutes } = hasTravelled ? streak : now;
  return countDaysBetween(streak.lastDay, getLocalDay({ ...now, utcOffsetMinutes })) > 1;
}

/** Returns the streak after an Entry is saved at `now`. `streak` is null before the first Entry. */
export function advanceStreak(streak: Streak | null, now: LocalTime): Streak {
  const today = getLocalDay(now);
  if (streak !== null && today <= streak.lastDay) {
    return { ...streak, utcOffsetMinutes: now.utcOffsetMinutes };
  }
  const current = streak === null || hasLapsed(streak, now) ? 1 : streak.current + 1;
  return {
    current,
    best: Math.max(current, streak?.best ?? 0),
    lastDay: today,
    utcOffsetMinutes: now.utcOffsetMinutes,
  };
}

/** Returns the number that the user sees, which is 0 for a lapsed streak. */
export function getDisplayedStreak(streak: Streak | null, now: LocalTime): number {
  return streak === null || hasLapsed(streak, now) ? 0 : streak.current;
}

/** Combines the device's streak with a restored one. Runs that overlap or adjoin are joined. */
export function mergeStreaks(stored: Streak | null, restored: Streak): Streak {
  if (stored === null) {
    return restored;
  }
  const [earlier, later] =
    restored.lastDay > stored.lastDay ? [stored, restored] : [restored, stored];
  const dayCount = countDaysBetween(earlier.lastDay, later.lastDay);
  const current =
    dayCount <= later.current ? Math.max(later.current, earlier.current + dayCount) : later.current;
  return { ...later, current, best: Math.max(current, stored.best, restored.best) };
}
