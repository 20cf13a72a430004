import { Directory, Paths } from 'expo-file-system';
import { strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import type { ArchiveData } from '~/lib/archive/archiveData';
import { deleteEverything } from '~/stores/wipe';

import { RED_FOX } from '../../../dev/stand-ins/taxa';
import {
  exportArchive,
  readDataJson,
  readDeviceState,
  readTextMember,
  replaceMembers,
  restoreArchive,
} from '../support/archives';
import { seedEntriesWithPhotos } from '../support/userData';

const SUCCESS_MESSAGE = 'Restored 1 sighting, 2 photos.';

let archive: Uint8Array;
let data: ArchiveData;

beforeEach(async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 2 }]);
  archive = await exportArchive();
  data = readDataJson(archive);
  await deleteEverything();
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);
});

function renameMembers(getPath: (path: string) => string): Unzipped {
  const members = Object.entries(unzipSync(archive));
  return Object.fromEntries(members.map(([path, bytes]) => [getPath(path), bytes]));
}

function replaceData(changes: Partial<ArchiveData>): Uint8Array {
  return replaceMembers(archive, { 'data.json': JSON.stringify({ ...data, ...changes }) });
}

function corruptLastPhoto(): Uint8Array {
  const jpegOffset = Buffer.from(archive).lastIndexOf(Buffer.from('ffd8ffdb', 'hex'));
  return archive.map((byte, offset) => (offset === jpegOffset + 100 ? byte ^ 1 : byte));
}

function listFileUris(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listFileUris(item) : item.uri));
}

it.each<[string, () => Unzipped]>([
  ['an outer directory', () => renameMembers((path) => `Mein Export für später/${path}`)],
  ['backslash separators', () => renameMembers((path) => `export/${path}`.replaceAll('/', '\\'))],
  [
    'macOS metadata',
    () => ({
      '__MACOSX/export/._manifest.json': strToU8('resource fork'),
      'export/.DS_Store': strToU8('Finder data'),
      ...renameMembers((path) => `export/${path}`),
    }),
  ],
])('restores an export that was zipped again with %s', async (_description, createMembers) => {
  expect((await restoreArchive(zipSync(createMembers())))?.message).toBe(SUCCESS_MESSAGE);
});

it.each<[string, () => Uint8Array, RegExp]>([
  ['an empty file', () => new Uint8Array(), /isn’t a Spoorbook export/],
  ['a PDF', () => strToU8('%PDF-1.7 and some more text'), /isn’t a Spoorbook export/],
  [
    'a ZIP of another app',
    () => zipSync({ 'manifest.json': strToU8('{"name":"other"}') }),
    /isn’t a Spoorbook export/,
  ],
  ['a truncated export', () => archive.slice(0, archive.length / 2), /damaged or incomplete/],
  ['a photo with one wrong bit', corruptLastPhoto, /damaged: photos\/.+\.jpg can’t be read/],
  [
    'an export without one of its photos',
    () => replaceMembers(archive, { [data.photos[1]?.file ?? '']: undefined }),
    /photos\/.+\.jpg is missing/,
  ],
  [
    'an export without data.json',
    () => replaceMembers(archive, { 'data.json': undefined }),
    /data\.json is missing/,
  ],
  [
    'malformed JSON',
    () => replaceMembers(archive, { 'data.json': '{"entries":[' }),
    /data\.json can’t be read/,
  ],
  ['a reference to an absent taxon', () => replaceData({ taxa: [] }), /data\.json can’t be read/],
  [
    'a photo id that is a path',
    () => {
      const json = readTextMember(archive, 'data.json');
      const photoId = data.photos[0]?.id ?? '';
      return replaceMembers(archive, {
        'data.json': json.replaceAll(`"${photoId}"`, '"../outside"'),
      });
    },
    /data\.json can’t be read/,
  ],
  [
    'a newer format version',
    () =>
      replaceMembers(archive, {
        'manifest.json': '{"format":"spoorbook-export","formatVersion":2}',
      }),
    /newer version of Spoorbook/,
  ],
  [
    'two exports in one ZIP',
    () =>
      zipSync({ ...renameMembers((path) => `a/${path}`), ...renameMembers((path) => `b/${path}`) }),
    /more than one export/,
  ],
])('refuses %s by name and changes nothing', async (_description, createFile, expectedMessage) => {
  const expectedState = await readDeviceState();

  const outcome = await restoreArchive(createFile());

  expect(outcome).toEqual({ isFailure: true, message: expect.stringMatching(expectedMessage) });
  expect(outcome?.message).toMatch(/^picked\.zip /);
  expect(await readDeviceState()).toEqual(expectedState);
});

it('writes nothing outside the photo directory, whatever the member paths are', async () => {
  const photos = data.photos.map((photo) => ({ ...photo, file: '../outside.jpg' }));

  const outcome = await restoreArchive(
    replaceMembers(replaceData({ photos }), { '../outside.jpg': 'a', '/absolute.jpg': 'b' }),
  );

  const fileUris = [Paths.document, Paths.cache].flatMap(listFileUris);
  expect(outcome?.message).toBe(SUCCESS_MESSAGE);
  expect(fileUris.filter((uri) => !/\/document\/photos\/[\da-f-]{36}\./.test(uri))).toEqual([]);
});
