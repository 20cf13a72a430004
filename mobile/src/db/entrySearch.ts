import { normalizeSearchText } from '@spoorbook/contract';

import type { EntrySummary } from '~/lib/entry';
import type { LifeListItem } from '~/lib/lifeList';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import type { Condition } from './entryConditions';
import { queryEntrySummaries } from './entrySummaries';
import { querySingleRow } from './singleRow';
import { parseTaxonJson } from './taxa';

const IS_SPECIES = "taxon_id NOT IN (SELECT id FROM taxa WHERE rank <> 'species')";

export interface MatchCounts {
  entryCount: number;
  speciesCount: number;
}

export function countMatches(db: SqlExecutor, condition: Condition): Promise<MatchCounts> {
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

/** Returns the normalized names of the taxa and places that have an Entry. */
export async function listKnownNames(db: SqlExecutor): Promise<string[]> {
  const taxonRows = await db.query<{ name: string }>(
    'SELECT search_text AS name FROM taxa WHERE id IN (SELECT taxon_id FROM entries)',
  );
  const placeRows = await db.query<{ name: string }>(
    'SELECT DISTINCT place_name AS name FROM entries WHERE place_name IS NOT NULL',
  );
  return [
    ...taxonRows.map((row) => row.name),
    ...placeRows.map((row) => normalizeSearchText(row.name)),
  ];
}
