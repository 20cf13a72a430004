import { normalizeSearchText } from '@spoorbook/contract';

import type { Entry } from '~/lib/entry';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { type PositionColumns, toPosition } from './photos';

interface EntryRow extends PositionColumns {
  id: string;
  taxon_id: string;
  chosen_from_job_id: string | null;
  observed_at: string;
  place_name: string | null;
  note: string;
  favourite: number;
  created_at: string;
  updated_at: string;
  photo_ids_json: string;
}

const SELECT_ENTRIES = `
  SELECT entries.*,
    (SELECT json_group_array(photo_id ORDER BY sort_index) FROM entry_photos
     WHERE entry_id = entries.id) AS photo_ids_json
  FROM entries`;

function toEntry(row: EntryRow): Entry {
  return {
    id: row.id,
    taxonId: row.taxon_id,
    chosenFromJobId: row.chosen_from_job_id,
    observedAt: row.observed_at,
    placeName: row.place_name,
    position: toPosition(row),
    note: row.note,
    favourite: row.favourite === 1,
    photoIds: JSON.parse(row.photo_ids_json) as string[],
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Returns every Entry, in the order of creation. */
export async function listEntries(db: SqlExecutor): Promise<Entry[]> {
  return (await db.query<EntryRow>(`${SELECT_ENTRIES} ORDER BY created_at, id`)).map(toEntry);
}

export async function findEntry(db: SqlExecutor, entryId: string): Promise<Entry | undefined> {
  const [row] = await db.query<EntryRow>(`${SELECT_ENTRIES} WHERE id = ?`, [entryId]);
  return row && toEntry(row);
}

/** Inserts or updates `entry` and its photo links. Its taxon and photos must already be stored. */
export async function saveEntry(db: SqlExecutor, entry: Entry): Promise<void> {
  await db.execute(
    `INSERT INTO entries (id, taxon_id, chosen_from_job_id, observed_at, place_name, coarse_lat,
       coarse_lon, note, favourite, search_text, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET taxon_id = excluded.taxon_id,
       chosen_from_job_id = excluded.chosen_from_job_id, observed_at = excluded.observed_at,
       place_name = excluded.place_name, coarse_lat = excluded.coarse_lat,
       coarse_lon = excluded.coarse_lon, note = excluded.note, favourite = excluded.favourite,
       search_text = excluded.search_text, updated_at = excluded.updated_at`,
    [
      entry.id,
      entry.taxonId,
      entry.chosenFromJobId,
      entry.observedAt,
      entry.placeName,
      entry.position?.lat ?? null,
      entry.position?.lon ?? null,
      entry.note,
      Number(entry.favourite),
      normalizeSearchText(`${entry.placeName ?? ''} ${entry.note}`),
      entry.createdAt,
      entry.updatedAt,
    ],
  );
  await db.execute('DELETE FROM entry_photos WHERE entry_id = ?', [entry.id]);
  await db.execute(
    'INSERT INTO entry_photos (entry_id, photo_id, sort_index) SELECT ?, value, key FROM json_each(?)',
    [entry.id, JSON.stringify(entry.photoIds)],
  );
}

/** Also deletes the Entry's links to photos and notebook pages, but not those rows themselves. */
export async function deleteEntry(db: SqlExecutor, entryId: string): Promise<void> {
  await db.execute('DELETE FROM entries WHERE id = ?', [entryId]);
}

/** Returns the photos of the Jobs that re-identify the Entry, which are deleted with it. */
export async function listReidentificationPhotoIds(
  db: SqlExecutor,
  entryId: string,
): Promise<string[]> {
  const rows = await db.query<{ photo_id: string }>(
    'SELECT photo_id FROM jobs JOIN job_photos ON job_id = jobs.id WHERE entry_id = ?',
    [entryId],
  );
  return rows.map((row) => row.photo_id);
}
