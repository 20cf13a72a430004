import type { Express } from 'express';

import { createTestContext, type TestContext } from './testContext';
import { createApp } from '../../src/api/app';
import type { AppDependencies } from '../../src/api/dependencies';
import { startAskService } from '../../src/services/ask/askService';
import { startIdentificationService } from '../../src/services/identification/identificationService';

export interface TestApp extends TestContext, AppDependencies {
  app: Express;
}

/** Builds the real Express app on a temporary database. `environment` overrides settings. */
export async function createTestApp(environment: Record<string, string> = {}): Promise<TestApp> {
  const context = await createTestContext(environment);
  const identification = startIdentificationService(context);
  const ask = startAskService(context);
  const dependencies = { ...context, identification, ask };
  return {
    ...dependencies,
    app: createApp(dependencies),
    close: async () => {
      await Promise.all([identification.close(), ask.close()]);
      await context.close();
    },
  };
}
