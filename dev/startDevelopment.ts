import { concurrently } from 'concurrently';
import getPort from 'get-port';

import { createDevelopmentDatabaseIfMissing } from './databases';
import {
  DEVELOPMENT_MODEL_DIRECTORY,
  getDevelopmentDatabaseUrl,
  getVariable,
  REPOSITORY_DIRECTORY,
} from './environment';
import { runEntryPoint } from '../backend/src/configurationError';
import { parseSettings } from '../backend/src/settings';

const PREFERRED_APP_PORT = 8081;

async function main(): Promise<void> {
  const backendEnvironment = {
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    MODEL_DIRECTORY: getVariable('MODEL_DIRECTORY') ?? DEVELOPMENT_MODEL_DIRECTORY,
  };
  const { PORT } = parseSettings({ ...process.env, ...backendEnvironment });
  await createDevelopmentDatabaseIfMissing();

  const appPort = await getPort({ port: PREFERRED_APP_PORT });
  const backendUrl = getVariable('EXPO_PUBLIC_API_URL') ?? `http://127.0.0.1:${PORT}`;
  console.log(`\nOpen Spoorbook at http://localhost:${appPort} (backend: ${backendUrl})\n`);

  const { result } = concurrently(
    [
      {
        name: 'backend',
        command: 'node --import tsx backend/src/main.ts',
        env: backendEnvironment,
      },
      {
        name: 'app',
        command: `npm start --workspace mobile -- --port ${appPort}`,
        env: {
          EXPO_PUBLIC_API_URL: backendUrl,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    ],
    { cwd: REPOSITORY_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
  // A failed process has already printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

await runEntryPoint(main);
