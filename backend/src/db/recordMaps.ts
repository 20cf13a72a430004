import type { RecordsQuery, RecordsResponse } from '@spoorbook/contract';

import { getCoarseningMask } from './gridCells';
import { type CellCount, chooseCellSize } from './mapCoarsening';
import { type Queryable, querySingleRow } from './pool';

/** A taxon with fewer records, including its descendants', is aggregated during the request. */
export const MIN_STORED_MAP_RECORD_COUNT = 10_000;

/** The stored maps of the taxa $1 and the records of the taxa $2, as rows of the same shape. */
const MAP_INPUT = `
  SELECT year, month, unnest(cell_ids) AS cell_id, unnest(record_counts) AS record_count
  FROM record_map_months WHERE taxon_key = ANY($1)
  UNION ALL
  SELECT year, month, cell_id, 1 FROM records WHERE taxon_key = ANY($2)`;

/** The data sets of the taxon $1 and its descendants, those with the most species first. */
const DATASET_KEYS = `ARRAY(
  SELECT unnest(dataset_keys) AS dataset_key FROM recorded_taxa
  WHERE lineage_keys @> ARRAY[$1::integer]
  GROUP BY dataset_key ORDER BY count(*) DESC, dataset_key
)`;

interface MapSources {
  /** Children that have a stored map. */
  mappedKeys: number[];
  /** Recorded taxa that none of those maps includes. */
  unmappedKeys: number[];
  minCellSize: number;
}

interface TaxonMap {
  /** The size of the cells in `cellCounts`, in 0.1° cells. */
  cellSize: number;
  cellCounts: CellCount[];
  total: number;
  monthCounts: number[];
  yearRange: RecordsResponse['yearRange'];
  datasetKeys: number[];
}

function getMapSources(db: Queryable, taxonKey: number): Promise<MapSources> {
  return querySingleRow(
    db,
    `SELECT
       array_remove(array_agg(DISTINCT child_map.taxon_key), NULL) AS "mappedKeys",
       coalesce(array_agg(member.taxon_key) FILTER (WHERE child_map IS NULL), '{}') AS "unmappedKeys",
       coalesce(max(cell_size), 1) AS "minCellSize"
     FROM recorded_taxa member
     LEFT JOIN record_maps child_map
       ON child_map.taxon_key = lineage_keys[array_position(lineage_keys, $1) - 1]
     WHERE lineage_keys @> ARRAY[$1::integer]`,
    [taxonKey],
  );
}

async function buildRecordMap(db: Queryable, taxonKey: number): Promise<void> {
  const { mappedKeys, unmappedKeys, minCellSize } = await getMapSources(db, taxonKey);
  const { cellIds } = await querySingleRow<{ cellIds: number[] }>(
    db,
    `SELECT to_json(ARRAY(SELECT DISTINCT cell_id & $3 FROM (${MAP_INPUT}) input)) AS "cellIds"`,
    [mappedKeys, unmappedKeys, getCoarseningMask(minCellSize)],
  );
  const cellSize = chooseCellSize(cellIds, minCellSize);
  await db.query(
    `INSERT INTO record_maps (taxon_key, cell_size, dataset_keys) VALUES ($1, $2, ${DATASET_KEYS})`,
    [taxonKey, cellSize],
  );
  await db.query(
    `INSERT INTO record_map_months (taxon_key, year, month, total_count, cell_ids, record_counts)
     SELECT $4, year, month, sum(record_count), array_agg(cell_id), array_agg(record_count)
     FROM (
       SELECT year, month, cell_id & $3 AS cell_id, sum(record_count)::integer AS record_count
       FROM (${MAP_INPUT}) input
       GROUP BY 1, 2, 3
     ) cells
     GROUP BY year, month`,
    [mappedKeys, unmappedKeys, getCoarseningMask(cellSize), taxonKey],
  );
}

/** Builds each map that should be stored and is not. A parent is built from its children's maps. */
export async function buildMissingRecordMaps(db: Queryable): Promise<void> {
  const { rows } = await db.query<{ taxonKey: number }>(
    `SELECT ancestor_key AS "taxonKey"
     FROM recorded_taxa, unnest(lineage_keys) WITH ORDINALITY AS lineage (ancestor_key, height)
     WHERE ancestor_key NOT IN (SELECT taxon_key FROM record_maps)
     GROUP BY ancestor_key
     HAVING sum(record_count) >= $1
     ORDER BY max(height)`,
    [MIN_STORED_MAP_RECORD_COUNT],
  );
  for (const { taxonKey } of rows) {
    await buildRecordMap(db, taxonKey);
  }
}

/** Aggregates the records of a taxon and its descendants. A filter excludes unknown values. */
export function getTaxonMap(
  db: Queryable,
  taxonKey: number,
  filters: RecordsQuery,
): Promise<TaxonMap> {
  return querySingleRow(
    db,
    `WITH months AS (
       SELECT year, month, total_count, cell_ids, record_counts
       FROM record_map_months WHERE taxon_key = $1
       UNION ALL
       SELECT year, month, count(*)::integer, array_agg(cell_id), array_agg(1)
       FROM records
       WHERE NOT EXISTS (SELECT FROM record_maps WHERE taxon_key = $1)
         AND taxon_key = ANY(ARRAY(SELECT taxon_key FROM recorded_taxa WHERE lineage_keys @> ARRAY[$1]))
       GROUP BY year, month
     ), in_years AS NOT MATERIALIZED (
       SELECT * FROM months
       WHERE ($2::smallint IS NULL OR year >= $2) AND ($3::smallint IS NULL OR year BETWEEN 1 AND $3)
     ), selected AS NOT MATERIALIZED (
       SELECT * FROM in_years WHERE $4::smallint[] IS NULL OR month = ANY($4)
     )
     SELECT
       coalesce((SELECT cell_size FROM record_maps WHERE taxon_key = $1), 1) AS "cellSize",
       to_json(ARRAY(
         SELECT ARRAY[cell_id, sum(record_count)]
         FROM (
           SELECT unnest(cell_ids) AS cell_id, unnest(record_counts) AS record_count FROM selected
         ) cells
         GROUP BY cell_id ORDER BY cell_id
       )) AS "cellCounts",
       (SELECT coalesce(sum(total_count), 0)::integer FROM selected) AS total,
       ARRAY(
         SELECT coalesce(sum(total_count), 0)::integer
         FROM generate_series(1, 12) AS month LEFT JOIN in_years USING (month)
         GROUP BY month ORDER BY month
       ) AS "monthCounts",
       (
         SELECT json_build_object('from', min(year), 'to', max(year))
         FROM months WHERE year > 0 HAVING count(*) > 0
       ) AS "yearRange",
       coalesce(
         (SELECT dataset_keys FROM record_maps WHERE taxon_key = $1), ${DATASET_KEYS}
       ) AS "datasetKeys"`,
    [taxonKey, filters.year_from, filters.year_to, filters.months],
  );
}
