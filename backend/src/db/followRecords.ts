import type { FollowUpdatesResponse } from '@spoorbook/contract';

import type { StoredFollow } from './follows';
import { formatCircleCells } from './gridCells';
import type { CellCount } from './mapCoarsening';
import { type Queryable, querySingleRow } from './pool';
import type { ImportRange } from './recordImports';

export const MAX_FOLLOW_RECORD_GROUPS = 200;

/** The follows in $1, which is a result of `serializeFollows`. */
const FOLLOWS = `
  json_to_recordset($1) AS follow (
    id uuid, taxon_key integer, cells int4multirange, after_key integer, last_key integer
  )`;

/** The new records of the row `follow`. */
const NEW_RECORDS = `
  SELECT * FROM records
  WHERE taxon_key = ANY(ARRAY(
      SELECT taxon_key FROM recorded_taxa WHERE lineage_keys @> ARRAY[follow.taxon_key]
    ))
    AND import_key > follow.after_key AND import_key <= follow.last_key
    AND latitude_band
      BETWEEN get_latitude_band(lower(follow.cells)) AND get_latitude_band(upper(follow.cells))
    AND cell_id <@ follow.cells`;

interface RecordGroup {
  taxonKey: number;
  cellId: number;
  year: number | null;
  month: number | null;
  count: number;
}

interface NewRecords {
  /** The most recent MAX_FOLLOW_RECORD_GROUPS groups. */
  groups: RecordGroup[];
  cellCounts: CellCount[];
  total: number;
  datasetKeys: number[];
}

function serializeFollows(follows: readonly StoredFollow[], imports: ImportRange): string {
  return JSON.stringify(
    follows.map((follow) => ({
      id: follow.id,
      taxon_key: follow.taxonKey,
      cells: formatCircleCells(follow.circle),
      after_key: Math.max(imports.afterKey, follow.baselineImportKey),
      last_key: imports.lastKey,
    })),
  );
}

export async function countNewRecords(
  db: Queryable,
  follows: readonly StoredFollow[],
  imports: ImportRange,
): Promise<FollowUpdatesResponse['updates']> {
  const { rows } = await db.query<FollowUpdatesResponse['updates'][number]>(
    `SELECT id AS "followId", (SELECT count(*) FROM (${NEW_RECORDS}) new)::integer AS "newCount"
     FROM ${FOLLOWS}`,
    [serializeFollows(follows, imports)],
  );
  return rows;
}

export function getNewRecords(
  db: Queryable,
  follow: StoredFollow,
  imports: ImportRange,
): Promise<NewRecords> {
  return querySingleRow(
    db,
    `WITH new_records AS (
       SELECT new.* FROM ${FOLLOWS}, LATERAL (${NEW_RECORDS} OFFSET 0) new
     ), recent AS (
       SELECT taxon_key, cell_id, year, month, count(*) FROM new_records
       GROUP BY year, month, taxon_key, cell_id
       ORDER BY year DESC, month DESC, taxon_key, cell_id
       LIMIT $2
     )
     SELECT
       to_json(ARRAY(
         SELECT json_build_object(
           'taxonKey', taxon_key, 'cellId', cell_id, 'year', nullif(year, 0),
           'month', nullif(month, 0), 'count', count
         )
         FROM recent
       )) AS groups,
       to_json(ARRAY(
         SELECT ARRAY[cell_id, count(*)] FROM new_records GROUP BY cell_id ORDER BY cell_id
       )) AS "cellCounts",
       (SELECT count(*) FROM new_records)::integer AS total,
       ARRAY(
         SELECT dataset_key FROM new_records GROUP BY dataset_key ORDER BY count(*) DESC, dataset_key
       ) AS "datasetKeys"`,
    [serializeFollows([follow], imports), MAX_FOLLOW_RECORD_GROUPS],
  );
}
