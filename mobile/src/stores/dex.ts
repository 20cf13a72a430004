import type { Position } from '@spoorbook/contract';

import { readDatabase } from '~/db/database';
import {
  findLatestEntry,
  listDexTaxonIds,
  listEntriesUnderTaxon,
  listEntrySummaries,
} from '~/db/entrySummaries';
import { listPlaceNamesInCell, listPlaces } from '~/db/places';
import { findStreak } from '~/db/streak';
import { findTaxon } from '~/db/taxa';
import type { Place } from '~/lib/dexSearch/filters';
import type { EntrySummary } from '~/lib/entry';
import { getDisplayedStreak, toLocalTime } from '~/lib/streak';

/** Returns the streak that the user sees at `now`, which is 0 once it has lapsed. */
export async function loadDisplayedStreak(now: Date): Promise<number> {
  return getDisplayedStreak(await readDatabase(findStreak), toLocalTime(now));
}

export function loadLatestEntry(): Promise<EntrySummary | undefined> {
  return readDatabase(findLatestEntry);
}

/** Returns the entries of the cached taxon `taxonId` and of its descendants. */
export function loadEntriesUnderTaxon(taxonId: string): Promise<EntrySummary[]> {
  return readDatabase(async (db) => {
    const taxon = await findTaxon(db, taxonId);
    return taxon === undefined ? [] : listEntriesUnderTaxon(db, taxon);
  });
}

export async function loadDexTaxonIds(): Promise<Set<string>> {
  return new Set(await readDatabase(listDexTaxonIds));
}

export function loadEntrySummaries(entryIds: string[]): Promise<EntrySummary[]> {
  return readDatabase((db) => listEntrySummaries(db, entryIds));
}

export function loadPlaces(): Promise<Place[]> {
  return readDatabase(listPlaces);
}

export function loadPlaceNamesInCell(position: Position | null): Promise<string[]> {
  return readDatabase((db) => listPlaceNamesInCell(db, position));
}
