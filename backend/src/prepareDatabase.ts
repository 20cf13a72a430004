import type pg from 'pg';
import type { Logger } from 'pino';

import { migrateDatabase } from './db/migrate';
import { loadStarterCatalogue } from './importers/starter/loadStarterCatalogue';

/** Migrates and loads the starter catalogue. Safe to call from several processes at once. */
export async function prepareDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  await migrateDatabase(pool, logger);
  await loadStarterCatalogue(pool);
}
