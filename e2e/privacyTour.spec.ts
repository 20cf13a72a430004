import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, type Page, type Request, test } from '@playwright/test';

import { addPhoto, createImage, getButton, identifyTray } from './support/identifySteps';
import { openAreaPicker, typeAreaCentre } from './support/mapSteps';
import { deleteEverything, exportAll, followRedFox, readInstallId } from './support/privacySteps';
import { startWebServer } from './support/webServer';
import { startBackendProcess } from '../dev/backendProcess';
import { createTemporaryDatabase } from '../dev/databases';

const TOUR_TIMEOUT_MS = 300_000;
const QUESTION = 'How heavy is the one in my allotment?';
const EXIF_AUTHOR = 'Photographer Name';
const JPEG_SIGNATURE = '\xff\xd8\xff';
const BASE64_JPEG_SIGNATURE = '/9j/';

const requests: Request[] = [];
let appOrigin: string;
let installId: string;
let uploadedBytes: string;
/** The backend's log and temporary files, decoded as Latin-1. */
let backendArtifacts: string;

async function identifyWithLocation(page: Page): Promise<void> {
  // Chromium exposes the file parts of a request body only to a route handler.
  await page.route('**/api/identify', (route) => {
    uploadedBytes = route.request().postDataBuffer()?.toString('latin1') ?? '';
    return route.continue();
  });
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Location' }).click();
  await expect(page.getByRole('checkbox', { name: 'Location' })).toBeChecked();
  const photo = createImage().withExif({
    IFD0: { Artist: EXIF_AUTHOR },
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '47/1 19/1 0/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '123/1 41/1 0/1',
    },
  });
  await addPhoto(page, photo);
  await identifyTray(page);
}

async function runTour(page: Page): Promise<void> {
  await openAreaPicker(page);
  await typeAreaCentre(page, '47.3', '123.7');
  await getButton(page, 'Explore this area').click();
  await expect(page.getByRole('heading', { name: /no records/i })).toBeVisible();

  await identifyWithLocation(page);

  await page.goto('/species');
  await page.getByRole('searchbox').fill('red fox');
  await getButton(page, /^Red Fox/).click();
  await getButton(page, 'Ask').click();
  await page.getByRole('textbox', { name: 'Your question' }).fill(QUESTION);
  await Promise.all([page.waitForResponse('**/ask'), getButton(page, 'Send').click()]);

  await followRedFox(page, '47.3', '123.7');
  await page.goto('/privacy');
  installId = await readInstallId(page);
  await exportAll(page);
  await deleteEverything(page);
  await expect(page.getByText('Everything has been deleted.')).toBeVisible();
}

async function readAllFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => readFile(path.join(entry.parentPath, entry.name), 'latin1')),
  );
}

// The tests share one tour, so they must run in one worker.
test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ browser }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'spoorbook-tour-'));
  const database = await createTemporaryDatabase();
  const backend = await startBackendProcess({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'debug',
    MODEL_CACHE_DIRECTORY: temporaryDirectory,
    TMPDIR: temporaryDirectory,
    TSX_DISABLE_CACHE: '1',
  });
  const webServer = await startWebServer('real', backend.url);
  appOrigin = webServer.url;
  const context = await browser.newContext({
    baseURL: appOrigin,
    permissions: ['geolocation'],
    geolocation: { latitude: 47.3167, longitude: 123.6833 },
  });
  context.on('request', (request) => requests.push(request));
  try {
    await runTour(await context.newPage());
    backendArtifacts = [backend.getOutput(), ...(await readAllFiles(temporaryDirectory))].join(
      '\n',
    );
  } finally {
    await context.close();
    webServer.close();
    await backend.stop();
    await database.drop();
    await rm(temporaryDirectory, { recursive: true });
  }
});

test('the backend logs the routes of the tour', () => {
  for (const route of ['/identify', '/explore', '/taxa/:id/ask', '/follows/:id']) {
    expect(backendArtifacts).toContain(`"route":"${route}"`);
  }
});

test('the backend keeps no photo bytes', () => {
  expect(backendArtifacts).not.toContain(JPEG_SIGNATURE);
  expect(backendArtifacts).not.toContain(BASE64_JPEG_SIGNATURE);
});

test('the backend keeps no coordinates', () => {
  expect(backendArtifacts).not.toMatch(/47\.3|123\.[67]/);
});

test('the backend keeps no question', () => {
  expect(backendArtifacts).not.toContain('allotment');
});

test('the backend keeps no install ID', () => {
  expect(backendArtifacts).not.toContain(installId);
});

test('the backend keeps no client address', () => {
  expect(backendArtifacts).not.toContain('127.0.0.1');
});

test('the app contacts no other origin', () => {
  const origins = requests.map((request) => new URL(request.url()).origin);

  expect(new Set(origins)).toEqual(new Set([appOrigin]));
});

test('the app sends the install ID to /follows routes only', () => {
  const resources = requests
    .filter((request) => 'x-install-id' in request.headers())
    .map((request) => new URL(request.url()).pathname.split('/')[2]);

  expect(new Set(resources)).toEqual(new Set(['follows']));
});

test('the upload is a JPEG without EXIF', () => {
  expect(uploadedBytes).toContain(JPEG_SIGNATURE);
  expect(uploadedBytes).not.toMatch(new RegExp(`Exif\0|${EXIF_AUTHOR}`));
});

test('the upload carries the rounded position of the photo', () => {
  expect(uploadedBytes).toMatch(/name="lat"\s+47\.3\s.*name="lon"\s+123\.7\s/s);
});
