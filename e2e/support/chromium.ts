import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { getVariable } from '../../dev/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function getChromiumPath(): string {
  const executablePath =
    getVariable('CHROMIUM_PATH') ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: ['--use-fake-device-for-media-stream', '--disable-gpu', ...extraArguments],
  };
}
