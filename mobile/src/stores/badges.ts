import { create } from 'zustand';

import { getDexTotals, listBadges } from '~/db/badges';
import { readDatabase } from '~/db/database';
import { findStreak } from '~/db/streak';
import { type BadgeCode, type BadgeProgress, getBadgeProgress } from '~/lib/badge';
import { getDisplayedStreak, toLocalTime } from '~/lib/streak';

export interface Achievements {
  badges: BadgeProgress[];
  currentStreak: number;
  bestStreak: number;
}

/** The newly earned badges that the Dex announces until they are dismissed. */
export const useNewBadgeStore = create<{ codes: BadgeCode[] }>(() => ({ codes: [] }));

export function announceBadges(codes: BadgeCode[]): void {
  useNewBadgeStore.setState({ codes });
}

export function dismissNewBadges(): void {
  useNewBadgeStore.setState({ codes: [] });
}

export function loadAchievements(): Promise<Achievements> {
  return readDatabase(async (db) => {
    const totals = await getDexTotals(db);
    const currentStreak = getDisplayedStreak(await findStreak(db), toLocalTime(new Date()));
    const badges = await listBadges(db);
    return {
      badges: badges.map((badge) => getBadgeProgress(badge, totals, currentStreak)),
      currentStreak,
      bestStreak: totals.bestStreak,
    };
  });
}
