import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from '../../../dev/environment';

export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string | undefined> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  });
}
