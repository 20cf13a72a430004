import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from './support/backendTest';
import { chooseFiles, identifyTray, saveResult } from './support/identifySteps';
import { getRealDataPath, hasRealData } from '../dev/environment';

test.skip(!hasRealData(), 'REAL_DATA_DIRECTORY is not set');

test('names a real photo with the real backend and keeps it in the Dex', async ({ page }) => {
  const directory = getRealDataPath('photos/animals');
  const fileName = readdirSync(directory).find((name) => name.startsWith('danaus-plexippus'));

  await page.goto('/');
  await chooseFiles(page, path.join(directory, fileName!));
  await identifyTray(page);
  await saveResult(page);
  await page.reload();

  await expect(page.getByTestId('dex-list').getByRole('button')).toHaveText([
    /Monarch.*Danaus plexippus/,
  ]);
});
