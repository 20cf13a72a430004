import { errorResponseSchema, INSTALL_ID_HEADER } from '@spoorbook/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type BackendProcess, startBackendProcess } from '../../../dev/backendProcess';
import { createTestContext, type TestContext } from '../support/testContext';

type Fields = Record<string, unknown>;

const UUID = '6f1f0c52-7d0e-4c57-9a55-0d5c1f6f3b11';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

let context: TestContext;
let backend: BackendProcess;

beforeAll(async () => {
  context = await createTestContext();
  backend = await startBackendProcess({
    DATABASE_URL: context.settings.DATABASE_URL,
    IDENTIFY_THREAD_COUNT: '1',
  });
});

afterAll(async () => {
  await backend.stop();
  await context.close();
});

function sendJson(method: string, path: string, body?: Fields, installId: unknown = UUID) {
  return fetch(backend.url + path, {
    method,
    headers: { 'Content-Type': 'application/json', [INSTALL_ID_HEADER]: String(installId) },
    body: body && JSON.stringify(body),
  });
}

function sendQuery(path: string, query: Fields) {
  return sendJson('GET', `${path}?${new URLSearchParams(query as Record<string, string>)}`);
}

function sendPhotos(photos: Uint8Array[], fields: Fields = {}) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  photos.forEach((bytes) => formData.append('photos', new Blob([bytes]), 'photo.jpg'));
  return fetch(`${backend.url}/identify`, { method: 'POST', body: formData });
}

function createJpeg(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Asserts that each generated value gets a 4xx response whose message matches `cause`. */
async function expectClientErrors<Value>(
  values: fc.Arbitrary<Value>,
  sendValue: (value: Value) => Promise<Response>,
  cause: string | RegExp,
): Promise<void> {
  const property = fc.asyncProperty(values, async (value) => {
    const response = await sendValue(value);
    expect(String(response.status)).toMatch(/^4/);
    expect(errorResponseSchema.parse(await response.json()).error.message).toMatch(cause);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}

const textWithNul = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('\0'));
const oversizedText = fc.integer({ min: 301, max: 3000 }).map((length) => 'x'.repeat(length));
const invalidText = fc.oneof(textWithNul, oversizedText, fc.constant(' '));
const nonScalar = fc.constantFrom(null, true, [], {}, { nested: ['value'] });
const outOfRangeNumber = fc.constantFrom(-1e9, 99_999, 2 ** 31, 2 ** 53, 1e300);
const invalidNumber = fc.oneof(invalidText, nonScalar, outOfRangeNumber);
const offGridCoordinate = fc.integer({ min: -800, max: 800 }).map((index) => index / 10 + 0.03);
const invalidCoordinate = fc.oneof(invalidNumber, offGridCoordinate);
const invalidCursor = fc.oneof(invalidText, fc.constantFrom('2026-02-30T00:00:00Z', '1'));

const EXPLORE_QUERY = { month: 5, lat: 51.5, lon: -0.2, radiusKm: 50 };
const FOLLOW_BODY = { taxonId: '180604', centreLat: 51.5, centreLon: -0.2, radiusKm: 50 };

it.each([
  ['/taxa', 'q', {}, invalidText],
  ['/taxa/180604/records', 'year_from', {}, invalidNumber],
  ['/taxa/180604/records', 'year_to', {}, invalidNumber],
  ['/taxa/180604/records', 'months', {}, invalidNumber],
  ['/explore', 'month', EXPLORE_QUERY, invalidNumber],
  ['/explore', 'lat', EXPLORE_QUERY, invalidCoordinate],
  ['/explore', 'lon', EXPLORE_QUERY, invalidCoordinate],
  ['/explore', 'radiusKm', EXPLORE_QUERY, invalidNumber],
  ['/follows/updates', 'since', {}, invalidCursor],
  [`/follows/${UUID}/records`, 'since', {}, invalidCursor],
  [`/reference-photos/${UUID}.jpg`, 'width', {}, fc.oneof(invalidText, outOfRangeNumber)],
])('GET %s rejects an invalid %s parameter', (path, field, validQuery, values) =>
  expectClientErrors(values, (value) => sendQuery(path, { ...validQuery, [field]: value }), field),
);

it.each([
  ['POST', '/taxa/180604/ask', 'question', {}, fc.oneof(invalidText, nonScalar, fc.integer())],
  ['PUT', `/follows/${UUID}`, 'taxonId', FOLLOW_BODY, invalidNumber],
  ['PUT', `/follows/${UUID}`, 'centreLat', FOLLOW_BODY, invalidCoordinate],
  ['PUT', `/follows/${UUID}`, 'centreLon', FOLLOW_BODY, invalidCoordinate],
  ['PUT', `/follows/${UUID}`, 'radiusKm', FOLLOW_BODY, invalidNumber],
])('%s %s rejects an invalid %s field', (method, path, field, validBody, values) =>
  expectClientErrors(
    values,
    (value) => sendJson(method, path, { ...validBody, [field]: value }),
    field,
  ),
);

it.each([
  ['POST', '/taxa/180604/ask'],
  ['PUT', `/follows/${UUID}`],
])('%s %s rejects an oversized body', (method, path) =>
  expectClientErrors(
    fc.integer({ min: 10_000, max: 5_000_000 }),
    (length) => sendJson(method, path, { padding: 'x'.repeat(length) }),
    'too large',
  ),
);

it.each([
  ['GET', '/taxa/:id', undefined],
  ['GET', '/taxa/:id/records', undefined],
  ['POST', '/taxa/:id/ask', { question: 'How heavy is it?' }],
  ['GET', '/reference-photos/:id.jpg', undefined],
  ['PUT', '/follows/:id', FOLLOW_BODY],
  ['DELETE', '/follows/:id', undefined],
  ['GET', '/follows/:id/records', undefined],
])('%s %s rejects an invalid id', (method, path, body) =>
  expectClientErrors(
    invalidText,
    (id) => sendJson(method, path.replace(':id', encodeURIComponent(id)), body),
    /^id:/,
  ),
);

it.each([
  ['GET', '/follows/updates', undefined],
  ['GET', `/follows/${UUID}/records`, undefined],
  ['PUT', `/follows/${UUID}`, FOLLOW_BODY],
  ['DELETE', `/follows/${UUID}`, undefined],
  ['DELETE', '/follows', undefined],
])('%s %s rejects an invalid install ID', (method, path, body) =>
  expectClientErrors(
    fc.string(),
    (installId) => sendJson(method, path, body, installId),
    INSTALL_ID_HEADER,
  ),
);

describe('POST /identify', () => {
  let validPhoto: Buffer;

  beforeAll(async () => {
    validPhoto = await createJpeg(640, 480);
  });

  it('rejects more than 5 photos', () =>
    expectClientErrors(
      fc.integer({ min: 6, max: 30 }),
      (photoCount) => sendPhotos(Array(photoCount).fill(validPhoto)),
      /\b5\b/,
    ));

  it('rejects bytes that are not an image', () =>
    expectClientErrors(fc.uint8Array(), (bytes) => sendPhotos([bytes]), 'JPEG'));

  it('rejects a truncated JPEG', () =>
    expectClientErrors(
      fc.integer({ min: 3, max: 1000 }),
      (length) => sendPhotos([validPhoto.subarray(0, length)]),
      'JPEG',
    ));

  it('rejects a photo whose long side exceeds 1024 px', () =>
    expectClientErrors(
      fc.integer({ min: 1025, max: 9000 }),
      async (width) => sendPhotos([await createJpeg(width, 480)]),
      '1024',
    ));

  it('rejects an oversized file', () =>
    expectClientErrors(
      fc.integer({ min: 6_000_000, max: 12_000_000 }),
      (byteCount) => sendPhotos([new Uint8Array(byteCount)]),
      /large|bytes|MB|MiB/,
    ));

  it.each(['lat', 'lon'])('rejects an invalid %s field', (field) =>
    expectClientErrors(
      invalidCoordinate,
      (value) => sendPhotos([validPhoto], { lat: 51.5, lon: -0.2, [field]: value }),
      field,
    ),
  );
});
