import type { Position, Taxon } from '@spoorbook/contract';

import { readDatabase, writeDatabase } from '~/db/database';
import { listEntries } from '~/db/entries';
import { insertJob } from '~/db/jobs';
import { insertPhoto } from '~/db/photos';
import { type DexFilters, EMPTY_FILTERS } from '~/lib/dexSearch/filters';
import type { EntryFormSource, EntryValues } from '~/lib/entryForm';
import { getPhotoFileName, PHOTO_VARIANTS } from '~/lib/photo';
import { writePhotoFile } from '~/platform/photoFiles';
import { searchDex } from '~/stores/dexSearch';
import { loadEntryForm, saveEntryForm } from '~/stores/entryForm';
import { loadNewPageForm, savePageForm } from '~/stores/notebook';
import { cacheTaxon } from '~/stores/taxonSearch';

import { RED_FOX } from '../../../dev/stand-ins/taxa';

/** Sets the clock to a local time, from which it keeps running. Undo it with `jest.useRealTimers`. */
export function setClock(localTime: string): void {
  jest.useFakeTimers({
    now: new Date(localTime),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
}

export function createSpecies(commonName: string, familyName = 'Canidae'): Taxon {
  return {
    ...RED_FOX,
    id: `sb-${commonName.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`,
    commonName,
    scientificName: 'Genus species',
    ancestry: [{ id: 'sb-family', rank: 'family', scientificName: familyName, commonName: null }],
  };
}

export async function createJob(takenAt = '2026-05-31T23:30:00', position: Position | null = null) {
  const photo = { id: crypto.randomUUID(), takenAt, position, width: 640, height: 480 };
  const jobId = crypto.randomUUID();
  for (const variant of PHOTO_VARIANTS) {
    await writePhotoFile(getPhotoFileName(photo.id, variant), Uint8Array.of(1));
  }
  await cacheTaxon(RED_FOX);
  await writeDatabase(async (db) => {
    await insertPhoto(db, photo);
    const photos = [{ ...photo, crop: null }];
    await insertJob(db, {
      id: jobId,
      photos,
      position,
      entryId: null,
      createdAt: new Date().toISOString(),
    });
  });
  return { jobId, photoId: photo.id };
}

export async function openForm(source: EntryFormSource) {
  const form = await loadEntryForm(source);
  if (form === undefined) {
    throw new Error(`No form exists for ${JSON.stringify(source)}`);
  }
  return form;
}

/** Returns the id of the saved Entry. */
export async function submitForm(source: EntryFormSource, changes: Partial<EntryValues> = {}) {
  const form = await openForm(source);
  await saveEntryForm(form, { ...form.baseValues, ...changes });
  return form.entryId;
}

export async function addSighting(taxon: Taxon, changes: Partial<EntryValues> = {}) {
  await cacheTaxon(taxon);
  return submitForm({ taxonId: taxon.id }, changes);
}

export async function addPage(body: string, entryId?: string) {
  const form = await loadNewPageForm(entryId);
  await savePageForm(form, { ...form.baseValues, body });
  return form.pageId;
}

export function readEntries() {
  return readDatabase(listEntries);
}

export function searchSightings(text: string, filters: Partial<DexFilters> = {}) {
  return searchDex({ text, filters: { ...EMPTY_FILTERS, ...filters }, view: 'sightings' }, 100);
}

export async function searchNames(text: string, filters: Partial<DexFilters> = {}) {
  const { entries } = await searchSightings(text, filters);
  return entries.map((entry) => entry.taxon.commonName).sort();
}

export async function readLifeList() {
  return (await searchDex({ text: '', filters: EMPTY_FILTERS, view: 'lifeList' }, 100)).lifeList;
}
