import sharp from 'sharp';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createImage,
  createJpeg,
  createLoadedApp,
  identifyPhotos,
  postPhotos,
} from './support/photos';
import { sumValues } from './support/taxonomies';
import { DEVELOPMENT_MODEL_DIRECTORY } from '../../../dev/environment';
import { getTaxaByKey } from '../../src/db/taxa';
import type { TestApp } from '../support/testApp';

let testApp: TestApp;
let jpeg: Buffer;

beforeAll(async () => {
  testApp = await createLoadedApp(DEVELOPMENT_MODEL_DIRECTORY);
  jpeg = await createJpeg();
});
afterAll(() => testApp.close());

function drawDaisy(): Promise<Buffer> {
  const petals = Array.from(
    { length: 22 },
    (_item, index) =>
      `<ellipse cy="-100" rx="15" ry="70" fill="#fff" stroke="#ccc" transform="rotate(${(index * 360) / 22})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-200 -200 400 400">${petals.join('')}<circle r="45" fill="#f2c014"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#2c5a22' }).blur(1.5).jpeg().toBuffer();
}

async function expectRefusal(pendingRequest: request.Test, status: number, message: string) {
  const response = await pendingRequest;
  expect([response.status, response.body.error?.message]).toEqual([
    status,
    expect.stringContaining(message),
  ]);
}

describe('POST /identify with the development model', () => {
  it('answers five photos, each with probabilities that sum to 1', async () => {
    const uploads = await Promise.all(
      ['red', 'green', 'blue', 'black', 'white'].map((colour) => createJpeg(colour)),
    );
    const { photos } = await identifyPhotos(testApp, uploads);
    const totals = photos.map(
      ({ candidates, notAnimal }) =>
        notAnimal + sumValues(candidates.map(({ confidence }) => confidence)),
    );
    expect(totals).toEqual(Array(5).fill(expect.closeTo(1, 9)));
  });

  it('lists at least six species', async () => {
    const { photos } = await identifyPhotos(testApp, [jpeg]);
    expect(
      photos[0].candidates.filter(({ rank }) => rank === 'species').length,
    ).toBeGreaterThanOrEqual(6);
  });

  it('describes each taxon as the database does', async () => {
    const { taxa } = await identifyPhotos(testApp, [jpeg]);
    const { rows } = await testApp.pool.query('SELECT taxon_key FROM taxa WHERE id = ANY($1)', [
      Object.keys(taxa),
    ]);
    const storedTaxa = await getTaxaByKey(
      testApp.pool,
      rows.map((row) => row.taxon_key),
    );
    expect(taxa).toEqual(
      Object.fromEntries([...storedTaxa.values()].map((taxon) => [taxon.id, taxon])),
    );
  });

  it('answers "no animal" for a daisy', async () => {
    const { photos } = await identifyPhotos(testApp, [await drawDaisy()]);
    expect(photos[0].notAnimal).toBeGreaterThan(0.8);
  });

  it('accepts a photo at both size limits', async () => {
    await postPhotos(testApp, [await createJpeg('gray', 1024, 224)]).expect(200);
  });
});

describe('POST /identify refuses', () => {
  it('a request without photos', () =>
    expectRefusal(postPhotos(testApp, [], { lat: '1', lon: '1' }), 400, '1 to 5 JPEG files'));

  it('a JSON body', () =>
    expectRefusal(
      request(testApp.app).post('/identify').send({ photos: [] }),
      400,
      'multipart/form-data',
    ));

  it('six photos', () => expectRefusal(postPhotos(testApp, Array(6).fill(jpeg)), 400, '1 to 5'));

  it('a file in another field', () =>
    expectRefusal(
      request(testApp.app).post('/identify').attach('image', jpeg, 'a.jpg'),
      400,
      '"photos"',
    ));

  it('a PNG that is named as a JPEG', async () =>
    expectRefusal(
      postPhotos(testApp, [jpeg, await createImage().png().toBuffer()]),
      415,
      'Photo 2 is not a JPEG',
    ));

  it('an empty file', () =>
    expectRefusal(postPhotos(testApp, [Buffer.alloc(0)]), 415, 'not a JPEG'));

  it.each([
    ['header', 20],
    ['pixel data', -200],
  ])('a JPEG that ends within its %s', (_part, end) =>
    expectRefusal(postPhotos(testApp, [jpeg.subarray(0, end)]), 422, 'damaged or incomplete'),
  );

  it.each([
    [1025, 300, 'at most 1024 px'],
    [300, 223, 'at least 224 px'],
  ])('a photo of %i × %i px', async (width, height, message) =>
    expectRefusal(postPhotos(testApp, [await createJpeg('gray', width, height)]), 422, message),
  );

  it('a file over the byte limit', () =>
    expectRefusal(postPhotos(testApp, [Buffer.alloc(5 * 2 ** 20)]), 413, 'at most 4 MiB'));

  it.each([
    [{ lat: '51.5237', lon: '-0.2' }, 'lat: must be on the 0.1° grid'],
    [{ lat: '51.5', lon: 'west' }, 'lon: must be a decimal number'],
    [{ lat: '1'.repeat(101), lon: '0' }, 'lat: Field value too long'],
    [{ lat: '51.5' }, 'must be sent together'],
  ])('the coordinates %o', (fields, message) =>
    expectRefusal(postPhotos(testApp, [jpeg], fields), 400, message),
  );

  it.each([
    ['no boundary', 'multipart/form-data', 'text'],
    ['a malformed part header', 'multipart/form-data; boundary=b', '--b\r\n\0\r\n\r\n\r\n--b--'],
    [
      'no closing boundary',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\ntext',
    ],
  ])('a multipart body with %s', (_description, contentType, body) =>
    expectRefusal(
      request(testApp.app).post('/identify').set('Content-Type', contentType).send(body),
      400,
      'Invalid multipart body',
    ),
  );
});
