import { getTileAppendStatement } from './cellRecordCounts';
import type { Queryable } from './pool';
import { buildMissingRecordMaps } from './recordMaps';

export const MERGE_RECORDED_TAXON = `
  ON CONFLICT (taxon_key) DO UPDATE SET
    record_count = recorded_taxa.record_count + excluded.record_count,
    dataset_keys = ARRAY(SELECT DISTINCT unnest(recorded_taxa.dataset_keys || excluded.dataset_keys))`;

/**
 * Moves the records and follows of `sourceKey` to `targetKey`, so that the source taxon can be
 * deleted. The transaction must call `refreshRecordRollups` after its last change to `taxa`.
 */
export async function moveRecordsAndFollows(
  db: Queryable,
  sourceKey: number,
  targetKey: number,
): Promise<void> {
  await db.query(
    `WITH moved_follows AS (
       UPDATE follows SET taxon_key = $2 WHERE taxon_key = $1
     ), moved_blocks AS (
       UPDATE record_blocks SET taxon_key = $2 WHERE taxon_key = $1
     ), moved_cell_counts AS (
       ${getTileAppendStatement(
         `SELECT month, cell_id, dataset_key, change.taxon_key, sum(change.sign) AS record_count
          FROM records, (VALUES ($1::integer, -1), ($2, 1)) AS change (taxon_key, sign)
          WHERE records.taxon_key = $1
          GROUP BY 1, 2, 3, 4`,
       )}
     ), source AS (
       DELETE FROM recorded_taxa WHERE taxon_key = $1 RETURNING *
     ), target AS (
       INSERT INTO recorded_taxa (taxon_key, record_count, dataset_keys)
       SELECT $2, record_count, dataset_keys FROM source
       ${MERGE_RECORDED_TAXON}
       RETURNING lineage_keys
     )
     DELETE FROM record_maps USING source, target
     WHERE record_maps.taxon_key = ANY(source.lineage_keys || target.lineage_keys)`,
    [sourceKey, targetKey],
  );
}

/** Recomputes each recorded taxon's lineage, and deletes the maps of taxa that it joined or left. */
async function refreshLineages(db: Queryable): Promise<void> {
  await db.query(
    `WITH RECURSIVE lineages AS (
       SELECT taxon_key, lineage_keys AS old_keys, ARRAY[taxon_key] AS new_keys, parent_key
       FROM recorded_taxa JOIN taxa USING (taxon_key)
       UNION ALL
       SELECT lineages.taxon_key, old_keys, new_keys || parent.taxon_key, parent.parent_key
       FROM lineages JOIN taxa parent ON parent.taxon_key = lineages.parent_key
     ), changed AS (
       UPDATE recorded_taxa SET lineage_keys = new_keys
       FROM lineages
       WHERE lineages.taxon_key = recorded_taxa.taxon_key
         AND parent_key IS NULL AND old_keys <> new_keys
       RETURNING old_keys || new_keys AS affected_keys
     )
     DELETE FROM record_maps WHERE taxon_key IN (SELECT unnest(affected_keys) FROM changed)`,
  );
  // Every lookup would scan the index's unsorted pending entries until the next vacuum.
  await db.query(`SELECT gin_clean_pending_list('recorded_taxa_lineage_keys_index')`);
}

/**
 * Updates the rollups that depend on the taxonomy. Every transaction that adds records, merges taxa
 * or changes a `parent_key` must call it before it commits.
 */
export async function refreshRecordRollups(db: Queryable): Promise<void> {
  await refreshLineages(db);
  await buildMissingRecordMaps(db);
}
