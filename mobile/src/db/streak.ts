import type { Streak } from '~/lib/streak';
import type { SqlExecutor } from '~/platform/sqliteTypes';

/** Returns null before the first Entry is saved. */
export async function findStreak(db: SqlExecutor): Promise<Streak | null> {
  const [streak] = await db.query<Streak>(
    `SELECT current_length AS "current", best_length AS best, last_day AS lastDay,
       utc_offset_minutes AS utcOffsetMinutes
     FROM streak`,
  );
  return streak ?? null;
}

export async function saveStreak(db: SqlExecutor, streak: Streak): Promise<void> {
  await db.execute(
    `INSERT OR REPLACE INTO streak (id, current_length, best_length, last_day, utc_offset_minutes)
     VALUES (1, ?, ?, ?, ?)`,
    [streak.current, streak.best, streak.lastDay, streak.utcOffsetMinutes],
  );
}
