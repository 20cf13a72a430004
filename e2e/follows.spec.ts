import { expect } from '@playwright/test';

import { getButton } from './support/identifySteps';
import { followRedFox, openMoreScreen } from './support/privacySteps';
import { test } from './support/standInTest';
import { swipeLeft } from './support/swipeLeft';

test('an open app checks its follows after 12 hours', async ({ page, standIns }) => {
  await page.clock.install();
  await followRedFox(page, '51.5', '-0.2');
  await openMoreScreen(page, 'Follows');
  await getButton(page, 'Check now').click();
  await expect(page.getByText(/^Last checked/)).toBeVisible();
  const previousCount = (await standIns.getRequests('getUpdates')).length;

  await page.clock.fastForward('12:01:00');

  await expect.poll(() => standIns.getRequests('getUpdates')).toHaveLength(previousCount + 1);
});

test('opened records become read, stay on screen, and remain under Earlier', async ({ page }) => {
  await followRedFox(page, '51.5', '-0.2');
  await openMoreScreen(page, 'Follows');
  await getButton(page, 'Check now').click();

  await getButton(page, /^Red Fox.*3 new records/).click();
  await expect(page.getByRole('radio', { name: 'New (3)' })).toBeChecked();
  await expect(page.getByRole('img', { name: '3 new records' })).toBeHidden();
  await expect(page.getByText('November 2025')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'No new records' })).toBeVisible();
  await page.getByRole('radio', { name: 'Earlier (3)' }).click();
  await expect(page.getByText('November 2025')).toBeVisible();
});

test('a swipe and a tap delete a follow on the device and the backend', async ({
  page,
  standIns,
}) => {
  await followRedFox(page, '51.5', '-0.2');
  await openMoreScreen(page, 'Follows');
  const row = getButton(page, /^Red Fox/);

  await swipeLeft(row);
  await getButton(page, 'Delete Red Fox').click();

  await expect(page.getByText('You’re not following anything')).toBeVisible();
  await expect.poll(() => standIns.getRequests('deleteFollow')).toHaveLength(1);
});
