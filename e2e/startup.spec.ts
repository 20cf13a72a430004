import { expect } from '@playwright/test';

import { test } from './support/standInTest';

test('shows the four tabs', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab')).toContainText(['Identify', 'Explore', 'Dex', 'More']);
});

test('tells a second browser tab that the app is already open', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Dex' })).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Spoorbook is open in another tab')).toBeVisible();
});
