import { expect, type Page } from '@playwright/test';

import {
  addPhoto,
  getButton,
  getTrayPhotos,
  identifyTray,
  saveResult,
} from './support/identifySteps';
import { test } from './support/standInTest';
import { createIdentifyResponse } from '../dev/stand-ins/identifyApi';
import { COYOTE, GREY_HERON, GREY_WOLF, RED_FOX } from '../dev/stand-ins/taxa';

function createScenario(...photos: Parameters<typeof createIdentifyResponse>) {
  return { identifyPhotos: { response: createIdentifyResponse(...photos) } };
}

async function openResult(page: Page): Promise<void> {
  await page.goto('/');
  await addPhoto(page);
  await identifyTray(page);
}

function getDexRows(page: Page) {
  return page.getByTestId('dex-list').getByRole('button');
}

test('acceptance check 2: shows a clear species with five alternatives', async ({ page }) => {
  await openResult(page);
  await expect(getButton(page, /%$/)).toHaveText([
    /Red Fox.*Vulpes vulpes.*82%/,
    /Coyote.*7%/,
    /Arctic Fox.*4%/,
    /Grey Wolf.*3%/,
    /Fennec Fox.*2%/,
    /European Badger.*1%/,
  ]);
});

test('acceptance check 3: falls back to the family', async ({ page, standIns }) => {
  await standIns.setScenario(
    createScenario([
      [RED_FOX, 0.35],
      [COYOTE, 0.3],
      [GREY_WOLF, 0.25],
    ]),
  );
  await openResult(page);

  await expect(page.getByText('Not sure of species')).toBeVisible();
  await expect(getButton(page, /%/)).toHaveText([
    /Family: Canidae, 90%/,
    /Red Fox.*35%/,
    /Coyote.*30%/,
    /Grey Wolf.*25%/,
  ]);
});

test('acceptance check 4: saves the alternative that the user chooses', async ({ page }) => {
  await openResult(page);
  await getButton(page, 'Not this one').click();
  await getButton(page, /^Coyote/).click();
  await saveResult(page);
  await page.reload();

  await expect(getDexRows(page)).toHaveText([/Coyote/]);
});

test('saves an entry at a higher rank', async ({ page, standIns }) => {
  await standIns.setScenario(
    createScenario([
      [RED_FOX, 0.5],
      [COYOTE, 0.4],
    ]),
  );
  await openResult(page);
  await saveResult(page);

  await expect(getDexRows(page)).toContainText([/Dogs, foxes and wolves/]);
});

test('saves an entry under a name found by search', async ({ page }) => {
  await openResult(page);
  await getButton(page, 'Not this one').click();
  await getButton(page, 'Search for another name').click();
  await page.getByRole('dialog').locator('input').fill('heron');
  await getButton(page, /^Grey Heron/).click();
  await saveResult(page);

  await expect(getDexRows(page)).toContainText([/Grey Heron/]);
});

test('opens the species page of a name', async ({ page }) => {
  await openResult(page);
  await getButton(page, /^Coyote/).click();
  await expect(page).toHaveURL(`/species/${COYOTE.id}`);
});

test('gives tips and candidates when no rank is confident', async ({ page, standIns }) => {
  await standIns.setScenario(
    createScenario([
      [RED_FOX, 0.4],
      [GREY_HERON, 0.3],
    ]),
  );
  await openResult(page);

  await expect(page.getByText('Couldn’t identify this animal')).toBeVisible();
  await expect(page.getByText('Add photos from other angles.')).toBeVisible();
  await expect(getButton(page, /%$/)).toHaveText([/Red Fox.*40%/, /Grey Heron.*30%/]);
});

test('returns a photo with no animal to the tray for cropping', async ({ page, standIns }) => {
  await standIns.setScenario(createScenario([[RED_FOX, 0.05]]));
  await openResult(page);
  await expect(page.getByText('No animal found')).toBeVisible();

  await getButton(page, 'Crop or add photos').click();

  await expect(getTrayPhotos(page)).toHaveCount(1);
});

test('says when photos may show different animals', async ({ page, standIns }) => {
  await standIns.setScenario(createScenario([[RED_FOX, 0.9]], [[GREY_HERON, 0.9]]));
  await openResult(page);
  await expect(page.getByText('These photos may show different animals')).toBeVisible();
});
