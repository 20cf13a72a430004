import { normalizeSearchText } from '@spoorbook/contract';
import type pg from 'pg';

import type { TaxonReference } from './catalogue';
import { queryStagedRows } from './copyRows';
import type { Queryable } from './pool';

const MAX_RESULT_COUNT = 30;
const TRIGRAM_LENGTH = 3;
const MIN_COMPOUND_WORD_LENGTH = 6;

/** The conditions of the partial indexes of taxon_search_names, in search order. */
const STARTER_CONDITION = 'prominence <= 4';
const IMPORTED_CONDITIONS = ['prominence = 5', 'prominence = 6'];

function toSearchText(text: string): string {
  return ` ${normalizeSearchText(text.replace(/[,.()"“”]/g, ' ')).replaceAll('gray', 'grey')} `;
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export async function addSearchNames(
  client: pg.ClientBase,
  names: TaxonReference[],
): Promise<void> {
  await queryStagedRows(
    client,
    'taxon_key integer, search_text text',
    names.map(([name, taxonKey]) => [taxonKey, toSearchText(name)]),
    `INSERT INTO taxon_search_names
     SELECT taxon_key, search_text, prominence FROM staged JOIN taxa USING (taxon_key)
     ON CONFLICT DO NOTHING`,
  );
}

/** Propagates changes of prominence, and does the maintenance that would otherwise await autovacuum. */
export async function refreshSearchIndex(db: Queryable): Promise<void> {
  await db.query(`
    UPDATE taxon_search_names names SET prominence = taxa.prominence
    FROM taxa WHERE taxa.taxon_key = names.taxon_key AND taxa.prominence <> names.prominence;
    SELECT gin_clean_pending_list('taxon_search_names_observed_index'),
      gin_clean_pending_list('taxon_search_names_other_index');
    ANALYZE taxa, taxon_search_names`);
}

async function searchPartition(db: Queryable, searchText: string, condition: string) {
  const words = searchText.trim().split(' ').map(escapeLikePattern);
  const wordConditions = words.map((word, index) => {
    // Lets "honeybee" find "Honey Bee". No index supports this, so it applies to starter names only.
    const ignoresSpaces =
      condition === STARTER_CONDITION && word.length >= MIN_COMPOUND_WORD_LENGTH;
    return `${ignoresSpaces ? "replace(search_text, ' ', '')" : 'search_text'} LIKE $${index + 5}`;
  });
  const { rows } = await db.query<{ taxon_key: number }>(
    `WITH matches AS (
       SELECT * FROM taxon_search_names WHERE search_text = $1
       UNION ALL
       SELECT * FROM taxon_search_names
       WHERE ${condition} AND ${wordConditions.join(' AND ')}
     )
     SELECT taxon_key FROM matches
     GROUP BY taxon_key, prominence
     ORDER BY
       min(CASE
         WHEN search_text = $1 AND prominence <= 3 THEN 0
         WHEN search_text LIKE $2 THEN 1
         WHEN search_text LIKE ALL ($3) THEN 2
         WHEN search_text LIKE ALL ($4) THEN 3
         ELSE 4
       END),
       prominence, min(length(search_text)), taxon_key
     LIMIT ${MAX_RESULT_COUNT}`,
    [
      searchText,
      // An English name ends in the kind of animal: a Red Fox is a fox, a Fox Squirrel is not.
      `%${escapeLikePattern(searchText)}`,
      words.map((word) => `% ${word} %`),
      words.map((word) => `% ${word}%`),
      ...words.map((word) => (word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`)),
    ],
  );
  return rows.map((row) => row.taxon_key);
}

/**
 * Returns the keys of taxa with a name that contains every word of `query`, well-known taxa first.
 * Frequent words fill the result from the small partitions, so the large one sees only rare words.
 */
export async function searchTaxonKeys(db: Queryable, query: string): Promise<number[]> {
  const searchText = toSearchText(query);
  if (searchText.trim() === '') {
    return [];
  }
  // Without a letter or digit there is no trigram, and a trigram index would be scanned whole.
  const hasTrigram = /[\p{L}\p{N}]/u.test(searchText);
  const taxonKeys = new Set<number>();
  for (const condition of [STARTER_CONDITION, ...(hasTrigram ? IMPORTED_CONDITIONS : [])]) {
    if (taxonKeys.size < MAX_RESULT_COUNT) {
      (await searchPartition(db, searchText, condition)).forEach((key) => taxonKeys.add(key));
    }
  }
  const singularQuery = query.replace(/(?<=\p{L}{2}[^s])(ies|es|s)$/iu, '');
  if (taxonKeys.size === 0 && singularQuery !== query) {
    return searchTaxonKeys(db, singularQuery);
  }
  return [...taxonKeys].slice(0, MAX_RESULT_COUNT);
}
