import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { generateSW } from 'workbox-build';

// Exports the Expo project in the working directory to dist/, with a service worker that precaches
// every file, so that the app reloads offline.

const OUTPUT_DIRECTORY = path.resolve('dist');
const MAX_PRECACHED_FILE_BYTES = 20_000_000;

async function exportWebApp(): Promise<void> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: 'inherit',
  });
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores paths that contain node_modules, as the exported fonts' paths can.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
  });
  if (warnings.length > 0) {
    throw new Error(`The precache manifest is incomplete: ${warnings.join(' ')}`);
  }
}

if (process.env.EXPO_PUBLIC_API_URL) {
  void exportWebApp();
} else {
  console.error('EXPO_PUBLIC_API_URL must be set to the backend address, for example in .env');
  process.exitCode = 1;
}
