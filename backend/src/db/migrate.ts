import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import type { Logger } from 'pino';

import { explainConnectionError } from './connectionErrors';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw explainConnectionError(error);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
