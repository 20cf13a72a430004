import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREEN_STEPS } from './support/screenSteps';
import { test } from './support/standInTest';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'tab', 'searchbox']
  .map((role) => `[role="${role}"]:visible`)
  .join(',');

test.use({ viewport: { width: 360, height: 640 } });

async function listWcagViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.innerText),
      MIN_TARGET_SIZE_PX,
    );
}

for (const [screenName, openScreen] of Object.entries(SCREEN_STEPS)) {
  test(`${screenName} has no WCAG violation in either theme`, async ({ page }) => {
    await openScreen(page);

    // Polling lets fades and the theme change finish, since they affect the measured contrast.
    await expect.poll(() => listWcagViolations(page, 'light')).toEqual([]);
    await expect.poll(() => listWcagViolations(page, 'dark')).toEqual([]);
  });

  test(`${screenName} has no control under 44 points`, async ({ page }) => {
    await openScreen(page);

    expect(await listSmallControls(page)).toEqual([]);
  });
}
