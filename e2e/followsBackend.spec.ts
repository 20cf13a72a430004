import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, type Page } from '@playwright/test';
import pg from 'pg';

import { test } from './support/backendTest';
import { getButton } from './support/identifySteps';
import {
  deleteEverything,
  followRedFox,
  openMoreScreen,
  readInstallId,
  restoreFromExport,
} from './support/privacySteps';
import { hashInstallId } from '../backend/src/services/follows';
import { REPOSITORY_DIRECTORY } from '../dev/environment';

interface Occurrence {
  gbifID: number;
  species: string;
  decimalLatitude: number;
  decimalLongitude: number;
  year: number;
}

const SHARED_COLUMNS = {
  kingdom: 'Animalia',
  month: 5,
  basisOfRecord: 'HUMAN_OBSERVATION',
  license: 'CC0_1_0',
};
const FOX_AT_CENTRE = { species: 'Vulpes vulpes', decimalLatitude: 62, decimalLongitude: 130 };

async function importOccurrences(databaseUrl: string, occurrences: Occurrence[]): Promise<void> {
  const rows = occurrences.map((occurrence) => ({ ...SHARED_COLUMNS, ...occurrence }));
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)];
  const filePath = test.info().outputPath('occurrences.csv');
  await writeFile(filePath, lines.map((fields) => fields.join('\t')).join('\n'));
  await promisify(execFile)('npm', ['run', 'data:import', '--', filePath], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function countFollowRows(databaseUrl: string, installId: string): Promise<number | null> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query('SELECT FROM follows WHERE install_hash = $1', [hashInstallId(installId)])
    .finally(() => client.end());
  return rowCount;
}

async function checkNow(page: Page, expectedMessage: string): Promise<void> {
  await page.goto('/follows');
  await getButton(page, 'Check now').click();
  await expect(page.getByRole('alert')).toHaveText(expectedMessage);
}

test('exactly the records imported inside the circle arrive, once', async ({ page, backend }) => {
  test.slow();
  const oldOccurrence = { ...FOX_AT_CENTRE, gbifID: 9001, year: 2025 };
  const occurrences = [
    oldOccurrence,
    { ...FOX_AT_CENTRE, gbifID: 9002, year: 1998 },
    // 44 km and 56 km north of the centre.
    { ...FOX_AT_CENTRE, gbifID: 9003, year: 2021, decimalLatitude: 62.4 },
    { ...FOX_AT_CENTRE, gbifID: 9004, year: 2022, decimalLatitude: 62.5 },
    { ...FOX_AT_CENTRE, gbifID: 9005, year: 2023, species: 'Canis lupus' },
  ];
  await importOccurrences(backend.databaseUrl, [oldOccurrence]);
  await followRedFox(page, '62', '130');
  await checkNow(page, 'No new records');

  await importOccurrences(backend.databaseUrl, occurrences);
  await checkNow(page, '2 new records');
  await getButton(page, /^Red Fox.*2 new records/).click();

  await expect(page.getByText(/^May \d{4}$/)).toHaveText(['May 2021', 'May 1998']);
  await importOccurrences(backend.databaseUrl, occurrences);
  await checkNow(page, 'No new records');
});

test('acceptance check 10: the backend keeps no rows for the old install ID', async ({
  page,
  backend,
}) => {
  await page.goto('/privacy');
  await restoreFromExport(page, `${REPOSITORY_DIRECTORY}/mobile/test/privacy/formatVersion1.zip`);
  const oldInstallId = await readInstallId(page);
  await expect.poll(() => countFollowRows(backend.databaseUrl, oldInstallId)).toBe(1);

  await deleteEverything(page);

  await expect(page.getByText('Everything has been deleted.')).toBeVisible();
  expect(await countFollowRows(backend.databaseUrl, oldInstallId)).toBe(0);
  await expect.poll(() => readInstallId(page)).not.toBe(oldInstallId);
  await page.goto('/dex');
  await expect(page.getByText('No animals yet')).toBeVisible();
  await openMoreScreen(page, 'Follows');
  await expect(page.getByText('You’re not following anything')).toBeVisible();
});
