import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { readArchiveData } from '~/db/archive/readArchiveData';
import { readDatabase, writeDatabase } from '~/db/database';
import { deleteEntry, listEntries } from '~/db/entries';
import { listNotebookPages } from '~/db/notebookPages';
import { saveTaxon } from '~/db/taxa';
import { deletePhotoFile, listPhotoFileNames } from '~/platform/photoFiles';
import { createFollow, loadFollows } from '~/stores/follows';
import { sweepPhotoStore } from '~/stores/photos';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';
import { deleteEverything } from '~/stores/wipe';

import { RED_FOX, SAMPLE_TAXA } from '../../../dev/stand-ins/taxa';
import { exportArchive, readDeviceState, restoreArchive } from '../support/archives';
import { LONDON_AREA, seedEntriesWithPhotos, seedUserData } from '../support/userData';

/** The tables that hold device state and not the user's data. */
const UNEXPORTED_TABLES = ['settings', 'follow_deletions'];

const instantArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

const entrySeedArbitrary = fc.record({
  taxon: fc.constantFrom(...SAMPLE_TAXA),
  photoCount: fc.integer({ min: 0, max: 2 }),
  observedAt: instantArbitrary.map((instant) => instant.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length)),
  createdAt: instantArbitrary,
  placeName: fc.option(fc.string({ unit: 'grapheme', minLength: 1 })),
  position: fc.option(
    fc.record({
      lat: fc.integer({ min: -900, max: 900 }).map((index) => index / 10),
      lon: fc.integer({ min: -1800, max: 1799 }).map((index) => index / 10),
    }),
  ),
  note: fc.string({ unit: 'binary', maxLength: 200 }),
  favourite: fc.boolean(),
});

async function editEverything(text: string, updatedAt: string): Promise<void> {
  await writeDatabase(async (db) => {
    await db.execute('UPDATE entries SET note = ?, updated_at = ?', [text, updatedAt]);
    await db.execute('UPDATE notebook_pages SET body = ?, updated_at = ?', [text, updatedAt]);
  });
}

async function listDistinctTexts(): Promise<string[]> {
  const notes = (await readDatabase(listEntries)).map((entry) => entry.note);
  const bodies = (await readDatabase(listNotebookPages)).map((page) => page.body);
  return [...new Set([...notes, ...bodies])];
}

it('gives back an identical Dex after export and wipe', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(entrySeedArbitrary, { maxLength: 8 }), async (seeds) => {
      await deleteEverything();
      await seedEntriesWithPhotos(seeds);
      const expectedState = await readDeviceState(UNEXPORTED_TABLES);
      const archive = await exportArchive();
      await deleteEverything();

      await restoreArchive(archive);

      expect(await readDeviceState(UNEXPORTED_TABLES)).toEqual(expectedState);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('has sample data for every exported table, so that a new table cannot be overlooked', async () => {
  await seedUserData();

  const { rowsByTable } = await readDeviceState([...UNEXPORTED_TABLES, 'taxon_aliases']);

  expect(Object.keys(rowsByTable).filter((table) => rowsByTable[table]?.length === 0)).toEqual([]);
});

it('gives back every kind of user data after export and wipe', async () => {
  await seedUserData();
  const expectedState = await readDeviceState(UNEXPORTED_TABLES);
  const archive = await exportArchive();
  await deleteEverything();

  await restoreArchive(archive);

  expect(await readDeviceState(UNEXPORTED_TABLES)).toEqual(expectedState);
});

// Never regenerate this fixture: it stands for the exports that users already hold.
it('restores an export of format version 1', async () => {
  const archive = readFileSync(path.join(__dirname, 'formatVersion1.zip'));

  const outcome = await restoreArchive(new Uint8Array(archive));

  expect(outcome?.message).toBe(
    'Restored 2 sightings, 6 photos, 1 notebook page, 1 follow, 1 chat message, 2 identifications, 1 draft.',
  );
  expect((await readDatabase(listEntries))[0]).toMatchObject({
    taxonId: RED_FOX.id,
    observedAt: '2026-04-15T06:30:00',
    placeName: 'Richmond Park',
    position: { lat: 51.4, lon: -0.3 },
    note: 'Vixen with cubs 🦊',
    favourite: true,
  });
});

it('adds nothing the second time', async () => {
  await seedUserData();
  const archive = await exportArchive();
  await deleteEverything();
  await restoreArchive(archive);
  const expectedState = await readDeviceState();

  const outcome = await restoreArchive(archive);

  expect(outcome?.message).toBe('That export had nothing new to add.');
  expect(await readDeviceState()).toEqual(expectedState);
});

it('keeps edits that are newer than the export', async () => {
  await seedUserData();
  const archive = await exportArchive();
  await editEverything('Newer text', '2026-06-01T00:00:00.000Z');

  await restoreArchive(archive);

  expect(await listDistinctTexts()).toEqual(['Newer text']);
});

it('applies edits that are newer than the device', async () => {
  await seedUserData();
  await editEverything('Newer text', '2026-06-01T00:00:00.000Z');
  const archive = await exportArchive();
  await editEverything('Older text', '2026-05-01T00:00:00.000Z');

  await restoreArchive(archive);

  expect(await listDistinctTexts()).toEqual(['Newer text']);
});

it('does not restore the draft of an Entry that has been saved since', async () => {
  await seedUserData();
  const archive = await exportArchive();
  await editEverything('Newer text', '2026-06-01T00:00:00.000Z');
  await writeDatabase((db) => db.execute('DELETE FROM drafts'));

  await restoreArchive(archive);

  expect((await readDatabase(readArchiveData)).drafts).toEqual([]);
});

it('restores a deleted Entry with its photos and notebook link', async () => {
  await seedUserData();
  const expectedState = await readDeviceState(UNEXPORTED_TABLES);
  const archive = await exportArchive();
  const [entry] = await readDatabase(listEntries);
  await writeDatabase((db) => deleteEntry(db, entry?.id ?? ''));
  await sweepPhotoStore();

  await restoreArchive(archive);

  expect(await readDeviceState(UNEXPORTED_TABLES)).toEqual(expectedState);
});

it('replaces the missing files of a photo that the device still lists', async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);
  const expectedState = await readDeviceState(UNEXPORTED_TABLES);
  const archive = await exportArchive();
  await Promise.all((await listPhotoFileNames()).map(deletePhotoFile));

  await restoreArchive(archive);

  expect(await readDeviceState(UNEXPORTED_TABLES)).toEqual(expectedState);
});

it('stores an Entry under the current id of a taxon that has been renumbered', async () => {
  await seedEntriesWithPhotos([{ taxon: { ...RED_FOX, id: 'sb-vulpes-vulpes' } }]);
  const archive = await exportArchive();
  await deleteEverything();
  await writeDatabase((db) => saveTaxon(db, { ...RED_FOX, formerIds: ['sb-vulpes-vulpes'] }));

  await restoreArchive(archive);

  expect(await readDatabase(listEntries)).toMatchObject([{ taxonId: RED_FOX.id }]);
});

it('restores display preferences but turns on no permission', async () => {
  await updatePreferences({ theme: 'dark', locationEnabled: true, notificationsEnabled: true });
  const archive = await exportArchive();
  await deleteEverything();

  await restoreArchive(archive);

  expect(usePreferenceStore.getState()).toMatchObject({
    theme: 'dark',
    locationEnabled: false,
    notificationsEnabled: false,
  });
});

it('reports the follows that exceed the limit', async () => {
  await createFollow(RED_FOX, LONDON_AREA);
  const archive = await exportArchive();
  await deleteEverything();
  for (let radiusKm = 10; radiusKm < 30; radiusKm++) {
    await createFollow(RED_FOX, { ...LONDON_AREA, radiusKm });
  }

  const outcome = await restoreArchive(archive);

  expect(outcome?.warnings).toEqual(['1 follow was left out, as you can have up to 20.']);
  expect(await loadFollows()).toHaveLength(20);
});
