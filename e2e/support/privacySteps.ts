import { expect, type Page } from '@playwright/test';

import { getButton } from './identifySteps';
import { RED_FOX } from '../../dev/stand-ins/taxa';

/** Follows the red fox within 50 km of the given centre, as the first follow of the install. */
export async function followRedFox(page: Page, lat: string, lon: string): Promise<void> {
  await page.goto(`/species/${RED_FOX.id}/follow`);
  await page.getByRole('textbox', { name: 'Latitude' }).fill(lat);
  await page.getByRole('textbox', { name: 'Longitude' }).fill(lon);
  await getButton(page, 'Follow').click();
  await getButton(page, 'Not now').click();
}

/** Starts on any tab. */
export async function openMoreScreen(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** Starts on the Privacy centre. Returns the path of the downloaded file. */
export async function exportAll(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export all').click();
  return (await download).path();
}

export async function restoreFromExport(page: Page, archivePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Restore from an export/).click();
  await (await fileChooser).setFiles(archivePath);
}

export async function deleteEverything(page: Page): Promise<void> {
  await getButton(page, /^Delete everything/).click();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(page, 'Delete everything').click();
}

export async function readInstallId(page: Page): Promise<string> {
  return (await page.getByText(/^Install ID: /).innerText()).replace('Install ID: ', '');
}
