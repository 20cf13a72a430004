import type pg from 'pg';

import { formatImportReport, formatRowCounts } from './importReport';
import { createPool } from '../db/pool';
import type { ImportOptions } from '../importers/importer';
import { type FileReport, runImport } from '../importers/runImport';
import { createLogger } from '../logger';
import { prepareDatabase } from '../prepareDatabase';
import { parseSettings } from '../settings';

const PROGRESS_INTERVAL_MS = 5000;

/** Connects to DATABASE_URL, and brings its schema and starter catalogue up to date. */
export async function openDatabase(): Promise<pg.Pool> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  await prepareDatabase(pool, logger);
  return pool;
}

/** Imports `locations` into DATABASE_URL, with progress on stderr and the report on stdout. */
export async function runImportCommand(
  locations: readonly string[],
  options: Partial<ImportOptions> = {},
): Promise<void> {
  const pool = await openDatabase();

  // Unlike the default handling of these signals, exit() runs the removal of temporary files.
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));

  let currentFile: FileReport | undefined;
  const progressTimer = setInterval(() => {
    console.error(currentFile ? `  ${formatRowCounts(currentFile)} so far` : 'Reading the input…');
  }, PROGRESS_INTERVAL_MS);
  const report = await runImport(pool, locations, {
    ...options,
    onFileStart: (file) => {
      currentFile = file;
      console.error(`Importing ${file.fileName}…`);
    },
  });
  clearInterval(progressTimer);
  await pool.end();

  console.log(formatImportReport(report));
  process.exitCode = report.failures.length > 0 ? 1 : 0;
}
