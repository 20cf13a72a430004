import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { loadEnvironmentFile } from './dev/environment.ts';

loadEnvironmentFile();

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['{contract,backend,bench,dev}/**/*.test.ts', 'mobile/test/build/**/*.test.ts'],
    globalSetup: ['backend/test/support/globalSetup.ts'],
    // The verbose reporter prints the name of each skipped test.
    reporters: ['verbose'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
