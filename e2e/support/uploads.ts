import type { Page } from '@playwright/test';

/** Returns the photos of the latest identification request that the stand-in received. */
export async function getLatestUploads(page: Page): Promise<Buffer[]> {
  const uploads = await page.evaluate(() => {
    const request = globalThis.standInRequestLog.findLast(
      ({ operation }) => operation === 'identifyPhotos',
    );
    const photos = request?.parameters.photos as Blob[];
    return Promise.all(photos.map(async (photo) => new Uint8Array(await photo.arrayBuffer())));
  });
  return uploads.map((bytes) => Buffer.from(bytes));
}
