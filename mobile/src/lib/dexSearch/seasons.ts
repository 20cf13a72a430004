import type { AnnualRange, DateMatch, Hemisphere } from './dateRange';

const MARCH_TO_MAY = { from: '03-01', to: '05-31' };
const JUNE_TO_AUGUST = { from: '06-01', to: '08-31' };
const SEPTEMBER_TO_NOVEMBER = { from: '09-01', to: '11-30' };
const DECEMBER_TO_FEBRUARY = { from: '12-01', to: '02-29' };

const SEASONS: ({ pattern: RegExp } & Record<Hemisphere, AnnualRange>)[] = [
  { pattern: /\bspring\b/g, north: MARCH_TO_MAY, south: SEPTEMBER_TO_NOVEMBER },
  { pattern: /\bsummer\b/g, north: JUNE_TO_AUGUST, south: DECEMBER_TO_FEBRUARY },
  { pattern: /\b(autumn|fall)\b/g, north: SEPTEMBER_TO_NOVEMBER, south: MARCH_TO_MAY },
  { pattern: /\bwinter\b/g, north: DECEMBER_TO_FEBRUARY, south: JUNE_TO_AUGUST },
];

/** Finds the names of seasons in lower-case `text`. */
export function findSeasonMatches(text: string): DateMatch[] {
  return SEASONS.flatMap(({ pattern, north, south }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      isAnnual: true,
      north,
      south,
    })),
  );
}
