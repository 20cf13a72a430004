import { expect, test } from '@playwright/test';

import { seedEntries } from './support/seedEntries';
import { startWebServer } from './support/webServer';
import { RED_FOX } from '../dev/stand-ins/taxa';

test.use({ serviceWorkers: 'allow' });

test('shows the Dex after a reload without a connection', async ({ page, context }) => {
  // The test stops its own server, because offline emulation does not cover every worker.
  const webServer = await startWebServer('stand-ins');
  try {
    await page.goto(`${webServer.url}/dex`);
    await seedEntries(page, [{ taxon: RED_FOX, photoCount: 1 }]);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  } finally {
    webServer.close();
  }
  await context.setOffline(true);
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));

  await page.reload();

  const list = page.getByTestId('dex-list');
  await expect(list.getByText('Red Fox')).toBeVisible();
  await expect(list.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  // The reload can abort the previous page's request for the blob: URL of a thumbnail.
  expect(failedUrls.filter((url) => !url.startsWith('blob:'))).toEqual([]);
});
