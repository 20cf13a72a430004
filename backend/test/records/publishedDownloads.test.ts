import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getDistanceKm } from './support/distance';
import { Install } from './support/install';
import { getExplore, getRecords, RED_FOX_ID } from './support/requests';
import { getRealDataPath, hasRealData } from '../../../dev/environment';
import type { Circle } from '../../src/db/gridCells';
import { type ImportReport, runImport } from '../../src/importers/runImport';
import { createTestApp, type TestApp } from '../support/testApp';

const DIRECTORY = 'data/occurrences';

type SourceRow = Record<string, string>;

// These readers use a different CSV parser than the importer, so their counts are independent.
function readRedFoxRows(): SourceRow[] {
  const text = gunzipSync(readFileSync(getRealDataPath(`${DIRECTORY}/carnivores_germany.tsv.gz`)));
  const rows = parse<SourceRow>(text, { columns: true, delimiter: '\t', quote: false });
  return rows.filter((row) => row.species === 'Vulpes vulpes');
}

function readOpenCanberraRows(): SourceRow[] {
  const files = unzipSync(readFileSync(getRealDataPath(`${DIRECTORY}/ala_reptiles_canberra.zip`)));
  const rows = parse<SourceRow>(Buffer.from(files['records-2023-02-28.csv']), {
    columns: (names) => names.map((name) => name.toLowerCase()),
  });
  return rows.filter(
    (row) => row.species && /^(CC0|CC-BY(-SA)?)( |$)/.test(row['dcterms:license']),
  );
}

function isInside(row: SourceRow, { centre, radiusKm }: Circle): boolean {
  const roundCoordinate = (text: string) =>
    (Math.sign(Number(text)) * Math.round(Math.abs(Number(`${text}e1`)))) / 10;
  return (
    getDistanceKm(centre, {
      lat: roundCoordinate(row.decimallatitude),
      lon: roundCoordinate(row.decimallongitude),
    }) <= radiusKm
  );
}

describe.skipIf(!hasRealData())('published occurrence downloads', () => {
  let testApp: TestApp;
  let install: Install;
  let report: ImportReport;
  let redFoxRows: SourceRow[];

  beforeAll(async () => {
    testApp = await createTestApp();
    install = new Install(testApp);
    await install.addFollow();
    report = await runImport(testApp.pool, [getRealDataPath(DIRECTORY)]);
    redFoxRows = readRedFoxRows();
  });
  afterAll(() => testApp.close());

  it('takes rows from every file', () => {
    expect(report.failures).toEqual([]);
    expect(report.importedFiles.filter(({ counts }) => counts.takenCount > 0)).toHaveLength(
      readdirSync(getRealDataPath(DIRECTORY)).length,
    );
  });

  it('maps all red foxes in and around Germany', async () => {
    const { total, points } = await getRecords(testApp);

    expect([total, redFoxRows.length]).toEqual([13_289, 13_289]);
    const germanPoints = points.filter(
      (point) => getDistanceKm(point, { lat: 51.2, lon: 10.4 }) < 450,
    );
    expect(germanPoints.reduce((sum, { count }) => sum + count, 0)).toBeGreaterThan(0.9 * total);
  });

  it('matches the source file for a year and month filter', async () => {
    const expectedRows = redFoxRows.filter(
      ({ year, month }) =>
        Number(year) >= 2015 && Number(year) <= 2018 && ['1', '12'].includes(month),
    );

    const { total } = await getRecords(testApp, RED_FOX_ID, {
      year_from: 2015,
      year_to: 2018,
      months: '1,12',
    });

    expect(total).toBe(expectedRows.length);
  });

  it('matches the source file for the new records of a follow', async () => {
    const berlin = { centre: { lat: 52.5, lon: 13.4 }, radiusKm: 50 };

    expect(await install.getNewCounts()).toEqual([
      redFoxRows.filter((row) => isInside(row, berlin)).length,
    ]);
  });

  it('matches the source file for the reptiles near Canberra', async () => {
    const canberra = { centre: { lat: -35.3, lon: 149.1 }, radiusKm: 30 };
    const expectedRows = readOpenCanberraRows().filter(
      (row) => row.month === '11' && isInside(row, canberra),
    );

    const { taxa } = await getExplore(testApp, { month: 11, ...canberra.centre, radiusKm: 30 });

    const reptiles = taxa.filter(({ taxon }) =>
      taxon.ancestry.some(({ scientificName }) => scientificName === 'Reptilia'),
    );
    expect(reptiles).toHaveLength(new Set(expectedRows.map((row) => row.species)).size);
    expect(reptiles.reduce((sum, { recordCount }) => sum + recordCount, 0)).toBe(
      expectedRows.length,
    );
    expect(expectedRows.length).toBeGreaterThan(100);
  });
});
