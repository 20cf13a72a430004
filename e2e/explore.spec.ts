import { expect } from '@playwright/test';

import { dragOnMap, openAreaPicker, typeAreaCentre } from './support/mapSteps';
import { test } from './support/standInTest';

test('drags the area across the 180° meridian', async ({ page }) => {
  await openAreaPicker(page);
  await typeAreaCentre(page, '-17', '179.9');

  await dragOnMap(page.getByLabel('Map of the chosen area'), { x: 280, y: 100 }, { x: 80, y: 100 });

  await expect(page.getByLabel('Longitude')).toHaveValue(/^-179\.\d$/);
});

test('remembers the area after a restart', async ({ page }) => {
  await openAreaPicker(page);
  await typeAreaCentre(page, '51.52', '-0.16');
  await page.getByRole('textbox', { name: 'Radius' }).fill('25');
  await page.getByRole('button', { name: 'Explore this area' }).click();
  await expect(page.getByText('Red Fox')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: '51.5° N, 0.2° W · 25 km' })).toBeVisible();
});

test('reopens a species offline, with its facts and its map', async ({ page, context }) => {
  await openAreaPicker(page);
  await typeAreaCentre(page, '51.5', '-0.1');
  await page.getByRole('button', { name: 'Explore this area' }).click();
  await page.getByRole('button', { name: /Red Fox/ }).click();
  await expect(page.getByText('936 records')).toBeVisible();
  await page.goBack();

  await context.setOffline(true);
  await page.getByRole('button', { name: /Red Fox/ }).click();

  await expect(page.getByText('You’re offline. This page was saved')).toBeVisible();
  await expect(page.getByText('5.48 kg')).toBeVisible();
  await expect(page.getByLabel('Map of records')).toBeVisible();
});
