import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { test as backendTest } from './support/backendTest';
import { openAreaPicker, typeAreaCentre } from './support/mapSteps';
import { getRealDataPath, hasRealData, REPOSITORY_DIRECTORY } from '../dev/environment';

const IMPORT_TIMEOUT_MS = 240_000;
const DATA_PATHS = [
  'data/traits/anage_data.txt',
  'data/traits/Amniote_Database_Aug_2015.csv',
  'data/traits/MamFuncDat.txt',
  'data/status/MDD_v1.13.zip',
  'data/occurrences/carnivores_germany.tsv.gz',
  'data/occurrences/ala_reptiles_canberra.zip',
];

// The additional worker fixture also gives these tests a backend that no other test shares.
const test = backendTest.extend<object, { importedData: undefined }>({
  importedData: [
    async ({ backend }, provide) => {
      await promisify(execFile)(
        'npm',
        ['run', 'data:import', '--', ...DATA_PATHS.map(getRealDataPath)],
        {
          cwd: REPOSITORY_DIRECTORY,
          env: { ...process.env, DATABASE_URL: backend.databaseUrl },
        },
      );
      await provide(undefined);
    },
    { scope: 'worker', auto: true, timeout: IMPORT_TIMEOUT_MS },
  ],
});

test.skip(!hasRealData(), 'REAL_DATA_DIRECTORY is not set');
// One worker runs all the tests, so that the import runs once.
test.describe.configure({ mode: 'default' });

test('the red fox has a sourced size, weight, lifespan and status', async ({ page }) => {
  await page.goto('/species/180604');

  const measurements = page.getByRole('region', { name: 'Size, weight and lifespan' });
  await expect(measurements).toContainText(/Body length63 cmAmniote/);
  await expect(measurements).toContainText(/Adult weight5.48 kgEltonTraits/);
  await expect(measurements).toContainText(/Longest recorded life21.3 years.*AnAge.*CC BY 3.0/);
  await expect(page.getByRole('region', { name: 'Conservation status' })).toContainText(
    /Least Concern.*Mammal Diversity Database/,
  );
});

test('the map of red fox records opens on Germany', async ({ page }) => {
  await page.goto('/species/180604');

  await expect(page.getByText('13,289 records')).toBeVisible();
  await expect(page.getByLabel('Map of records')).toContainText('Germany');
});

test('Explore near Canberra lists reptiles', async ({ page }) => {
  await openAreaPicker(page);
  await typeAreaCentre(page, '-35.28', '149.13');
  await page.getByRole('button', { name: 'Explore this area' }).click();
  await page.getByRole('button', { name: 'change month' }).click();
  await page.getByRole('radio', { name: 'January' }).click();

  await page.getByRole('radio', { name: 'Reptiles' }).click();

  await expect(
    page.getByRole('button', { name: /Eastern Brown Snake.*\d+ records/ }),
  ).toBeVisible();
});
