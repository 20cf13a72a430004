import fc from 'fast-check';

import {
  advanceStreak,
  getDisplayedStreak,
  type LocalTime,
  mergeStreaks,
  type Streak,
} from '~/lib/streak';

const HOUR_MS = 3_600_000;
const START_MS = Date.parse('2026-01-01T00:00:00Z');

/** Parses an ISO 8601 time whose UTC offset is in whole hours. */
function parseLocalTime(text: string): LocalTime {
  return { instant: new Date(text), utcOffsetMinutes: 60 * Number(text.slice(-6, -3)) };
}

function getTimeOnDay(dayIndex: number): LocalTime {
  return { instant: new Date(START_MS + dayIndex * 24 * HOUR_MS), utcOffsetMinutes: 0 };
}

function buildStreak([firstTime, ...otherTimes]: LocalTime[]): Streak {
  return otherTimes.reduce(advanceStreak, advanceStreak(null, firstTime));
}

describe('advanceStreak', () => {
  test.each([
    ['counts one day once', '2026-05-01T00:00+01:00', '2026-05-01T23:59+01:00', 1],
    ['counts the next day from midnight', '2026-05-01T23:59+01:00', '2026-05-02T00:00+01:00', 2],
    ['restarts after a missed day', '2026-05-01T23:59+01:00', '2026-05-03T00:00+01:00', 1],
    ['counts a 25-hour day once', '2026-10-25T00:10+01:00', '2026-10-25T23:50+00:00', 1],
    ['continues across a 25-hour day', '2026-10-24T00:10+01:00', '2026-10-25T23:50+00:00', 2],
    ['restarts after a missed 23-hour day', '2026-03-28T23:50+00:00', '2026-03-30T00:10+01:00', 1],
    [
      'continues when the date line skips a day',
      '2026-01-05T01:00-08:00',
      '2026-01-07T08:00+11:00',
      2,
    ],
    [
      'ignores a day that the date line repeats',
      '2026-01-07T01:00+11:00',
      '2026-01-06T20:00-08:00',
      1,
    ],
    [
      'restarts when a traveller misses a day',
      '2026-01-05T12:00+00:00',
      '2026-01-07T12:00+09:00',
      1,
    ],
  ])('%s', (_name, firstTime, secondTime, expectedLength) => {
    expect(buildStreak([firstTime, secondTime].map(parseLocalTime)).current).toBe(expectedLength);
  });

  test('equals the runs of consecutive days in one time zone', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(30), { minLength: 1, size: 'medium' }), (dayIndexes) => {
        dayIndexes.sort((left, right) => left - right);
        const getRunLength = (day: number): number =>
          dayIndexes.includes(day) ? 1 + getRunLength(day - 1) : 0;
        const runLengths = dayIndexes.map(getRunLength);

        expect(buildStreak(dayIndexes.map(getTimeOnDay))).toMatchObject({
          current: runLengths.at(-1),
          best: Math.max(...runLengths),
        });
      }),
      { seed: 1 },
    );
  });
});

describe('a traveller who saves at least every 23 hours', () => {
  const journeys = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 23 }), fc.integer({ min: -11, max: 13 })), {
      minLength: 1,
    })
    .map((legs) => {
      let elapsedHours = 0;
      return legs.map(([durationHours, offsetHours]) => {
        elapsedHours += durationHours;
        return {
          instant: new Date(START_MS + elapsedHours * HOUR_MS),
          utcOffsetMinutes: 60 * offsetHours,
        };
      });
    });

  test('never loses the streak', () => {
    fc.assert(
      fc.property(journeys, (times) => {
        const lengths = times.map((_time, index) => buildStreak(times.slice(0, index + 1)).current);
        expect(lengths).toEqual([...lengths].sort((left, right) => left - right));
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('never has a local date counted twice', () => {
    fc.assert(
      fc.property(journeys, (times) => {
        const localDates = new Set(times.map((time) => advanceStreak(null, time).lastDay));
        expect(buildStreak(times).current).toBeLessThanOrEqual(localDates.size);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

describe('getDisplayedStreak', () => {
  const streak = buildStreak([0, 1, 2].map(getTimeOnDay));

  test('keeps the length on the day after the last entry', () => {
    expect(getDisplayedStreak(streak, getTimeOnDay(3))).toBe(3);
  });

  test('is 0 once the streak has lapsed', () => {
    expect(getDisplayedStreak(streak, getTimeOnDay(4))).toBe(0);
  });
});

describe('mergeStreaks', () => {
  const restored = buildStreak([0, 1, 2].map(getTimeOnDay));

  test('joins adjoining runs', () => {
    expect(mergeStreaks(buildStreak([getTimeOnDay(3)]), restored).current).toBe(4);
  });

  test('keeps separate runs apart', () => {
    expect(mergeStreaks(buildStreak([getTimeOnDay(4)]), restored)).toMatchObject({
      current: 1,
      best: 3,
    });
  });

  test('is idempotent', () => {
    const merged = mergeStreaks(buildStreak([2, 3].map(getTimeOnDay)), restored);
    expect(mergeStreaks(merged, restored)).toEqual(merged);
  });
});
