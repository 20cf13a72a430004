import { expect, type Page } from '@playwright/test';

import { dragOnMap } from './support/mapSteps';
import { test } from './support/standInTest';

const TRIANGLE = [
  { x: 100, y: 80 },
  { x: 280, y: 80 },
  { x: 100, y: 260 },
];

function getMap(page: Page) {
  return page.getByLabel('Map of the survey area');
}

async function drawPolygon(page: Page, corners: { x: number; y: number }[]): Promise<void> {
  await page.getByRole('button', { name: 'Clear' }).click();
  for (const position of corners) {
    await getMap(page).click({ position });
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('button', { name: '1 km square' }).click();
});

test('a 1 km square at 100 m spacing and 4 km/h takes 11 km and 2 h 45 min, with no request', async ({
  page,
}) => {
  await page.getByRole('textbox', { name: 'Transect spacing' }).fill('100');
  await page.getByRole('textbox', { name: 'Walking speed' }).fill('4');
  await page.getByRole('textbox', { name: 'Stops' }).fill('0');

  await expect(page.getByText('11 km', { exact: true })).toBeVisible();
  await expect(page.getByText('2 h 45 min', { exact: true })).toBeVisible();
  await expect(page.getByText('Simulation only')).toBeVisible();
  expect(await page.evaluate(() => globalThis.standInRequestLog)).toEqual([]);
});

test('accepts a decimal comma', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Walking speed' }).fill('5,5');

  await expect(page.getByText('2 h', { exact: true })).toBeVisible();
});

test('shows the limits and no result for a value out of range', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Transect spacing' }).fill('5');

  await expect(page.getByText('Enter a number from 10 to 500.')).toBeVisible();
  await expect(page.getByText('Estimated time')).toBeHidden();
});

test('refuses a self-crossing polygon until the corner is undone', async ({ page }) => {
  await drawPolygon(page, [...TRIANGLE, { x: 280, y: 260 }]);
  await expect(page.getByText('The outline crosses itself')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('Estimated time')).toBeVisible();
});

test('recalculates when a corner is dragged', async ({ page }) => {
  await drawPolygon(page, TRIANGLE);
  const coverage = page.getByText(/transects over/);
  const previousText = await coverage.innerText();

  await dragOnMap(getMap(page), TRIANGLE[2], { x: 100, y: 160 });

  await expect(coverage).not.toHaveText(previousText);
});

test('zooms in with a pinch', async ({ page, context }) => {
  await expect(page.getByLabel('Scale: 200 m')).toBeVisible();
  const { x, y, width } = await getMap(page).boundingBox();
  const getTouchPoints = (spread: number) =>
    [-spread, spread].map((offset) => ({ x: x + width / 2 + offset, y: y + 170 }));
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(10),
  });
  for (let spread = 15; spread <= 120; spread += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByLabel(/^Scale: (20|50|100) m$/)).toBeVisible();
});
