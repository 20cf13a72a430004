import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};
  await mouse.move(320, y + height / 2);
  await mouse.down();
  await mouse.move(120, y + height / 2, { steps: 10 });
  await mouse.up();
}
