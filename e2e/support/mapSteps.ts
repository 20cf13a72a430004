import type { Locator, Page } from '@playwright/test';

interface MapPoint {
  x: number;
  y: number;
}

/** Drags between two points, given in pixels from the top left corner of `map`. */
export async function dragOnMap(map: Locator, start: MapPoint, end: MapPoint): Promise<void> {
  await map.dragTo(map, { sourcePosition: start, targetPosition: end, steps: 10 });
}

export async function openAreaPicker(page: Page): Promise<void> {
  await page.goto('/explore');
  await page.getByRole('button', { name: 'Choose an area' }).click();
}

export async function typeAreaCentre(page: Page, lat: string, lon: string): Promise<void> {
  await page.getByLabel('Latitude').fill(lat);
  await page.getByLabel('Longitude').fill(lon);
}
