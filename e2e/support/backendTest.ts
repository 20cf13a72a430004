import { test as baseTest } from '@playwright/test';

import { startWebServer } from './webServer';
import { type BackendProcess, startBackendProcess } from '../../dev/backendProcess';
import { createTemporaryDatabase } from '../../dev/databases';

const BACKEND_FIXTURE_TIMEOUT_MS = 240_000;

interface Backend extends BackendProcess {
  databaseUrl: string;
}

/**
 * Runs against the shipped entry point, the real backend, the development model and PostgreSQL.
 * The tests of one Playwright worker share a backend and its database.
 */
export const test = baseTest.extend<object, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      const backend = await startBackendProcess({ DATABASE_URL: database.url });
      await provide({ ...backend, databaseUrl: database.url });
      await backend.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: BACKEND_FIXTURE_TIMEOUT_MS },
  ],
  baseURL: async ({ backend }, provide) => {
    const webServer = await startWebServer('real', backend.url);
    await provide(webServer.url);
    webServer.close();
  },
});
