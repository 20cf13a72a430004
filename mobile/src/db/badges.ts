import {
  type Badge,
  BADGE_CODES,
  type BadgeCode,
  type DexTotals,
  getQualifyingBadgeCodes,
} from '~/lib/badge';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { querySingleRow } from './singleRow';

/** Returns every badge, earned or locked. */
export async function listBadges(db: SqlExecutor): Promise<Badge[]> {
  const rows = await db.query<{ code: string; earned_at: string }>('SELECT * FROM badges');
  return BADGE_CODES.map((code) => ({
    code,
    earnedAt: rows.find((row) => row.code === code)?.earned_at ?? null,
  }));
}

/** Keeps the earliest `earnedAt`, so an earned badge stays earned. */
export async function saveBadge(db: SqlExecutor, { code, earnedAt }: Badge): Promise<void> {
  if (earnedAt !== null) {
    await db.execute(
      `INSERT INTO badges (code, earned_at) VALUES (?, ?)
       ON CONFLICT (code) DO UPDATE SET earned_at = min(earned_at, excluded.earned_at)`,
      [code, earnedAt],
    );
  }
}

export function getDexTotals(db: SqlExecutor): Promise<DexTotals> {
  return querySingleRow(
    db,
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       count(*) FILTER (WHERE rank = 'species') AS speciesCount,
       count(DISTINCT family_name) AS familyCount,
       coalesce((SELECT best_length FROM streak), 0) AS bestStreak
     FROM taxa
     WHERE EXISTS (SELECT 1 FROM entries WHERE taxon_id = taxa.id)`,
  );
}

/** Earns each locked badge whose criterion is met. Returns the codes of those badges. */
export async function awardBadges(db: SqlExecutor, now: Date): Promise<BadgeCode[]> {
  const qualifyingCodes = getQualifyingBadgeCodes(await getDexTotals(db));
  const newCodes = (await listBadges(db))
    .filter((badge) => badge.earnedAt === null && qualifyingCodes.includes(badge.code))
    .map((badge) => badge.code);
  for (const code of newCodes) {
    await saveBadge(db, { code, earnedAt: now.toISOString() });
  }
  return newCodes;
}
