import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../../../dev/databases';
import { hasRealData } from '../../../dev/environment';
import { createPool } from '../../src/db/pool';
import { createLogger } from '../../src/logger';
import { prepareDatabase } from '../../src/prepareDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Creates the migrated template database that `createTestContext` copies. */
export default async function setUpTemplateDatabase(project: TestProject) {
  if (!hasRealData()) {
    console.log(
      'REAL_DATA_DIRECTORY is not set: tests on real photos and published data are skipped.',
    );
  }
  const template = await createTemporaryDatabase();
  const logger = createLogger('silent');
  const pool = createPool(template.url, logger);
  await prepareDatabase(pool, logger);
  await pool.end();
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}
