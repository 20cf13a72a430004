import type { DexFilters } from '~/lib/dexSearch/filters';
import { loadEntriesUnderTaxon, loadPlaceNamesInCell, loadPlaces } from '~/stores/dex';
import { cacheTaxon, searchTaxa } from '~/stores/taxonSearch';

import { createSpecies, readLifeList, searchNames, searchSightings, setClock } from './support';
import { seedEntries } from '../../../dev/app/seedEntries';
import { BADGER, CANIDAE, GREY_HERON, RED_FOX, SPRING_PEEPER } from '../../../dev/stand-ins/taxa';
import { setScenario } from '../support/standIns';

const LONDON = { lat: 51.5, lon: -0.2 };
const SYDNEY = { lat: -33.9, lon: 151.2 };
const APRIL = '2026-04-15T12:00:00';
const OCTOBER = '2026-10-15T12:00:00';

beforeEach(() => setClock('2027-01-08T10:00:00'));
afterEach(() => jest.useRealTimers());

describe('text', () => {
  beforeEach(() =>
    seedEntries([
      { taxon: RED_FOX, placeName: 'Étang du Méjean', observedAt: APRIL },
      { taxon: GREY_HERON, placeName: 'Richmond Park', observedAt: '2026-01-10T08:00:00' },
      { taxon: BADGER, note: '100% sure, tag_7, the "big" one at St Mary’s', observedAt: APRIL },
    ]),
  );

  test.each([
    ['FOX', ['Red Fox']],
    ['ardea cin', ['Grey Heron']],
    ['etang mejean', ['Red Fox']],
    ['héron', ['Grey Heron']],
    ['%', ['European Badger']],
    ['_', ['European Badger']],
    ['“big”', ['European Badger']],
    ["mary's", ['European Badger']],
    ['fox last spring', ['Red Fox']],
    ['heron richmond last winter', ['Grey Heron']],
    ['heron last spring', []],
  ])('%s finds %j', async (text, expectedNames) => {
    expect(await searchNames(text)).toEqual(expectedNames);
  });
});

describe('a name that contains a date word', () => {
  beforeEach(() =>
    seedEntries([
      { taxon: SPRING_PEEPER, observedAt: OCTOBER },
      { taxon: createSpecies('May Beetle'), observedAt: OCTOBER },
      { taxon: createSpecies('Stag Beetle'), observedAt: '2026-05-15T12:00:00' },
      { taxon: createSpecies('Winter Wren'), observedAt: OCTOBER },
      { taxon: createSpecies('House Wren'), observedAt: '2026-01-15T12:00:00' },
      { taxon: RED_FOX, placeName: 'Cape May', observedAt: OCTOBER },
    ]),
  );

  test.each([
    ['Spring peeper', ['Spring Peeper']],
    ['spring pee', ['Spring Peeper']],
    ['May beetle', ['May Beetle']],
    ['winter wren', ['Winter Wren']],
    ['winter wren last autumn', ['Winter Wren']],
    ['wren last winter', ['House Wren']],
    ['cape may 2026', ['Red Fox']],
    ['spring', ['Spring Peeper', 'Stag Beetle']],
    ['beetle in may', ['Stag Beetle']],
  ])('%s finds %j', async (text, expectedNames) => {
    expect(await searchNames(text)).toEqual(expectedNames);
  });
});

describe('seasons', () => {
  test('follow the hemisphere of each entry', async () => {
    await seedEntries([
      { taxon: RED_FOX, observedAt: APRIL, position: LONDON },
      { taxon: BADGER, observedAt: APRIL, position: SYDNEY },
      { taxon: GREY_HERON, observedAt: OCTOBER, position: SYDNEY },
    ]);
    expect(await searchNames('last spring')).toEqual(['Grey Heron', 'Red Fox']);
  });

  test('follow the last stored latitude for an entry without a position', async () => {
    await seedEntries([
      { taxon: RED_FOX, observedAt: APRIL },
      { taxon: GREY_HERON, observedAt: OCTOBER },
      { taxon: BADGER, position: LONDON },
      { taxon: BADGER, position: SYDNEY },
    ]);
    expect(await searchNames('last spring')).toEqual(['Grey Heron']);
  });

  test('include the last evening and exclude the next midnight', async () => {
    await seedEntries([
      { taxon: RED_FOX, observedAt: '2026-05-31T23:30:00' },
      { taxon: BADGER, observedAt: '2026-06-01T00:00:00' },
    ]);
    expect(await searchNames('last spring')).toEqual(['Red Fox']);
  });

  test('match every year when none is given', async () => {
    await seedEntries([
      { taxon: RED_FOX, observedAt: '2019-12-01T00:00:00' },
      { taxon: GREY_HERON, observedAt: '2024-02-29T12:00:00' },
      { taxon: BADGER, observedAt: APRIL },
    ]);
    expect(await searchNames('winter')).toEqual(['Grey Heron', 'Red Fox']);
  });
});

describe('filters', () => {
  beforeEach(() =>
    seedEntries([
      { taxon: RED_FOX, favourite: true, observedAt: APRIL, position: LONDON },
      {
        taxon: GREY_HERON,
        note: 'Fishing',
        observedAt: OCTOBER,
        placeName: 'Kew',
        position: LONDON,
      },
      { taxon: createSpecies('Earthworm', 'Lumbricidae'), placeName: 'Manly', position: SYDNEY },
    ]),
  );

  test.each<[Partial<DexFilters>, string[]]>([
    [{ groups: ['birds', 'mammals'] }, ['Grey Heron', 'Red Fox']],
    [{ groups: ['other'] }, ['Earthworm']],
    [{ isFavourite: true }, ['Red Fox']],
    [{ hasNote: true }, ['Grey Heron']],
    [{ fromDate: '2026-10-15', toDate: '2026-10-15' }, ['Grey Heron']],
    [{ place: { placeName: 'Kew', position: null } }, ['Grey Heron']],
    [{ place: { placeName: null, position: LONDON } }, ['Red Fox']],
    [{ isFavourite: true, hasNote: true }, []],
  ])('%j keeps %j', async (filters, expectedNames) => {
    expect(await searchNames('', filters)).toEqual(expectedNames);
  });

  test('offer each place name and each unnamed cell', async () => {
    expect(await loadPlaces()).toEqual([
      { placeName: 'Kew', position: null },
      { placeName: 'Manly', position: null },
      { placeName: null, position: LONDON },
    ]);
  });
});

test('suggests only the place names used in the same cell', async () => {
  await seedEntries([
    { taxon: RED_FOX, placeName: 'Kew', position: LONDON },
    { taxon: RED_FOX, placeName: 'Manly', position: SYDNEY },
  ]);
  expect(await loadPlaceNamesInCell(LONDON)).toEqual(['Kew']);
});

describe('a Dex with an entry at a higher rank', () => {
  beforeEach(() =>
    seedEntries([
      { taxon: RED_FOX, observedAt: OCTOBER },
      { taxon: RED_FOX, observedAt: APRIL },
      { taxon: GREY_HERON, observedAt: OCTOBER },
      { taxon: CANIDAE },
    ]),
  );

  test('lists each species with its count and first sighting', async () => {
    expect(await readLifeList()).toMatchObject([
      { taxon: GREY_HERON, entryCount: 1, firstObservedAt: OCTOBER },
      { taxon: RED_FOX, entryCount: 2, firstObservedAt: APRIL },
    ]);
  });

  test('counts the higher rank as a sighting but not as a species', async () => {
    expect(await searchSightings('')).toMatchObject({ entryCount: 4, speciesCount: 2 });
  });

  test('finds the entries of a family and its descendants', async () => {
    const entries = await loadEntriesUnderTaxon(CANIDAE.id);
    expect(entries.map((entry) => entry.taxon)).toEqual([CANIDAE, RED_FOX, RED_FOX]);
  });
});

describe('searchTaxa', () => {
  const { signal } = new AbortController();
  beforeEach(() => Promise.all([RED_FOX, GREY_HERON].map(cacheTaxon)));

  test('searches the cache when offline', async () => {
    expect(await searchTaxa('FOX red', false, signal)).toEqual({
      taxa: [RED_FOX],
      fallbackReason: 'offline',
    });
  });

  test('searches the cache when the backend fails', async () => {
    setScenario({ searchTaxa: { failure: { reason: 'http', status: 500, message: 'Failed' } } });
    expect(await searchTaxa('fox', true, signal)).toEqual({
      taxa: [RED_FOX],
      fallbackReason: 'serviceDown',
    });
  });
});
