import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from './support/backendTest';
import { chooseFiles, identifyTray, saveResult } from './support/identifySteps';
import { getRealDataPath, hasRealData } from '../dev/environment';

test.skip(!hasRealData(), 'REAL_DATA_DIRECTORY is not set');

test('names a real photo with the real backend and keeps it in the Dex', async ({ page }) => {
  const directory = getRealDataPath('photos/animals');
  const filePaths = readdirSync(directory)
    .filter((name) => name.startsWith('danaus-plexippus'))
    .map((name) => path.join(directory, name));

  await page.goto('/');
  await chooseFiles(page, filePaths);
  await identifyTray(page);
  await saveResult(page);
  await page.reload();

  await expect(page.getByTestId('dex-list').getByRole('button')).toHaveText([
    /Monarch.*Danaus plexippus/,
  ]);
});
