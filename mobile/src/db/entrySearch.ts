import { normalizeSearchText } from '@spoorbook/contract';

import type { EntrySummary } from '~/lib/entry';
import type { LifeListItem } from '~/lib/lifeList';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { getDexTotals } from './badges';
import { ALL_ENTRIES, type Condition } from './entryConditions';
import { queryEntrySummaries } from './entrySummaries';
import { querySingleRow } from './singleRow';
import { parseTaxonJson } from './taxa';

const IS_SPECIES = "taxon_id NOT IN (SELECT id FROM taxa WHERE rank <> 'species')";

export interface MatchCounts {
  entryCount: number;
  speciesCount: number;
}

export function countMatches(db: SqlExecutor, condition: Condition): Promise<MatchCounts> {
  if (condition === ALL_ENTRIES) {
    // Needs no scan of the entries, which would delay the Dex's first rows.
    return getDexTotals(db);
  }
  return querySingleRow(
    db,
    `SELECT count(*) AS entryCount,
       count(DISTINCT taxon_id) FILTER (WHERE ${IS_SPECIES}) AS speciesCount
     FROM entries WHERE ${condition.sql}`,
    condition.parameters,
  );
}

export function listMatchingEntries(
  db: SqlExecutor,
  condition: Condition,
  limit: number,
): Promise<EntrySummary[]> {
  return queryEntrySummaries(
    db,
    `SELECT id FROM entries WHERE ${condition.sql} ORDER BY observed_at DESC, id DESC LIMIT ?`,
    [...condition.parameters, limit],
  );
}

/** Groups the matching entries by species, latest first sighting first. */
export async function listMatchingSpecies(
  db: SqlExecutor,
  condition: Condition,
  limit: number,
): Promise<LifeListItem[]> {
  const rows = await db.query<Omit<LifeListItem, 'taxon'> & { taxonJson: string }>(
    `SELECT taxon_json AS taxonJson, entryCount, firstObservedAt,
       (SELECT photo_id FROM entries JOIN entry_photos ON entry_id = entries.id
        WHERE entries.taxon_id = taxa.id
        ORDER BY observed_at DESC, sort_index LIMIT 1) AS coverPhotoId
     FROM (SELECT taxon_id, count(*) AS entryCount, min(observed_at) AS firstObservedAt
           FROM entries WHERE ${condition.sql} AND ${IS_SPECIES}
           GROUP BY taxon_id ORDER BY firstObservedAt DESC, taxon_id LIMIT ?) AS matches
     JOIN taxa ON taxa.id = matches.taxon_id
     ORDER BY firstObservedAt DESC, taxa.id`,
    [...condition.parameters, limit],
  );
  return rows.map(({ taxonJson, ...item }) => ({ ...item, taxon: parseTaxonJson(taxonJson) }));
}

interface DateSearchContext {
  /** The normalized names of the taxa and places that have an Entry. */
  knownNames: string[];
  lastStoredLatitude: number | null;
  hasBothHemispheres: boolean;
}

/** One row, because each statement and each row has a cost when it crosses to the JavaScript thread. */
export async function getDateSearchContext(db: SqlExecutor): Promise<DateSearchContext> {
  const row = await querySingleRow<{
    taxon_names_json: string;
    place_names_json: string;
    last_latitude: number | null;
    has_both_hemispheres: number | null;
  }>(
    db,
    `SELECT
       (SELECT json_group_array(search_text) FROM taxa
        WHERE EXISTS (SELECT 1 FROM entries WHERE taxon_id = taxa.id)) AS taxon_names_json,
       (SELECT json_group_array(DISTINCT place_name) FROM entries
        WHERE place_name IS NOT NULL) AS place_names_json,
       (SELECT coarse_lat FROM entries WHERE coarse_lat IS NOT NULL
        ORDER BY created_at DESC, rowid DESC LIMIT 1) AS last_latitude,
       (SELECT min(coarse_lat) < 0 AND max(coarse_lat) >= 0 FROM entries
        WHERE coarse_lat IS NOT NULL) AS has_both_hemispheres`,
  );
  const taxonNames = JSON.parse(row.taxon_names_json) as string[];
  const placeNames = JSON.parse(row.place_names_json) as string[];
  return {
    knownNames: [...taxonNames, ...placeNames.map(normalizeSearchText)],
    lastStoredLatitude: row.last_latitude,
    hasBothHemispheres: row.has_both_hemispheres === 1,
  };
}
