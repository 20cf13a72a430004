import { normalizeSearchText, type Taxon } from '@spoorbook/contract';

import type { SqlExecutor } from '~/platform/sqliteTypes';

import { parseTaxonJson } from './taxa';

const MAX_RESULT_COUNT = 30;

/** Returns the cached taxa whose names contain every word of `query`, closest match first. */
export async function searchCachedTaxa(db: SqlExecutor, query: string): Promise<Taxon[]> {
  const text = normalizeSearchText(query);
  const rows = await db.query<{ taxon_json: string }>(
    `SELECT taxon_json FROM taxa
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
     ORDER BY instr(' ' || search_text || ' ', ?) = 0, rank <> 'species', search_text
     LIMIT ?`,
    [JSON.stringify(text.split(' ')), ` ${text} `, MAX_RESULT_COUNT],
  );
  return rows.map((row) => parseTaxonJson(row.taxon_json));
}
