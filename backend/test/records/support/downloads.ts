import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type pg from 'pg';
import { expect } from 'vitest';

import type { ImportOptions } from '../../../src/importers/importer';
import { type ImportReport, runImport } from '../../../src/importers/runImport';

export type DownloadRow = Record<string, string | number>;

export const DATASET_KEY = '11111111-1111-4111-8111-111111111111';

const RED_FOX_IN_BERLIN: DownloadRow = {
  datasetKey: DATASET_KEY,
  kingdom: 'Animalia',
  species: 'Vulpes vulpes',
  decimalLatitude: 52.5,
  decimalLongitude: 13.4,
  year: 2020,
  month: 5,
  license: 'CC_BY_4_0',
};

let lastGbifId = 0;

/** Formats tab-separated rows. Unless a row overrides them, it is a red fox with a new gbifID. */
export function formatDownload(overrides: DownloadRow[]): string {
  const rows: DownloadRow[] = overrides.map((row) => ({
    gbifID: ++lastGbifId,
    ...RED_FOX_IN_BERLIN,
    ...row,
  }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
  return lines.map((cells) => `${cells.join('\t')}\n`).join('');
}

export function createRowAt(lat: number, lon: number, row: DownloadRow = {}): DownloadRow {
  return { decimalLatitude: lat, decimalLongitude: lon, ...row };
}

export async function runFileImport(
  pool: pg.Pool,
  content: string | Uint8Array,
  options: Partial<ImportOptions> = {},
): Promise<ImportReport> {
  const directory = await mkdtemp(path.join(tmpdir(), 'spoorbook-test-'));
  try {
    const filePath = path.join(directory, 'download');
    await writeFile(filePath, content);
    return await runImport(pool, [filePath], options);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports a file that must succeed. Returns the rows taken, and those skipped by reason. */
export async function importFile(
  pool: pg.Pool,
  content: string | Uint8Array,
  options?: Partial<ImportOptions>,
): Promise<Record<string, number>> {
  const { importedFiles, failures } = await runFileImport(pool, content, options);
  expect(failures).toEqual([]);
  const { takenCount, skippedCountByReason } = importedFiles[0].counts;
  return { taken: takenCount, ...Object.fromEntries(skippedCountByReason) };
}

export function importRecords(
  pool: pg.Pool,
  rows: DownloadRow[],
  options?: Partial<ImportOptions>,
) {
  return importFile(pool, formatDownload(rows), options);
}
