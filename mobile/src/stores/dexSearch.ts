import { readDatabase } from '~/db/database';
import { createSearchCondition } from '~/db/entryConditions';
import {
  countMatches,
  listKnownNames,
  listMatchingEntries,
  listMatchingSpecies,
  type MatchCounts,
} from '~/db/entrySearch';
import { findLastStoredLatitude, hasEntriesInBothHemispheres } from '~/db/places';
import { type DateCriterion, getHemisphere, type Hemisphere } from '~/lib/dexSearch/dateRange';
import type { DexFilters } from '~/lib/dexSearch/filters';
import { parseSearchQuery, type SearchQuery } from '~/lib/dexSearch/searchQuery';
import type { EntrySummary } from '~/lib/entry';
import type { LifeListItem } from '~/lib/lifeList';
import type { SqlExecutor } from '~/platform/sqliteTypes';

export type DexView = 'sightings' | 'lifeList';

export interface DexSearch {
  text: string;
  filters: DexFilters;
  view: DexView;
}

export interface DexSearchResult extends MatchCounts {
  search: DexSearch;
  query: SearchQuery;
  /** The hemispheres whose dates were applied. The first applies to entries without a position. */
  hemispheres: [Hemisphere] | [Hemisphere, Hemisphere];
  /** Filled in the sightings view. */
  entries: EntrySummary[];
  /** Filled in the life list view. */
  lifeList: LifeListItem[];
}

async function parseSearchText(db: SqlExecutor, text: string): Promise<SearchQuery> {
  const now = new Date();
  // The names are loaded only when they can change the reading.
  const query = parseSearchQuery(text, now, []);
  return query.dates ? parseSearchQuery(text, now, await listKnownNames(db)) : query;
}

async function listHemispheres(
  db: SqlExecutor,
  dates: DateCriterion | undefined,
): Promise<DexSearchResult['hemispheres']> {
  if (dates?.north.from === dates?.south.from) {
    return ['north'];
  }
  const hemisphere = getHemisphere(await findLastStoredLatitude(db));
  if (await hasEntriesInBothHemispheres(db)) {
    return [hemisphere, hemisphere === 'north' ? 'south' : 'north'];
  }
  return [hemisphere];
}

/** Returns the first `limit` rows of the view, and the counts of all matches. */
export function searchDex(search: DexSearch, limit: number): Promise<DexSearchResult> {
  return readDatabase(async (db) => {
    const query = await parseSearchText(db, search.text);
    const hemispheres = await listHemispheres(db, query.dates);
    const condition = createSearchCondition(query, search.filters, hemispheres[0]);
    return {
      search,
      query,
      hemispheres,
      ...(await countMatches(db, condition)),
      entries: search.view === 'sightings' ? await listMatchingEntries(db, condition, limit) : [],
      lifeList: search.view === 'lifeList' ? await listMatchingSpecies(db, condition, limit) : [],
    };
  });
}
