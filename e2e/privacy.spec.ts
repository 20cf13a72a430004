import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { getButton } from './support/identifySteps';
import {
  deleteEverything,
  exportAll,
  followRedFox,
  openMoreScreen,
  readInstallId,
  restoreFromExport,
} from './support/privacySteps';
import { seedEntries } from './support/seedEntries';
import { test } from './support/standInTest';
import { BADGER, GREY_HERON, RED_FOX } from '../dev/stand-ins/taxa';

const NOTE = 'Seen behind the old mill';
const DONE_MESSAGE = 'Everything has been deleted.';

/** Returns the content of every file that the origin stores, as one string. */
function readOriginFiles(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const directories = [await navigator.storage.getDirectory()];
    let content = '';
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') {
          directories.push(handle);
        } else {
          content += `${handle.name}\n${await (await handle.getFile()).text()}\n`;
        }
      }
    }
    return content;
  });
}

async function openDex(page: Page): Promise<void> {
  await page.getByRole('link', { name: /back/i }).click();
  await page.getByRole('tab', { name: 'Dex' }).click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/dex');
  await expect(page.getByText('No animals yet')).toBeVisible();
  await seedEntries(
    page,
    [RED_FOX, BADGER, GREY_HERON].map((taxon) => ({ taxon, photoCount: 1, note: NOTE })),
  );
});

test('acceptance check 9: exports 3 entries and 3 image files', async ({ page }) => {
  await openMoreScreen(page, 'Privacy centre');

  const members = unzipSync(await readFile(await exportAll(page)));

  expect(JSON.parse(strFromU8(members['data.json'] ?? new Uint8Array())).entries).toHaveLength(3);
  expect(Object.keys(members).filter((path) => path.endsWith('.jpg'))).toHaveLength(3);
});

test('acceptance check 10: empties the Dex and changes the install ID', async ({
  page,
  standIns,
}) => {
  await followRedFox(page, '51.5', '-0.2');
  await openMoreScreen(page, 'Privacy centre');
  const oldInstallId = await readInstallId(page);

  await deleteEverything(page);

  await expect(page.getByText(DONE_MESSAGE)).toBeVisible();
  expect(await standIns.getRequests('deleteAllFollows')).toEqual([{ installId: oldInstallId }]);
  await expect.poll(() => readInstallId(page)).not.toBe(oldInstallId);
  await openDex(page);
  await expect(page.getByText('No animals yet')).toBeVisible();
});

test('a wipe leaves no note, photo or export in storage', async ({ page }) => {
  await openMoreScreen(page, 'Privacy centre');
  await exportAll(page);
  const traces = [NOTE, '.jpg', '.zip', await readInstallId(page)];
  const listStoredTraces = async () => {
    const content = await readOriginFiles(page);
    return traces.filter((trace) => content.includes(trace));
  };
  expect(await listStoredTraces()).toEqual(traces);

  await deleteEverything(page);
  await expect(page.getByText(DONE_MESSAGE)).toBeVisible();

  // A read fails if the app writes to the new database at the same time.
  await expect(async () => expect(await listStoredTraces()).toEqual([])).toPass();
});

test('a wipe clears the state of mounted screens', async ({ page }) => {
  await page.getByRole('searchbox').fill('old mill');
  await openMoreScreen(page, 'Privacy centre');

  await deleteEverything(page);
  await expect(page.getByText(DONE_MESSAGE)).toBeVisible();
  await seedEntries(page, [{ taxon: RED_FOX }]);
  await openDex(page);

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a deletion stays pending across a restart until the backend confirms', async ({
  page,
  standIns,
}) => {
  await followRedFox(page, '51.5', '-0.2');
  await standIns.setScenario({
    deleteAllFollows: { failure: { reason: 'network', message: 'Network Error' } },
  });
  await openMoreScreen(page, 'Privacy centre');
  await deleteEverything(page);
  await expect(page.getByText(/^Deletion pending/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Deletion pending/)).toBeVisible();
  await standIns.setScenario({});
  await getButton(page, 'Try again').click();

  await expect(page.getByText(DONE_MESSAGE)).toBeVisible();
});

test('a restore after a wipe shows the entries with their thumbnails', async ({ page }) => {
  await openMoreScreen(page, 'Privacy centre');
  const archivePath = await exportAll(page);
  await deleteEverything(page);
  await expect(page.getByText(DONE_MESSAGE)).toBeVisible();

  await restoreFromExport(page, archivePath);

  await expect(page.getByText('Restored 3 sightings, 3 photos.')).toBeVisible();
  await openDex(page);
  await expect(page.getByTestId('dex-list').locator('img')).toHaveCount(3);
});
