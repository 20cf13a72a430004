import { refreshConservationStatus } from './factUpdates';
import type { Queryable } from './pool';
import { moveRecordsAndFollows } from './recordRollups';

/** Where both taxa have a fact of the same topic and source, the survivor keeps its own. */
async function moveNamesAndFacts(db: Queryable, absorbedKey: number, survivorKey: number) {
  await db.query(
    `WITH moved_aliases AS (
       UPDATE taxon_aliases SET taxon_key = $2 WHERE taxon_key = $1
     ), moved_synonyms AS (
       UPDATE taxon_synonyms SET taxon_key = $2 WHERE taxon_key = $1
     ), copied_search_names AS (
       INSERT INTO taxon_search_names
       SELECT $2, search_text, prominence FROM taxon_search_names WHERE taxon_key = $1
       ON CONFLICT DO NOTHING
     )
     UPDATE facts SET taxon_key = $2
     WHERE taxon_key = $1 AND (topic, source, discriminator) NOT IN (
       SELECT topic, source, discriminator FROM facts WHERE taxon_key = $2
     )`,
    [absorbedKey, survivorKey],
  );
}

/** Applies `survivorKeyByAbsorbedKey` in insertion order, and deletes the absorbed taxa. */
export async function mergeTaxa(
  db: Queryable,
  survivorKeyByAbsorbedKey: ReadonlyMap<number, number>,
): Promise<void> {
  if (survivorKeyByAbsorbedKey.size === 0) {
    return;
  }
  const absorbedKeys = [...survivorKeyByAbsorbedKey.keys()];
  // Stops a concurrent request from adding a follow to a taxon after its follows have moved.
  await db.query('SELECT FROM taxa WHERE taxon_key = ANY($1) FOR UPDATE', [absorbedKeys]);
  for (const [absorbedKey, survivorKey] of survivorKeyByAbsorbedKey) {
    await moveNamesAndFacts(db, absorbedKey, survivorKey);
    await moveRecordsAndFollows(db, absorbedKey, survivorKey);
  }
  for (const tableName of ['taxon_search_names', 'facts', 'taxa']) {
    await db.query(`DELETE FROM ${tableName} WHERE taxon_key = ANY($1)`, [absorbedKeys]);
  }
  await refreshConservationStatus(db);
}
