import { type Circle, formatCircleCells } from './gridCells';
import type { Queryable } from './pool';

/** The rollup rows of the cells in $1 and the month $2, or of every month if $2 is NULL. */
const AREA_ROWS = `
  unnest($1::int4multirange) AS cells,
  LATERAL (
    SELECT * FROM cell_record_counts
    WHERE cell_id >= lower(cells) AND cell_id < upper(cells)
      AND ($2::smallint IS NULL OR month = $2)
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
