import type { SqlExecutor } from '~/platform/sqliteTypes';

import { runTransaction } from './transaction';

/** Applies each pending migration, a list of statements, in a transaction of its own. */
export async function applyMigrations(
  db: SqlExecutor,
  migrations: readonly string[][],
): Promise<void> {
  const [row] = await db.query<{ user_version: number }>(
    'SELECT user_version FROM pragma_user_version',
  );
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `Database schema version ${version} is newer than supported version ${migrations.length}`,
    );
  }
  for (const statements of migrations.slice(version)) {
    version += 1;
    await runTransaction(db, async () => {
      for (const statement of statements) {
        await db.execute(statement);
      }
      await db.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
