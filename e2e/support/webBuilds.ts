import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/environment';

/** `real` is the shipped entry point. `stand-ins` is the same app with the stand-in clients. */
export const WEB_BUILD_NAMES = ['stand-ins', 'real'] as const;
export type WebBuildName = (typeof WEB_BUILD_NAMES)[number];

/** The `real` build calls this path, which the web server proxies to the backend under test. */
export const API_PROXY_PATH = '/api';

const PROJECT_DIRECTORIES: Record<WebBuildName, string> = {
  'stand-ins': path.join(REPOSITORY_DIRECTORY, 'dev/app'),
  real: path.join(REPOSITORY_DIRECTORY, 'mobile'),
};

export function getWebBuildDirectory(buildName: WebBuildName): string {
  return path.join(PROJECT_DIRECTORIES[buildName], 'dist');
}

export function exportWebBuild(buildName: WebBuildName): void {
  execFileSync('npx', ['tsx', path.join(PROJECT_DIRECTORIES.real, 'scripts/exportWeb.ts')], {
    cwd: PROJECT_DIRECTORIES[buildName],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: API_PROXY_PATH,
      EXPO_PUBLIC_GOOGLE_MAPS_WEB_API_KEY: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
