import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import {
  addPhoto,
  chooseFiles,
  createImage,
  createPhotoFile,
  getButton,
  getTrayPhotos,
  identifyTray,
} from './support/identifySteps';
import { test } from './support/standInTest';
import { getLatestUploads } from './support/uploads';
import { getRealDataPath, hasRealData } from '../dev/environment';

/** Of 255. It allows for the different CMYK conversions of Chromium and sharp. */
const MAX_MEAN_DIFFERENCE = 12;

/** Returns a white image whose top left quarter is black. */
async function createMarkedImage(width: number, height: number): Promise<Sharp> {
  const input = await createImage(width / 2, height / 2, 'black').toBuffer();
  return sharp(
    await createImage(width, height, 'white')
      .composite([{ input, left: 0, top: 0 }])
      .toBuffer(),
  );
}

function getLuminanceGrid(image: Buffer | string): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(16, 16, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
}

async function expectUploadMatches(upload: Buffer, original: Buffer | string, label: string) {
  const { format, width, height, exif, icc, xmp, iptc } = await sharp(upload).metadata();
  expect({ format, exif, icc, xmp, iptc }, label).toEqual({ format: 'jpeg' });
  expect(Math.max(width, height), label).toBeLessThanOrEqual(1024);

  const [actual, expected] = await Promise.all([
    getLuminanceGrid(upload),
    getLuminanceGrid(original),
  ]);
  const difference = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected[index]),
    0,
  );
  expect(difference / actual.length, label).toBeLessThan(MAX_MEAN_DIFFERENCE);
}

/** Moves one finger along each path, from its first point to its second. */
async function moveFingers(page: Page, paths: [x1: number, y1: number, x2: number, y2: number][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([x1, y1, x2, y2], id) => ({
        id,
        x: x1 + ((x2 - x1) * step) / stepCount,
        y: y1 + ((y2 - y1) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns the reason for which Chromium must refuse a file, if there is one. */
async function getExpectedRefusal(filePath: string): Promise<string | undefined> {
  if (/\.hei[cf]$/.test(filePath)) {
    return 'is in HEIC format';
  }
  const { format, width, height } = await sharp(filePath).metadata();
  if (format === 'tiff') {
    return 'is in TIFF format';
  }
  return Math.min(width, height) < 224 ? 'is too small' : undefined;
}

test.beforeEach(({ page }) => page.goto('/'));

for (const orientations of [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
]) {
  test(`uploads the EXIF orientations ${orientations.join(', ')} upright`, async ({ page }) => {
    const image = await createMarkedImage(1600, 1200);
    const files = await Promise.all(
      orientations.map((orientation) =>
        createPhotoFile(image.clone().withMetadata({ orientation })),
      ),
    );
    await chooseFiles(page, files);
    await identifyTray(page);

    const uploads = await getLatestUploads(page);
    for (const [index, { buffer }] of files.entries()) {
      await expectUploadMatches(uploads[index], buffer, `orientation ${orientations[index]}`);
    }
  });
}

test('uploads transparency as white', async ({ page }) => {
  await addPhoto(page, createImage(300, 300, 'transparent').png());
  await identifyTray(page);

  const [upload] = await getLatestUploads(page);
  await expectUploadMatches(upload, await createImage(300, 300, 'white').toBuffer(), 'upload');
});

test('keeps the photo of a selection that includes a document', async ({ page }) => {
  const pdf = { name: 'map.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
  await chooseFiles(page, [pdf, await createPhotoFile()]);

  await expect(page.getByText('map.pdf isn’t a photo')).toBeVisible();
  await expect(getTrayPhotos(page)).toHaveCount(1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('uploads the corner that the user pinches and drags into the frame', async ({ page }) => {
    await addPhoto(page, await createMarkedImage(2000, 2000));
    await getButton(page, 'Crop photo 1').click();
    await expect(page.getByLabel('Crop frame')).toBeVisible();
    await moveFingers(page, [
      [175, 380, 40, 380],
      [215, 380, 350, 380],
    ]);
    await moveFingers(page, [[20, 150, 380, 600]]);
    await moveFingers(page, [[20, 150, 380, 600]]);
    await getButton(page, 'Use crop').click();
    await identifyTray(page);

    const [upload] = await getLatestUploads(page);
    await expectUploadMatches(upload, await createImage(300, 300, 'black').toBuffer(), 'upload');
  });
});

test.describe('real photo formats', () => {
  test.skip(!hasRealData(), 'REAL_DATA_DIRECTORY is not set');

  test('uploads each file upright, or refuses it with its reason', async ({ page }) => {
    test.slow();
    const directory = getRealDataPath('photos/formats');
    const filePaths = readdirSync(directory)
      .filter((fileName) => fileName !== 'labels.csv')
      .map((fileName) => path.join(directory, fileName));
    expect(filePaths).not.toEqual([]);

    while (filePaths.length > 0) {
      const batch = filePaths.splice(0, 5);
      const acceptedPaths = [];
      await chooseFiles(page, batch);
      for (const filePath of batch) {
        const refusal = await getExpectedRefusal(filePath);
        if (refusal === undefined) {
          acceptedPaths.push(filePath);
        } else {
          await expect(page.getByText(`${path.basename(filePath)} ${refusal}`)).toBeVisible();
        }
      }
      await expect(getTrayPhotos(page)).toHaveCount(acceptedPaths.length);
      await identifyTray(page);
      const uploads = await getLatestUploads(page);
      for (const [index, filePath] of acceptedPaths.entries()) {
        await expectUploadMatches(uploads[index], filePath, path.basename(filePath));
      }
      await page.goBack();
    }
  });
});
