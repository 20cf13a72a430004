import { test as baseTest } from '@playwright/test';

import { startWebServer, type WebServer } from './webServer';
import type { LoggedRequest, OperationName, Scenario } from '../../dev/stand-ins/transport';

interface StandIns {
  /** Replaces the scenario in the open page and in every later page load. */
  setScenario(scenario: Scenario): Promise<void>;
  /** Returns the parameters of each `operation` request since the last page load. */
  getRequests(operation: OperationName): Promise<LoggedRequest['parameters'][]>;
}

function assignScenario(scenario: Scenario): void {
  globalThis.standInScenario = scenario;
}

/** Runs against the app with stand-in API clients. */
export const test = baseTest.extend<{ standIns: StandIns }, { webServer: WebServer }>({
  webServer: [
    async ({}, provide) => {
      const webServer = await startWebServer('stand-ins');
      await provide(webServer);
      webServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ webServer }, provide) => provide(webServer.url),
  standIns: ({ page }, provide) =>
    provide({
      setScenario: async (scenario) => {
        await page.addInitScript(assignScenario, scenario);
        await page.evaluate(assignScenario, scenario);
      },
      getRequests: async (operation) => {
        const requestLog = await page.evaluate(() => globalThis.standInRequestLog);
        return requestLog
          .filter((request) => request.operation === operation)
          .map((request) => request.parameters);
      },
    }),
});
