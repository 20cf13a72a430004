import { expect, type FileChooser, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

// Each step starts on the screen where the previous one ends. The first starts on Identify.

export function createImage(width = 640, height = 480, background = 'olive'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } }).jpeg();
}

export async function createPhotoFile(image = createImage(), name = 'photo.jpg') {
  return { name, mimeType: 'image/jpeg', buffer: await image.toBuffer() };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTrayPhotos(page: Page) {
  return getButton(page, /^Crop photo \d$/);
}

export async function chooseFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles(files);
}

/** Adds a generated photo from the library, and waits until it is in the tray. */
export async function addPhoto(page: Page, image = createImage()): Promise<void> {
  await expect(getButton(page, 'Add photos')).toBeVisible();
  const previousCount = await getTrayPhotos(page).count();
  await chooseFiles(page, await createPhotoFile(image));
  await expect(getTrayPhotos(page)).toHaveCount(previousCount + 1);
}

export async function expectResult(page: Page): Promise<void> {
  await expect(page.getByText(/^Results can be wrong/)).toBeVisible();
}

/** Sends the tray, and waits for the Result. */
export async function identifyTray(page: Page): Promise<void> {
  await getButton(page, 'Identify').click();
  await expectResult(page);
}

/** Saves the Result without editing the entry, and waits for the Dex. */
export async function saveResult(page: Page): Promise<void> {
  await getButton(page, 'Save to Dex').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('dex-list')).toBeVisible();
}
