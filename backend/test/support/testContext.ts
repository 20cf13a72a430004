import { inject } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { createPool } from '../../src/db/pool';
import { createLogger } from '../../src/logger';
import type { ServiceContext } from '../../src/services/context';
import { parseSettings } from '../../src/settings';

export interface TestContext extends ServiceContext {
  close(): Promise<void>;
}

/** Creates a temporary database that holds the starter catalogue. `close` drops it. */
export async function createTestContext(
  environment: Record<string, string> = {},
): Promise<TestContext> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const settings = parseSettings({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(database.url, logger);
  return {
    settings,
    logger,
    pool,
    close: async () => {
      await pool.end();
      await database.drop();
    },
  };
}
