import { expect, type Page } from '@playwright/test';

import {
  addPhoto,
  expectResult,
  getButton,
  getTrayPhotos,
  identifyTray,
} from './support/identifySteps';
import { test } from './support/standInTest';

test.use({
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 51.5237, longitude: -0.1585 },
});

async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Take photo').click();
  await expect(getTrayPhotos(page)).toHaveCount(1);
}

async function queuePhotoOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await takePhoto(page);
  await getButton(page, 'Identify').click();
  await expect(page.getByText('Saved — will identify when online')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('acceptance check 1: identifies a photo taken offline after reconnecting', async ({
  page,
  context,
  standIns,
}) => {
  await queuePhotoOffline(page);
  await getButton(page, '1 queued').click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  expect(await standIns.getRequests('identifyPhotos')).toEqual([]);
  await page.goBack();
  await expect(getButton(page, 'Take photo')).toBeEnabled();

  await context.setOffline(false);

  await expect(getButton(page, /^Red Fox.*82%/)).toBeVisible();
  await page.goto('/queue');
  await expect(getButton(page, /^Red Fox, 82% Done/)).toBeVisible();
});

test('acceptance check 7: sends the position rounded to the grid', async ({ page, standIns }) => {
  const locationToggle = page.getByRole('checkbox', { name: 'Location' });
  await expect(locationToggle).not.toBeChecked();
  await locationToggle.click();
  await expect(locationToggle).toBeChecked();
  await takePhoto(page);
  await identifyTray(page);

  expect(await standIns.getRequests('identifyPhotos')).toMatchObject([
    { position: { lat: 51.5, lon: -0.2 } },
  ]);
});

test('stays on Identify after reconnecting if the tray has a photo', async ({ page, context }) => {
  await queuePhotoOffline(page);
  await takePhoto(page);
  await context.setOffline(false);

  await expect(getButton(page, 'Identifications: 1 ready')).toBeVisible();
  await expect(page).toHaveURL('/identify');
});

test('stays on another tab after reconnecting', async ({ page, context }) => {
  await queuePhotoOffline(page);
  await page.getByRole('tab', { name: 'Dex' }).click();
  await context.setOffline(false);

  await expect(getButton(page, 'Identifications: 1 ready')).toBeVisible();
  await expect(page).toHaveURL('/dex');
});

test('sends a job again after a reload interrupted it', async ({ page, standIns }) => {
  await page.evaluate(
    () => (globalThis.standInScenario = { identifyPhotos: { delayMs: 600_000 } }),
  );
  await addPhoto(page);
  await getButton(page, 'Identify').click();
  await expect.poll(() => standIns.getRequests('identifyPhotos')).toHaveLength(1);

  await page.reload();

  await expectResult(page);
});

test.describe('a refused job', () => {
  test.beforeEach(async ({ page, standIns }) => {
    await standIns.setScenario({
      identifyPhotos: { failure: { reason: 'http', status: 422, message: 'Photo 1 is damaged' } },
    });
    await addPhoto(page);
    await getButton(page, 'Identify').click();
    await expect(page.getByText('Photo 1 is damaged')).toBeVisible();
    await page.goBack();
    await getButton(page, 'Identifications: 1 failed').click();
  });

  test('can be retried and reviewed from the list', async ({ page, standIns }) => {
    await standIns.setScenario({});
    await getButton(page, 'Try again').click();
    await getButton(page, /^Red Fox, 82%/).click();
    await expectResult(page);
  });

  test('can be discarded from the list', async ({ page }) => {
    await getButton(page, 'Discard identification').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('Nothing waiting')).toBeVisible();
  });
});
