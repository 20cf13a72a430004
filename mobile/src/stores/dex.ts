import { readDatabase } from '~/db/database';
import { findLatestEntry, listDexTaxonIds, listEntriesUnderTaxon } from '~/db/entrySummaries';
import { findStreak } from '~/db/streak';
import { findTaxon } from '~/db/taxa';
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
