import type pg from 'pg';

import { getTileAppendStatement } from './cellRecordCounts';
import { copyRows } from './copyRows';
import { querySingleRow } from './pool';
import { addRecordImport } from './recordImports';
import { MERGE_RECORDED_TAXON, refreshRecordRollups } from './recordRollups';

/** Memory for each sort or hash table of an import. PostgreSQL spills larger ones to disk. */
const IMPORT_WORK_MEMORY = '64MB';

/** A year or month of 0 is unknown. A record is a duplicate if either identifier has been seen. */
export type StagedRecord = readonly [
  taxonKey: number,
  cellId: number,
  datasetKey: number,
  year: number,
  month: number,
  primaryIdentifier: string,
  secondaryIdentifier: string | null,
];

/** Streams `batches` into a temporary table, which is dropped when the transaction ends. */
export async function stageRecords(
  client: pg.ClientBase,
  batches: AsyncIterable<StagedRecord[]>,
): Promise<void> {
  await client.query(
    `CREATE TEMPORARY TABLE staged_records (
       row_number integer GENERATED ALWAYS AS IDENTITY (CACHE 10000),
       taxon_key integer,
       cell_id integer,
       dataset_key integer,
       year smallint,
       month smallint,
       primary_hash bigint GENERATED ALWAYS AS (('x' || md5(primary_id))::bit(64)::bigint) STORED,
       secondary_hash bigint GENERATED ALWAYS AS (('x' || md5(secondary_id))::bit(64)::bigint) STORED,
       primary_id text,
       secondary_id text
     ) ON COMMIT DROP`,
  );
  await copyRows(
    client,
    'staged_records (taxon_key, cell_id, dataset_key, year, month, primary_id, secondary_id)',
    batches,
  );
}

/**
 * Stores the unseen identifiers, deletes the staged duplicates and returns their number. Only a
 * bucket that grew by fewer hashes than it received is searched for duplicates.
 */
async function deleteStagedDuplicates(client: pg.ClientBase): Promise<number> {
  const { rowCount } = await client.query(
    `WITH identifiers AS (
       SELECT row_number, hash, hash >> 48 AS bucket
       FROM (
         SELECT row_number, primary_hash AS hash FROM staged_records
         UNION ALL
         SELECT row_number, secondary_hash FROM staged_records WHERE secondary_hash IS NOT NULL
       ) hashes
     ), buckets AS (
       SELECT bucket, array_agg(hash) AS hashes, array_agg(row_number) AS row_numbers
       FROM (SELECT * FROM identifiers ORDER BY bucket) sorted
       GROUP BY bucket
     ), merged AS (
       SELECT bucket, buckets.hashes, row_numbers, coalesce(stored.hashes, '{}') AS stored_hashes,
         ARRAY(SELECT DISTINCT unnest(stored.hashes || buckets.hashes)) AS merged_hashes
       FROM buckets LEFT JOIN record_identifiers stored USING (bucket)
     ), saved AS (
       INSERT INTO record_identifiers (bucket, hashes)
       SELECT bucket, merged_hashes FROM merged
       WHERE cardinality(merged_hashes) > cardinality(stored_hashes)
       ON CONFLICT (bucket) DO UPDATE SET hashes = excluded.hashes
     )
     DELETE FROM staged_records WHERE row_number IN (
       SELECT row_number
       FROM merged, LATERAL (
         SELECT *, min(row_number) OVER (PARTITION BY hash) AS first_row_number
         FROM unnest(hashes, row_numbers) AS identifier (hash, row_number)
       ) identifier
       WHERE cardinality(merged_hashes) < cardinality(stored_hashes) + cardinality(hashes)
         AND (row_number > first_row_number OR hash = ANY(stored_hashes))
     )`,
  );
  return rowCount ?? 0;
}

async function addStagedBlocks(client: pg.ClientBase, importKey: number): Promise<void> {
  await client.query(
    `INSERT INTO record_blocks
       (taxon_key, import_key, latitude_band, cell_ids, dataset_keys, years, months)
     SELECT taxon_key, $1, latitude_band, array_agg(cell_id), array_agg(dataset_key), array_agg(year),
       array_agg(month)
     FROM (
       SELECT *, get_latitude_band(cell_id) AS latitude_band FROM staged_records
       ORDER BY taxon_key, latitude_band
     ) sorted
     GROUP BY taxon_key, latitude_band`,
    [importKey],
  );
  await client.query('ANALYZE record_blocks (taxon_key, import_key, latitude_band)');
}

/** Nearly every row is a group of its own, for which a sort is faster than a hash table. */
async function addStagedCellCounts(client: pg.ClientBase): Promise<void> {
  await client.query(
    getTileAppendStatement(
      `SELECT cell_id, taxon_key, month, dataset_key, count(*) AS record_count
       FROM (SELECT * FROM staged_records ORDER BY cell_id, taxon_key, month, dataset_key) sorted
       GROUP BY 1, 2, 3, 4`,
    ),
  );
}

/** Also deletes the maps that the staged records outdate. */
async function addStagedTaxonCounts(client: pg.ClientBase): Promise<void> {
  await client.query(
    `WITH changed AS (
       INSERT INTO recorded_taxa (taxon_key, record_count, dataset_keys)
       SELECT taxon_key, count(*), array_agg(DISTINCT dataset_key) FROM staged_records
       GROUP BY taxon_key
       ${MERGE_RECORDED_TAXON}
       RETURNING lineage_keys
     )
     DELETE FROM record_maps WHERE taxon_key IN (SELECT unnest(lineage_keys) FROM changed)`,
  );
}

/**
 * Adds the staged records that are not duplicates, as one import. The transaction must hold the
 * catalogue lock.
 */
export async function addStagedRecords(client: pg.ClientBase): Promise<{ duplicateCount: number }> {
  await client.query(`SET LOCAL work_mem = '${IMPORT_WORK_MEMORY}'`);
  await client.query('ANALYZE staged_records (row_number, taxon_key, cell_id)');
  const duplicateCount = await deleteStagedDuplicates(client);
  const { exists: hasNewRecords } = await querySingleRow<{ exists: boolean }>(
    client,
    'SELECT EXISTS (SELECT FROM staged_records)',
  );
  if (hasNewRecords) {
    const importKey = await addRecordImport(client);
    await addStagedBlocks(client, importKey);
    await addStagedCellCounts(client);
    await addStagedTaxonCounts(client);
    await refreshRecordRollups(client);
  }
  return { duplicateCount };
}
