import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export const DEVELOPMENT_MODEL_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'dev/models/efficientnet-lite2',
);

const DEFAULT_DATABASE_URL = 'postgresql://spoorbook:spoorbook@localhost:5432/spoorbook';

/** Loads `.env` for tools that have no `--env-file` option. Variables already set take priority. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}

/** Returns the environment variable `name`. An empty value counts as unset. */
export function getVariable(name: string): string | undefined {
  return process.env[name] === '' ? undefined : process.env[name];
}

export function getDevelopmentDatabaseUrl(): string {
  return getVariable('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
}

export function hasRealData(): boolean {
  return getVariable('REAL_DATA_DIRECTORY') !== undefined;
}

/** Resolves `relativePath`, such as "photos/familiar", inside REAL_DATA_DIRECTORY. */
export function getRealDataPath(relativePath: string): string {
  const directory = getVariable('REAL_DATA_DIRECTORY');
  if (directory === undefined) {
    throw new Error(`REAL_DATA_DIRECTORY must be set to read ${relativePath}`);
  }
  return path.resolve(REPOSITORY_DIRECTORY, directory, relativePath);
}
