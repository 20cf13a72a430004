import { z } from 'zod';

export const BADGE_CODES = ['firstFind', 'tenSpecies', 'weekStreak', 'familyCollector'] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const badgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  /** Null while the badge is locked. */
  earnedAt: z.iso.datetime().nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

export interface DexTotals {
  entryCount: number;
  speciesCount: number;
  familyCount: number;
  bestStreak: number;
}

const CRITERIA: Record<BadgeCode, { total: keyof DexTotals; target: number }> = {
  firstFind: { total: 'entryCount', target: 1 },
  tenSpecies: { total: 'speciesCount', target: 10 },
  weekStreak: { total: 'bestStreak', target: 7 },
  familyCollector: { total: 'familyCount', target: 5 },
};

export function getQualifyingBadgeCodes(totals: DexTotals): BadgeCode[] {
  return BADGE_CODES.filter((code) => totals[CRITERIA[code].total] >= CRITERIA[code].target);
}

export interface BadgeProgress extends Badge {
  count: number;
  target: number;
}

/** A lapsed streak cannot be extended, so "Week streak" shows `currentStreak` and not the best. */
export function getBadgeProgress(
  badge: Badge,
  totals: DexTotals,
  currentStreak: number,
): BadgeProgress {
  const { total, target } = CRITERIA[badge.code];
  const count = total === 'bestStreak' ? currentStreak : totals[total];
  return { ...badge, target, count: badge.earnedAt === null ? Math.min(count, target) : target };
}
