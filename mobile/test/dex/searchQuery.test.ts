import { addYears, differenceInCalendarMonths, format, parseISO } from 'date-fns';
import fc from 'fast-check';

import type { Hemisphere } from '~/lib/dexSearch/dateRange';
import { formatAnnualRange, formatDateRange } from '~/lib/dexSearch/formatDateRange';
import { parseSearchQuery } from '~/lib/dexSearch/searchQuery';
import { toCalendarDate } from '~/lib/wallClock';

const FRIDAY_8_JANUARY_2027 = new Date(2027, 0, 8, 10);

function readDates(text: string, now = FRIDAY_8_JANUARY_2027, hemisphere: Hemisphere = 'north') {
  const { dates } = parseSearchQuery(text, now, []);
  return dates && (dates.isAnnual ? formatAnnualRange : formatDateRange)(dates[hemisphere]);
}

function readWords(text: string, knownNames: string[] = []) {
  return parseSearchQuery(text, FRIDAY_8_JANUARY_2027, knownNames).words;
}

test.each([
  ['last spring', '1 Mar – 31 May 2026'],
  ['Last  SPRING', '1 Mar – 31 May 2026'],
  ['this summer', '1 Jun – 31 Aug 2026'],
  ['this winter', '1 Dec 2026 – 28 Feb 2027'],
  ['last winter', '1 Dec 2025 – 28 Feb 2026'],
  ['fall 2025', '1 Sep – 30 Nov 2025'],
  ['in the autumn of 2025', '1 Sep – 30 Nov 2025'],
  ['winter 2023', '1 Dec 2023 – 29 Feb 2024'],
  ['winter 2025/26', '1 Dec 2025 – 28 Feb 2026'],
  ['spring last year', '1 Mar – 31 May 2026'],
  ['spring', '1 Mar – 31 May'],
  ['today', '8 Jan 2027'],
  ['this morning', '8 Jan 2027'],
  ['yesterday', '7 Jan 2027'],
  ['on monday', '4 Jan 2027'],
  ['last weekend', '2 Jan – 3 Jan 2027'],
  ['this week', '4 Jan – 10 Jan 2027'],
  ['last week', '28 Dec 2026 – 3 Jan 2027'],
  ['past week', '1 Jan – 8 Jan 2027'],
  ['last month', '1 Dec – 31 Dec 2026'],
  ['3 months ago', '1 Oct – 31 Oct 2026'],
  ['in the last 3 months', '8 Oct 2026 – 8 Jan 2027'],
  ['last year', '1 Jan – 31 Dec 2026'],
  ['2019', '1 Jan – 31 Dec 2019'],
  ['2019-2021', '1 Jan 2019 – 31 Dec 2021'],
  ['april', '1 Apr – 30 Apr'],
  ['may', '1 May – 31 May'],
  ['february', '1 Feb – 29 Feb'],
  ['last april', '1 Apr – 30 Apr 2026'],
  ['last may', '1 May – 31 May 2026'],
  ['april last year', '1 Apr – 30 Apr 2026'],
  ['may 2026', '1 May – 31 May 2026'],
  ['2026-04', '1 Apr – 30 Apr 2026'],
  ['15 April', '15 Apr'],
  ['15 April 2026', '15 Apr 2026'],
  ['April 15th, 2026', '15 Apr 2026'],
  ['2026-04-15', '15 Apr 2026'],
  ['05/04/2026', '5 Apr 2026'],
  ['1 Mar – 31 May 2026', '1 Mar – 31 May 2026'],
  ['march to june 2025', '1 Mar – 30 Jun 2025'],
  ['between march and june', '1 Mar – 30 Jun'],
  ['since october', '1 Oct 2026 – 8 Jan 2027'],
  ['since last week', '28 Dec 2026 – 8 Jan 2027'],
])('reads "%s" among other words as %s', (phrase, expectedDates) => {
  const text = `heron ${phrase} richmond`;
  expect({ dates: readDates(text), words: readWords(text) }).toEqual({
    dates: expectedDates,
    words: ['heron', 'richmond'],
  });
});

test.each(['night heron', 'sun bear', 'mayfly', 'waterfall', '3 foxes', 'evening grosbeak'])(
  'finds no date in "%s"',
  (text) => expect(readDates(text)).toBeUndefined(),
);

test('swaps the seasons in the southern hemisphere', () => {
  expect(readDates('last spring', FRIDAY_8_JANUARY_2027, 'south')).toBe('1 Sep – 30 Nov 2026');
});

test('completes a season at the end of its last day', () => {
  expect(readDates('last spring', new Date(2027, 4, 31, 23, 59))).toBe('1 Mar – 31 May 2026');
  expect(readDates('last spring', new Date(2027, 5, 1))).toBe('1 Mar – 31 May 2027');
});

test('keeps a season that is part of a known name as a word', () => {
  expect(readWords('winter wren last winter', ['winter wren'])).toEqual(['winter', 'wren']);
});

test('ignores commas and joining words', () => {
  expect(readWords('heron, at Richmond, in April?')).toEqual(['heron', 'richmond']);
});

describe('on any day', () => {
  const days = fc.date({
    min: new Date(2000, 0, 1),
    max: new Date(2090, 0, 1),
    noInvalidDate: true,
  });
  const seasons = fc.constantFrom('spring', 'summer', 'autumn', 'fall', 'winter');
  const hemispheres = fc.constantFrom<Hemisphere>('north', 'south');

  test('the last season is three months that ended within the past year', () => {
    fc.assert(
      fc.property(days, seasons, hemispheres, (now, season, hemisphere) => {
        const { from = '', to = '' } =
          parseSearchQuery(`last ${season}`, now, []).dates?.[hemisphere] ?? {};
        expect(differenceInCalendarMonths(parseISO(to), parseISO(from))).toBe(2);
        expect(to < toCalendarDate(now)).toBe(true);
        expect(differenceInCalendarMonths(addYears(parseISO(to), 1), now)).toBeGreaterThanOrEqual(
          0,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('a written date reads as that date', () => {
    const dateFormats = fc.constantFrom('d MMMM yyyy', 'MMM do, yyyy', 'yyyy-MM-dd', 'dd/MM/yyyy');
    fc.assert(
      fc.property(days, days, dateFormats, (now, date, dateFormat) => {
        expect(readDates(`fox ${format(date, dateFormat)}`, now)).toBe(format(date, 'd MMM yyyy'));
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('"N months ago" is that calendar month, also from the end of a longer month', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: 1, max: 30 }), (day, monthCount) => {
        const now = new Date(day.getFullYear(), day.getMonth() + 1, 0, 12);
        const from = parseSearchQuery(`${monthCount} months ago`, now, []).dates?.north.from ?? '';
        expect(differenceInCalendarMonths(now, parseISO(from))).toBe(monthCount);
      }),
      { seed: 3 },
    );
  });

  test('any text can be parsed and described', () => {
    const words = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.nat().map(String),
      fc.nat(3000).map(String),
      fc.constantFrom(
        'last',
        'since',
        'years ago',
        'winter',
        '29 february',
        'to',
        'may',
        'bc',
        '-',
      ),
    );
    fc.assert(
      fc.property(days, fc.array(words), (now, parts) => {
        expect(() => readDates(parts.join(' '), now)).not.toThrow();
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});
