import type pg from 'pg';

import { copyRows } from './copyRows';
import { querySingleRow } from './pool';
import { addRecordImport } from './recordImports';
import { refreshRecordRollups } from './recordRollups';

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

/** Stores the unseen identifiers, deletes the staged duplicates and returns their number. */
async function deleteStagedDuplicates(client: pg.ClientBase): Promise<number> {
  const { rowCount } = await client.query(
    `WITH identifiers AS (
       SELECT identifier_hash, row_number,
         stored.identifier_hash IS NULL
           AND identifier_hash IS DISTINCT FROM previous_hash AS is_unseen
       FROM (
         SELECT *, lag(identifier_hash) OVER (ORDER BY identifier_hash, row_number) AS previous_hash
         FROM (
           SELECT primary_hash AS identifier_hash, row_number FROM staged_records
           UNION ALL
           SELECT secondary_hash, row_number FROM staged_records WHERE secondary_hash IS NOT NULL
         ) hashes
       ) sorted
       LEFT JOIN record_identifiers stored USING (identifier_hash)
     ), inserted AS (
       INSERT INTO record_identifiers SELECT identifier_hash FROM identifiers WHERE is_unseen
     )
     DELETE FROM staged_records
     WHERE row_number IN (SELECT row_number FROM identifiers WHERE NOT is_unseen)`,
  );
  return rowCount ?? 0;
}

async function addStagedCellCounts(client: pg.ClientBase): Promise<void> {
  await client.query(
    `INSERT INTO cell_record_counts AS stored (cell_id, month, taxon_keys, record_counts, dataset_keys)
     SELECT cell_id, month, taxon_keys, record_counts, dataset_keys
     FROM (
       SELECT month, cell_id, array_agg(taxon_key) AS taxon_keys,
         array_agg(record_count) AS record_counts
       FROM (
         SELECT month, cell_id, taxon_key, count(*)::integer AS record_count
         FROM staged_records GROUP BY 1, 2, 3
       ) counts
       GROUP BY month, cell_id
     ) cell_taxa
     JOIN (
       SELECT month, cell_id, array_agg(dataset_key) AS dataset_keys
       FROM (SELECT DISTINCT month, cell_id, dataset_key FROM staged_records) keys
       GROUP BY month, cell_id
     ) cell_datasets USING (month, cell_id)
     ORDER BY month, cell_id
     ON CONFLICT (cell_id, month) DO UPDATE SET
       (taxon_keys, record_counts) = (
         SELECT array_agg(taxon_key), array_agg(record_count)
         FROM (
           SELECT taxon_key, sum(record_count) AS record_count
           FROM unnest(
             stored.taxon_keys || excluded.taxon_keys, stored.record_counts || excluded.record_counts
           ) AS combined (taxon_key, record_count)
           GROUP BY taxon_key
         ) counts
       ),
       dataset_keys = ARRAY(SELECT DISTINCT unnest(stored.dataset_keys || excluded.dataset_keys))`,
  );
}

/** Also deletes the maps that the staged records outdate. */
async function addStagedTaxonCounts(client: pg.ClientBase): Promise<void> {
  await client.query(
    `WITH changed AS (
       INSERT INTO recorded_taxa (taxon_key, record_count)
       SELECT taxon_key, count(*) FROM staged_records GROUP BY taxon_key
       ON CONFLICT (taxon_key)
       DO UPDATE SET record_count = recorded_taxa.record_count + excluded.record_count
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
  await client.query('ANALYZE staged_records (row_number, primary_hash, secondary_hash)');
  const duplicateCount = await deleteStagedDuplicates(client);
  const { exists: hasNewRecords } = await querySingleRow<{ exists: boolean }>(
    client,
    'SELECT EXISTS (SELECT FROM staged_records)',
  );
  if (hasNewRecords) {
    const importKey = await addRecordImport(client);
    // Index order makes the insert sequential and keeps each taxon's rows on adjacent pages.
    await client.query(
      `INSERT INTO records (taxon_key, import_key, cell_id, dataset_key, year, month)
       SELECT taxon_key, $1, cell_id, dataset_key, year, month
       FROM staged_records ORDER BY taxon_key, cell_id`,
      [importKey],
    );
    await client.query('ANALYZE records');
    await addStagedCellCounts(client);
    await addStagedTaxonCounts(client);
    await refreshRecordRollups(client);
  }
  return { duplicateCount };
}
