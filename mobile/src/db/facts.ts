import type { Fact, TaxonResponse } from '@spoorbook/contract';

import type { SqlExecutor } from '~/platform/sqliteTypes';

import { parseTaxonJson, resolveTaxonId, saveTaxon } from './taxa';

export interface FetchedTaxon extends TaxonResponse {
  /** ISO 8601 instant at which the backend returned the taxon and its Facts. */
  fetchedAt: string;
}

/** Returns undefined for an unknown taxon, and for one that was cached without its Facts. */
export async function findFetchedTaxon(
  db: SqlExecutor,
  taxonId: string,
): Promise<FetchedTaxon | undefined> {
  const [row] = await db.query<{ taxon_json: string; facts_json: string; fetched_at: string }>(
    'SELECT taxon_json, facts_json, fetched_at FROM taxa WHERE id = ? AND facts_json IS NOT NULL',
    [await resolveTaxonId(db, taxonId)],
  );
  return (
    row && {
      taxon: parseTaxonJson(row.taxon_json),
      facts: JSON.parse(row.facts_json) as Fact[],
      fetchedAt: row.fetched_at,
    }
  );
}

export async function saveFetchedTaxon(
  db: SqlExecutor,
  { taxon, facts, fetchedAt }: FetchedTaxon,
): Promise<void> {
  await db.execute('UPDATE taxa SET facts_json = ?, fetched_at = ? WHERE id = ?', [
    JSON.stringify(facts),
    fetchedAt,
    await saveTaxon(db, taxon),
  ]);
}
