import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { EntrySeed, SeedImage } from '../../dev/entrySeed';

const IMAGE_COLORS = ['sienna', 'seagreen', 'steelblue'];

async function createPlainImage(background: string): Promise<SeedImage> {
  const size = { width: 320, height: 240 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { ...size, jpegBytes: new Uint8Array(jpeg) };
}

/** Adds entries to the stand-in app that is open in `page`, and returns their ids. */
export async function seedEntries(
  page: Page,
  seeds: EntrySeed[],
  images?: SeedImage[],
): Promise<string[]> {
  await page.waitForFunction(() => 'seedEntries' in globalThis);
  return page.evaluate((input) => globalThis.seedEntries(input.seeds, input.images), {
    seeds,
    images: images ?? (await Promise.all(IMAGE_COLORS.map(createPlainImage))),
  });
}
