import type { Taxon } from '@spoorbook/contract';

import type { EntrySummary } from '~/lib/entry';
import type { SqlExecutor, SqlValue } from '~/platform/sqliteTypes';

import { type PositionColumns, toPosition } from './photos';
import { parseTaxonJson } from './taxa';

interface SummaryRow extends PositionColumns {
  id: string;
  observed_at: string;
  place_name: string | null;
  favourite: number;
  has_note: number;
  taxon_json: string;
  cover_photo_id: string | null;
  photo_count: number;
}

/**
 * Returns the entries whose ids `idQuery` selects, latest observation first. The subquery keeps the
 * cost of the photo columns proportional to the result and not to the rows that it examines.
 */
export async function queryEntrySummaries(
  db: SqlExecutor,
  idQuery: string,
  parameters: SqlValue[] = [],
): Promise<EntrySummary[]> {
  const rows = await db.query<SummaryRow>(
    `SELECT entries.id, observed_at, place_name, coarse_lat, coarse_lon, favourite,
       note <> '' AS has_note, taxon_json,
       (SELECT photo_id FROM entry_photos WHERE entry_id = entries.id
        ORDER BY sort_index LIMIT 1) AS cover_photo_id,
       (SELECT count(*) FROM entry_photos WHERE entry_id = entries.id) AS photo_count
     FROM entries JOIN taxa ON taxa.id = entries.taxon_id
     WHERE entries.id IN (${idQuery})
     ORDER BY observed_at DESC, entries.id DESC`,
    parameters,
  );
  return rows.map((row) => ({
    id: row.id,
    taxon: parseTaxonJson(row.taxon_json),
    observedAt: row.observed_at,
    placeName: row.place_name,
    position: toPosition(row),
    favourite: row.favourite === 1,
    hasNote: row.has_note === 1,
    coverPhotoId: row.cover_photo_id,
    photoCount: row.photo_count,
  }));
}

export function listEntrySummaries(db: SqlExecutor, entryIds: string[]): Promise<EntrySummary[]> {
  return queryEntrySummaries(db, 'SELECT value FROM json_each(?)', [JSON.stringify(entryIds)]);
}

/** Returns the Entry that was saved last, whatever the date of its observation. */
export async function findLatestEntry(db: SqlExecutor): Promise<EntrySummary | undefined> {
  const [entry] = await queryEntrySummaries(
    db,
    'SELECT id FROM entries ORDER BY created_at DESC, rowid DESC LIMIT 1',
  );
  return entry;
}

/** Ancestors are matched by name, because a cached ancestry can hold a former id of `taxon`. */
export function listEntriesUnderTaxon(db: SqlExecutor, taxon: Taxon): Promise<EntrySummary[]> {
  return queryEntrySummaries(
    db,
    `SELECT id FROM entries WHERE taxon_id IN (
       SELECT taxa.id FROM taxa
       WHERE taxa.id = ? OR EXISTS (
         SELECT 1 FROM json_each(taxa.taxon_json, '$.ancestry')
         WHERE value ->> 'rank' = ? AND value ->> 'scientificName' = ?))`,
    [taxon.id, taxon.rank, taxon.scientificName],
  );
}

/** Returns the id of each taxon that has an Entry. */
export async function listDexTaxonIds(db: SqlExecutor): Promise<string[]> {
  const rows = await db.query<{ taxon_id: string }>('SELECT DISTINCT taxon_id FROM entries');
  return rows.map((row) => row.taxon_id);
}
