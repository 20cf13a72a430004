import { readDatabase } from '~/db/database';
import { createSearchCondition } from '~/db/entryConditions';
import {
  countMatches,
  getDateSearchContext,
  listMatchingEntries,
  listMatchingSpecies,
  type MatchCounts,
} from '~/db/entrySearch';
import { getHemisphere, type Hemisphere } from '~/lib/dexSearch/dateRange';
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

async function interpretText(
  db: SqlExecutor,
  text: string,
): Promise<Pick<DexSearchResult, 'query' | 'hemispheres'>> {
  const now = new Date();
  const plainQuery = parseSearchQuery(text, now, []);
  if (plainQuery.dates === undefined) {
    return { query: plainQuery, hemispheres: ['north'] };
  }
  const { knownNames, lastStoredLatitude, hasBothHemispheres } = await getDateSearchContext(db);
  const query = parseSearchQuery(text, now, knownNames);
  if (query.dates?.north.from === query.dates?.south.from) {
    return { query, hemispheres: ['north'] };
  }
  const hemisphere = getHemisphere(lastStoredLatitude);
  const otherHemisphere = hemisphere === 'north' ? 'south' : 'north';
  return { query, hemispheres: hasBothHemispheres ? [hemisphere, otherHemisphere] : [hemisphere] };
}

/** Returns the first `limit` rows of the view, and the counts of all matches. */
export function searchDex(search: DexSearch, limit: number): Promise<DexSearchResult> {
  return readDatabase(async (db) => {
    const { query, hemispheres } = await interpretText(db, search.text);
    const condition = createSearchCondition(query, search.filters, hemispheres[0]);
    const [{ entryCount, speciesCount }, entries, lifeList] = await Promise.all([
      countMatches(db, condition),
      search.view === 'sightings' ? listMatchingEntries(db, condition, limit) : [],
      search.view === 'lifeList' ? listMatchingSpecies(db, condition, limit) : [],
    ]);
    return { search, query, hemispheres, entryCount, speciesCount, entries, lifeList };
  });
}
