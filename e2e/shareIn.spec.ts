import { expect, type Page } from '@playwright/test';

import { createPhotoFile, getTrayPhotos } from './support/identifySteps';
import { openAreaPicker } from './support/mapSteps';
import { test } from './support/standInTest';

const PDF_FILE = {
  name: 'report.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

async function transferFiles(page: Page, eventName: 'drop' | 'paste', files: (typeof PDF_FILE)[]) {
  const dataTransfer = await page.evaluateHandle(
    (serializedFiles) => {
      const transfer = new DataTransfer();
      for (const { name, mimeType, bytes } of serializedFiles) {
        transfer.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }));
      }
      return transfer;
    },
    files.map(({ buffer, ...file }) => ({ ...file, bytes: [...buffer] })),
  );
  await dataTransfer.evaluate((transfer, name) => {
    const options = { bubbles: true, dataTransfer: transfer, clipboardData: transfer };
    const event =
      name === 'drop' ? new DragEvent(name, options) : new ClipboardEvent(name, options);
    document.body.dispatchEvent(event);
  }, eventName);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/badges');
  await expect(page.getByText('First find')).toBeVisible();
});

for (const eventName of ['drop', 'paste'] as const) {
  test(`opens Identify with the images of a ${eventName} in the tray`, async ({ page }) => {
    await transferFiles(page, eventName, [await createPhotoFile(), await createPhotoFile()]);

    await expect(getTrayPhotos(page)).toHaveCount(2);
  });
}

test('rejects a shared PDF with a message and creates no job', async ({ page, standIns }) => {
  await transferFiles(page, 'drop', [PDF_FILE]);

  await expect(page.getByText(/report\.pdf isn’t a photo/)).toBeVisible();
  await expect(getTrayPhotos(page)).toHaveCount(0);
  expect(await standIns.getRequests('identifyPhotos')).toEqual([]);
  await page.goto('/queue');
  await expect(page.getByText('Nothing waiting')).toBeVisible();
});

test('closes an open sheet when a share arrives', async ({ page }) => {
  await openAreaPicker(page);
  await expect(page.getByRole('dialog')).toBeVisible();

  await transferFiles(page, 'drop', [await createPhotoFile()]);

  await expect(page.getByRole('dialog')).toBeHidden();
});
