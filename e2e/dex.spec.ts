import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import {
  addPhoto,
  createImage,
  expectResult,
  getButton,
  identifyTray,
  saveResult,
} from './support/identifySteps';
import { seedEntries } from './support/seedEntries';
import { test } from './support/standInTest';
import { swipeLeft } from './support/swipeLeft';
import type { EntrySeed } from '../dev/entrySeed';
import { GREY_HERON, RED_FOX } from '../dev/stand-ins/taxa';

function getRows(page: Page): Locator {
  return page.getByTestId('dex-list').getByRole('button', { name: /Red Fox|Grey Heron/ });
}

async function openDex(page: Page, seeds: EntrySeed[]): Promise<void> {
  await page.goto('/dex');
  await seedEntries(page, seeds);
  await expect(getRows(page).first()).toBeVisible();
}

async function expectNoSeriousViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

test('acceptance check 5: "last spring" finds only the April entry', async ({ page }) => {
  const position = { lat: 51.5, lon: -0.2 };
  await page.clock.setFixedTime('2027-02-10T12:00:00Z');
  await openDex(page, [
    { taxon: RED_FOX, observedAt: '2026-04-15T12:00:00', position },
    { taxon: RED_FOX, observedAt: '2026-07-15T12:00:00', position },
  ]);

  await page.getByRole('searchbox').fill('last spring');

  await expect(page.getByText('1 Mar – 31 May 2026')).toBeVisible();
  await expect(getRows(page)).toHaveText([/15 Apr 2026/]);
});

test('acceptance check 6: a streak of 3 that ended two days ago restarts at 1', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-02-08T13:00:00Z');
  await openDex(
    page,
    [6, 7, 8].map((day) => ({ taxon: RED_FOX, createdAt: `2027-02-0${day}T12:00:00.000Z` })),
  );
  await expect(getButton(page, 'Streak: 3 days')).toBeVisible();
  await page.clock.setFixedTime('2027-02-10T12:00:00Z');
  await page.reload();
  await expect(getButton(page, 'Streak: 0 days')).toBeVisible();

  await page.goto(`/edit-entry?taxonId=${RED_FOX.id}`);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Streak: 1 day')).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a photo from 31 May 2019 at 23:30 keeps its wall-clock time', async ({ page }) => {
    const exifTime = { DateTimeOriginal: '2019:05:31 23:30:00', OffsetTimeOriginal: '-07:00' };
    await page.goto('/');
    await addPhoto(page, createImage().withExif({ IFD2: exifTime }));
    await identifyTray(page);
    await saveResult(page);

    await getButton(page, 'View').click();

    await expect(page.getByText('31 May 2019, 23:30')).toBeVisible();
  });
});

test('accepting a re-identification renames the entry and leaves no Result behind', async ({
  page,
}) => {
  await openDex(page, [{ taxon: GREY_HERON, photoCount: 1 }]);
  await getRows(page).click();
  await getButton(page, /^Identify again/).click();
  await expectResult(page);

  await getButton(page, 'Save to Dex').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await page.getByRole('link', { name: /back/i }).click();

  await expect(getRows(page)).toHaveText([/Red Fox/]);
});

test('a swipe and a tap delete an entry, and Undo restores it', async ({ page }) => {
  await openDex(page, [{ taxon: RED_FOX, photoCount: 1 }]);

  await swipeLeft(getRows(page));
  await getButton(page, 'Delete Red Fox').click();
  await expect(page.getByText('No animals yet — identify your first')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getRows(page).locator('img')).toBeVisible();
});

test('the Entry screen deletes only after a confirmation', async ({ page }) => {
  await openDex(page, [{ taxon: RED_FOX }]);
  await getRows(page).click();

  await getButton(page, 'Delete sighting').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete sighting').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No animals yet — identify your first')).toBeVisible();
});

test('the filter sheet finds a starred entry', async ({ page }) => {
  await openDex(page, [{ taxon: RED_FOX }, { taxon: GREY_HERON }]);
  await getButton(page, /Grey Heron/).click();
  await getButton(page, 'Add to favourites').click();
  await page.goBack();

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await getButton(page, 'Show 1 sighting').click();

  await expect(getRows(page)).toHaveText([/Grey Heron/]);
});

test('scrolling reaches the oldest of many entries', async ({ page }) => {
  const recentSeeds = Array<EntrySeed>(70).fill({ taxon: RED_FOX });
  await openDex(page, [...recentSeeds, { taxon: GREY_HERON, observedAt: '2019-01-01T12:00:00' }]);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Grey Heron')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const { editor, label } of [
  { editor: 'Edit', label: 'Note' },
  { editor: 'Write a notebook page', label: 'Field notes' },
]) {
  test(`half-typed text in "${label}" survives a restart`, async ({ page }) => {
    const textbox = page.getByRole('textbox', { name: label });
    await openDex(page, [{ taxon: RED_FOX }]);
    await getRows(page).click();
    await getButton(page, editor).click();

    await textbox.pressSequentially('Tracks by the ga');
    // Database work runs in order, so this returns after the draft has been written.
    await seedEntries(page, []);
    await page.reload();

    await expect(textbox).toHaveValue('Tracks by the ga');
  });
}

test('a notebook link is visible from the entry and from the page', async ({ page }) => {
  await openDex(page, [{ taxon: RED_FOX }]);
  await getButton(page, 'Notebook').click();
  await getButton(page, 'Write a page').click();
  await page.getByLabel('Field notes').fill('Frost until nine');
  await getButton(page, 'Link sightings').click();
  await page.getByRole('checkbox', { name: /Red Fox/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Frost until nine/)).toBeVisible();

  await page.goto('/dex');
  await getRows(page).click();
  await getButton(page, /Frost until nine/).click();

  await expect(getButton(page, 'Unlink Red Fox')).toBeVisible();
});

test.describe('the photo viewer', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ page }) => {
    await openDex(page, [{ taxon: RED_FOX, photoCount: 2 }]);
    await getRows(page).click();
    await getButton(page, 'Open photo 1').click();
    await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  });

  /** Moves each finger horizontally, from its first x coordinate to its second. */
  async function dragFingers(page: Page, fingers: [number, number][]): Promise<void> {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 420,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('pages on a swipe', async ({ page }) => {
    await dragFingers(page, [[360, 40]]);
    await expect(page.getByText('2 of 2')).toBeVisible();
  });

  test('zooms on a pinch', async ({ page }) => {
    await dragFingers(page, [
      [170, 20],
      [220, 370],
    ]);
    const photo = page.getByRole('dialog').locator('img').first();
    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
  });
});

for (const { path, buttonName } of [
  { path: '/dex', buttonName: 'Filters' },
  { path: '/edit-entry', buttonName: 'Choose an animal' },
  { path: '/notebook/page', buttonName: 'Link sightings' },
]) {
  test(`the "${buttonName}" sheet passes the accessibility scan`, async ({ page }) => {
    await page.goto(path);
    await seedEntries(page, [{ taxon: RED_FOX, photoCount: 2, placeName: 'Kew' }]);

    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    // Waits for the sheet to stop moving.
    await getButton(page, 'Close').hover();

    await expectNoSeriousViolations(page);
  });
}
