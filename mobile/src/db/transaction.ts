import type { SqlExecutor } from '~/platform/sqliteTypes';

export async function runTransaction<Result>(
  db: SqlExecutor,
  work: (db: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await db.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(db);
    await db.execute('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await db.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
