import { getTaxonGroup, normalizeSearchText, type Taxon } from '@spoorbook/contract';

import { findTaxonAtRank } from '~/lib/taxon';
import type { SqlExecutor } from '~/platform/sqliteTypes';

/** Every table with a `taxon_id` foreign key. */
const REFERENCING_TABLES = ['entries', 'follows', 'chat_messages', 'taxon_aliases'];

export function parseTaxonJson(taxonJson: string): Taxon {
  return JSON.parse(taxonJson) as Taxon;
}

/** Returns the current id for `taxonId`, which may be a former id. */
export async function resolveTaxonId(db: SqlExecutor, taxonId: string): Promise<string> {
  const [alias] = await db.query<{ taxon_id: string }>(
    'SELECT taxon_id FROM taxon_aliases WHERE alias_id = ?',
    [taxonId],
  );
  return alias?.taxon_id ?? taxonId;
}

export async function findTaxon(db: SqlExecutor, taxonId: string): Promise<Taxon | undefined> {
  const [row] = await db.query<{ taxon_json: string }>('SELECT taxon_json FROM taxa WHERE id = ?', [
    await resolveTaxonId(db, taxonId),
  ]);
  return row && parseTaxonJson(row.taxon_json);
}

async function mergeFormerId(db: SqlExecutor, formerId: string, currentId: string): Promise<void> {
  for (const table of REFERENCING_TABLES) {
    await db.execute(`UPDATE ${table} SET taxon_id = ? WHERE taxon_id = ?`, [currentId, formerId]);
  }
  await db.execute('DELETE FROM taxa WHERE id = ?', [formerId]);
  await db.execute('INSERT OR REPLACE INTO taxon_aliases (alias_id, taxon_id) VALUES (?, ?)', [
    formerId,
    currentId,
  ]);
}

/**
 * Caches `taxon` and moves rows that reference its former ids to it. Returns the id that new rows
 * must reference, which differs from `taxon.id` when the cache already holds its successor.
 */
export async function saveTaxon(db: SqlExecutor, taxon: Taxon): Promise<string> {
  const currentId = await resolveTaxonId(db, taxon.id);
  if (currentId !== taxon.id) {
    return currentId;
  }
  await db.execute(
    `INSERT INTO taxa (id, taxon_json, rank, family_name, taxon_group, search_text)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET taxon_json = excluded.taxon_json, rank = excluded.rank,
       family_name = excluded.family_name, taxon_group = excluded.taxon_group,
       search_text = excluded.search_text`,
    [
      taxon.id,
      JSON.stringify(taxon),
      taxon.rank,
      findTaxonAtRank(taxon, 'family')?.scientificName ?? null,
      getTaxonGroup(taxon),
      normalizeSearchText(`${taxon.commonName ?? ''} ${taxon.scientificName}`),
    ],
  );
  for (const formerId of taxon.formerIds) {
    await mergeFormerId(db, formerId, taxon.id);
  }
  return taxon.id;
}
