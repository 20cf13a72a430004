import { expect } from '@playwright/test';

import { test } from './support/standInTest';

for (const path of ['/no-such-screen', '/species/red%20fox']) {
  test(`opens Identify for the malformed link ${path}`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole('heading', { name: 'Identify' })).toBeVisible();
  });
}
