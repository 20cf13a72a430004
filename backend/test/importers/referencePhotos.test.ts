import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import request from 'supertest';
import { describe, expect, it } from 'vitest';

import { formatTable, getSkippedCounts, RED_FOX_ID, setUpImportFixture } from './importFixture';
import { formatArchiveDescriptor } from './sampleFiles';
import { openDownload } from '../../src/importers/input/download';

const LOOPBACK_DOWNLOAD_OPTIONS = { downloadPhotos: true, openPhotoUrl: openDownload };

const { getApp, importFiles, serveFiles, getTaxon, searchTaxa, hashTables } =
  setUpImportFixture('file');

/** Returns a 2000 × 1000 JPEG whose EXIF orientation makes it a portrait. */
function createPhoto(red = 0): Promise<Buffer> {
  return sharp({
    create: { width: 2000, height: 1000, channels: 3, background: { r: red, g: 0, b: 0 } },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function formatCredits(...rows: object[]): string {
  const defaultRow = {
    file: 'fox.jpg',
    scientific_name: 'Vulpes vulpes',
    author: 'Zoë Ng',
    licence: 'CC BY 4.0',
  };
  return formatTable(rows.map((row) => ({ ...defaultRow, ...row })));
}

async function importPhoto(row: object = {}, options = {}) {
  const photo = await createPhoto();
  return importFiles(
    {
      'photos/credits.csv': formatCredits(row),
      'photos/fox.jpg': photo,
      'photos/damaged.jpg': photo.subarray(0, 2000),
      'outside.jpg': photo,
    },
    options,
  );
}

async function listPhotoFacts(taxonId = RED_FOX_ID) {
  return (await getTaxon(taxonId)).facts.filter(({ kind }) => kind === 'photo');
}

async function getServedMetadata(query = '') {
  const [fact] = await listPhotoFacts();
  const response = await request(getApp().app)
    .get(fact.value + query)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

describe('serving', () => {
  it('returns the photo upright and at most 1024 px long', async () => {
    await importPhoto();

    expect(await getServedMetadata()).toMatchObject({ width: 512, height: 1024 });
  });

  it('returns no EXIF data', async () => {
    await importPhoto();

    expect((await getServedMetadata()).exif).toBeUndefined();
  });

  it('resizes to the requested width', async () => {
    await importPhoto();

    expect(await getServedMetadata('?width=100')).toMatchObject({ width: 100, height: 200 });
  });

  it.each([
    [404, `${randomUUID()}.jpg`],
    [400, `${randomUUID()}.jpg?width=wide`],
  ])('answers %i to an unknown photo or invalid width', async (expectedStatus, pathEnd) => {
    const response = await request(getApp().app).get(`/reference-photos/${pathEnd}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('credits table', () => {
  it('credits the author, source and licence', async () => {
    await importPhoto({ source_url: 'https://example.org/1' });

    expect(await listPhotoFacts()).toMatchObject([
      { source: 'Zoë Ng, https://example.org/1', licence: 'CC BY 4.0' },
    ]);
  });

  it.each([
    [{ licence: 'CC BY-NC' }, 'non-commercial licence (see --allow-non-commercial)'],
    [{ licence: 'All rights reserved' }, 'no open licence'],
    [{ author: '' }, 'licence requires an author'],
    [{ file: '../outside.jpg' }, 'file missing or unreadable'],
    [{ file: 'damaged.jpg' }, 'damaged image or unsupported image format'],
  ])('skips a row with %o', async (row, expectedReason) => {
    expect(getSkippedCounts(await importPhoto(row))).toEqual({ [expectedReason]: 1 });
  });

  it('admits a non-commercial photo on request', async () => {
    await importPhoto({ licence: 'CC BY-NC' }, { allowNonCommercial: true });

    expect(await listPhotoFacts()).toMatchObject([{ licence: 'CC BY-NC' }]);
  });

  it("puts a dog on the dog's page when it is named as a subspecies of the wolf", async () => {
    await importPhoto({ scientific_name: 'Canis lupus familiaris' });

    const [dog] = await searchTaxa('dog');
    expect(await listPhotoFacts(dog.id)).toHaveLength(1);
  });

  it('changes nothing when repeated', async () => {
    await importPhoto();
    const hashesBefore = await hashTables();

    await importPhoto();

    expect(await hashTables()).toEqual(hashesBefore);
  });

  it('applies a corrected credit to the stored photo', async () => {
    await importPhoto();
    const [fact] = await listPhotoFacts();

    await importPhoto({ author: 'Ann Lee' });

    expect(await listPhotoFacts()).toEqual([{ ...fact, source: 'Ann Lee' }]);
  });

  it('stores at most 8 photos of a species', async () => {
    const files: Record<string, Buffer> = {};
    for (let index = 0; index < 10; index++) {
      files[`${index}.jpg`] = await createPhoto(index * 20);
    }

    await importFiles({
      ...files,
      credits: formatCredits(...Object.keys(files).map((file) => ({ file }))),
    });

    expect(await listPhotoFacts()).toHaveLength(8);
  });
});

describe('multimedia table', () => {
  async function createArchive() {
    const { url, requestedPaths } = await serveFiles({ 'fox.jpg': await createPhoto() });
    const files = {
      'meta.xml': formatArchiveDescriptor(
        { rowType: 'Occurrence', location: 'core.csv', terms: ['species', 'basisOfRecord'] },
        {
          rowType: 'Multimedia',
          location: 'media.csv',
          terms: ['identifier', 'creator', 'license'],
        },
      ),
      'core.csv': '1,Vulpes vulpes,HUMAN_OBSERVATION\n2,Vulpes vulpes,PRESERVED_SPECIMEN\n',
      'media.csv': [
        `1,${url}/fox.jpg,Ann Lee,http://creativecommons.org/licenses/by/4.0/`,
        `1,${url}/missing.jpg,Ann Lee,CC0`,
        `1,${url}/reserved.jpg,Ann Lee,`,
        `2,${url}/skull.jpg,Ann Lee,CC0`,
      ].join('\n'),
    };
    return { files, requestedPaths };
  }

  it('downloads nothing by default', async () => {
    const { files, requestedPaths } = await createArchive();

    await importFiles(files);

    expect(requestedPaths).toEqual([]);
  });

  it('downloads open photos of living animals on request', async () => {
    const { files } = await createArchive();

    const report = await importFiles(files, LOOPBACK_DOWNLOAD_OPTIONS);

    expect(await listPhotoFacts()).toMatchObject([{ source: 'Ann Lee', licence: 'CC BY 4.0' }]);
    expect(getSkippedCounts(report)).toEqual({
      'download failed': 1,
      'no open licence': 1,
      'not a living animal of a species in the catalogue': 1,
    });
  });

  it('does not request a photo from a private address by default', async () => {
    const { files, requestedPaths } = await createArchive();

    await importFiles(files, { downloadPhotos: true });

    expect(requestedPaths).toEqual([]);
  });

  it('downloads a photo only once', async () => {
    const { files, requestedPaths } = await createArchive();

    await importFiles(files, LOOPBACK_DOWNLOAD_OPTIONS);
    await importFiles(files, LOOPBACK_DOWNLOAD_OPTIONS);

    expect(requestedPaths.filter((requestedPath) => requestedPath === '/fox.jpg')).toHaveLength(1);
  });
});
