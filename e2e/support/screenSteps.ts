import { expect, type Page } from '@playwright/test';

import type { RootStackParamList, TabParamList } from '~/navigation/routes';

import { addPhoto, getButton, getTrayPhotos, identifyTray } from './identifySteps';
import { openAreaPicker, typeAreaCentre } from './mapSteps';
import { followRedFox } from './privacySteps';
import { seedEntries } from './seedEntries';
import { GREY_HERON, RED_FOX } from '../../dev/stand-ins/taxa';

type ScreenName = keyof TabParamList | Exclude<keyof RootStackParamList, 'Tabs'>;

async function openPath(page: Page, path: string, expectedText: string | RegExp): Promise<void> {
  await page.goto(path);
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

async function openIdentify(page: Page): Promise<void> {
  await page.goto('/');
  await addPhoto(page);
}

async function openResult(page: Page): Promise<void> {
  await openIdentify(page);
  await identifyTray(page);
}

async function openDex(page: Page): Promise<void> {
  await openPath(page, '/dex', 'No animals yet');
  await seedEntries(page, [
    { taxon: RED_FOX, photoCount: 2, note: 'Crossed the lane at dusk' },
    { taxon: GREY_HERON, photoCount: 1 },
  ]);
  await expect(getButton(page, /Red Fox/)).toBeVisible();
}

async function openFollows(page: Page): Promise<void> {
  await followRedFox(page, '51.5', '-0.2');
  await openPath(page, '/follows', 'Red Fox');
}

/** Opens each screen of a fresh install with the stand-ins, and waits for its content. */
export const SCREEN_STEPS: Record<ScreenName, (page: Page) => Promise<void>> = {
  Identify: openIdentify,
  Result: openResult,
  Dex: openDex,
  Follows: openFollows,
  About: (page) => openPath(page, '/about', 'ITIS'),
  Badges: (page) => openPath(page, '/badges', 'First find'),
  FollowCreate: (page) => openPath(page, `/species/${RED_FOX.id}/follow`, 'Radius'),
  More: (page) => openPath(page, '/more', 'Privacy centre'),
  Notebook: (page) => openPath(page, '/notebook', /page/i),
  NotebookPage: (page) => openPath(page, '/notebook/page', 'Date'),
  Privacy: (page) => openPath(page, '/privacy', 'Export all'),
  Settings: (page) => openPath(page, '/settings', 'Theme'),
  Simulator: (page) => openPath(page, '/simulator', 'Simulation only'),
  Species: (page) => openPath(page, `/species/${RED_FOX.id}`, /\d+ records/),
  Ask: async (page) => {
    await page.goto(`/species/${RED_FOX.id}/ask`);
    await getButton(page, 'What does it eat?').click();
    await expect(page.getByText('Quoted from the sources')).toBeVisible();
  },
  Crop: async (page) => {
    await openIdentify(page);
    await getTrayPhotos(page).click();
    await expect(getButton(page, 'Zoom in')).toBeVisible();
  },
  Entry: async (page) => {
    await openDex(page);
    await getButton(page, /Red Fox/).click();
    await expect(getButton(page, /Identify again/)).toBeVisible();
  },
  EntryEdit: async (page) => {
    await openResult(page);
    await getButton(page, 'Save to Dex').click();
    await expect(getButton(page, 'Save')).toBeVisible();
  },
  Explore: async (page) => {
    await openAreaPicker(page);
    await typeAreaCentre(page, '51.5', '-0.2');
    await getButton(page, 'Explore this area').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, /Red Fox/)).toBeVisible();
  },
  FollowRecords: async (page) => {
    await openFollows(page);
    await getButton(page, /^Red Fox/).click();
    await expect(getButton(page, 'Zoom in')).toBeVisible();
  },
  Queue: async (page) => {
    await openResult(page);
    await openPath(page, '/queue', 'Red Fox');
  },
  SpeciesSearch: async (page) => {
    await page.goto('/species');
    await page.getByRole('searchbox').fill('fox');
    await expect(getButton(page, /Red Fox/)).toBeVisible();
  },
};
