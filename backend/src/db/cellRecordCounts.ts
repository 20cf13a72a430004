import { type Circle, formatCircleCells } from './gridCells';
import type { Queryable } from './pool';

/**
 * The rollup rows of the cells in $1 and the month $2, or of every month if $2 is NULL. OFFSET 0
 * keeps the planner from flattening the subquery, so each range of cells is one index scan.
 */
const AREA_ROWS = `
  unnest($1::int4multirange) AS cells,
  LATERAL (
    SELECT * FROM cell_record_counts
    WHERE cell_id >= lower(cells) AND cell_id < upper(cells)
      AND ($2::smallint IS NULL OR month = $2)
    OFFSET 0
  ) area`;

export interface TaxonRecordCount {
  taxonKey: number;
  recordCount: number;
}

/** Counts the records inside `circle` by species, descending. Without `month`, counts all. */
export async function countAreaRecordsByTaxon(
  db: Queryable,
  circle: Circle,
  month?: number,
): Promise<TaxonRecordCount[]> {
  const { rows } = await db.query<TaxonRecordCount>(
    `SELECT taxon_key AS "taxonKey", sum(record_count)::integer AS "recordCount"
     FROM (
       SELECT unnest(taxon_keys) AS taxon_key, unnest(record_counts) AS record_count
       FROM ${AREA_ROWS}
     ) counts
     GROUP BY taxon_key
     ORDER BY "recordCount" DESC, taxon_key`,
    [formatCircleCells(circle), month],
  );
  return rows;
}

/** Returns the data sets with records inside `circle` in `month`, the most widespread first. */
export async function listAreaDatasetKeys(
  db: Queryable,
  circle: Circle,
  month: number,
): Promise<number[]> {
  const { rows } = await db.query<{ dataset_key: number }>(
    `SELECT dataset_key FROM (SELECT unnest(dataset_keys) AS dataset_key FROM ${AREA_ROWS}) keys
     GROUP BY dataset_key
     ORDER BY count(*) DESC, dataset_key`,
    [formatCircleCells(circle), month],
  );
  return rows.map((row) => row.dataset_key);
}

export async function hasAreaRecords(db: Queryable, circle: Circle): Promise<boolean> {
  const { rows } = await db.query(`SELECT FROM ${AREA_ROWS} LIMIT 1`, [
    formatCircleCells(circle),
    null,
  ]);
  return rows.length > 0;
}
