import type { Position } from '@spoorbook/contract';

import type { Place } from '~/lib/dexSearch/filters';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { type PositionColumns, toPosition } from './photos';

/** Returns each place that has an Entry, most used first. A named place has no position. */
export async function listPlaces(db: SqlExecutor): Promise<Place[]> {
  const rows = await db.query<PositionColumns & { place_name: string | null }>(
    `SELECT place_name, iif(place_name IS NULL, coarse_lat, NULL) AS coarse_lat,
       iif(place_name IS NULL, coarse_lon, NULL) AS coarse_lon
     FROM entries
     WHERE place_name IS NOT NULL OR entries.coarse_lat IS NOT NULL
     GROUP BY 1, 2, 3 ORDER BY count(*) DESC, place_name NULLS LAST`,
  );
  return rows.map((row) => ({ placeName: row.place_name, position: toPosition(row) }));
}

/** Returns the names used in the grid cell `position`, or by entries without a position if null. */
export async function listPlaceNamesInCell(
  db: SqlExecutor,
  position: Position | null,
): Promise<string[]> {
  const rows = await db.query<{ place_name: string }>(
    `SELECT place_name FROM entries
     WHERE place_name IS NOT NULL AND coarse_lat IS ? AND coarse_lon IS ?
     GROUP BY place_name ORDER BY max(created_at) DESC`,
    [position?.lat ?? null, position?.lon ?? null],
  );
  return rows.map((row) => row.place_name);
}
