import { normalizeSearchText } from '@spoorbook/contract';
import type pg from 'pg';

import type { TaxonReference } from './catalogue';
import { queryStagedRows } from './copyRows';
import type { Queryable } from './pool';

const MAX_RESULT_COUNT = 30;
const TRIGRAM_LENGTH = 3;
const MIN_COMPOUND_WORD_LENGTH = 6;

interface Partition {
  /** The condition of a partial index of taxon_search_names. */
  condition: string;
  hasTrigramIndex: boolean;
  /** How many matching names are ranked. An exact match is always among them. */
  candidateLimit: number | 'ALL';
}

/** Starter taxa, commonly observed species, and all others. */
const PARTITIONS: Partition[] = [
  { condition: 'prominence <= 4', hasTrigramIndex: false, candidateLimit: 'ALL' },
  { condition: 'prominence = 5', hasTrigramIndex: true, candidateLimit: 'ALL' },
  { condition: 'prominence = 6', hasTrigramIndex: true, candidateLimit: 1000 },
];

function toSearchText(text: string): string {
  const foldedText = normalizeSearchText(text.replace(/[,.()"“”]/g, ' '))
    .replaceAll('gray', 'grey')
    .replaceAll('colour', 'color')
    .replaceAll('ladybug', 'ladybird')
    .replaceAll('seagull', 'gull');
  return ` ${foldedText} `;
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export async function addSearchNames(
  client: pg.ClientBase,
  displayedNames: TaxonReference[],
  otherNames: TaxonReference[],
): Promise<void> {
  const toRows = (names: TaxonReference[], isDisplayed: boolean) =>
    names.map(([name, taxonKey]) => [taxonKey, toSearchText(name), isDisplayed]);
  await queryStagedRows(
    client,
    'taxon_key integer, search_text text, is_displayed boolean',
    [...toRows(displayedNames, true), ...toRows(otherNames, false)],
    `INSERT INTO taxon_search_names AS names
     SELECT taxon_key, search_text, prominence, bool_or(is_displayed)
     FROM staged JOIN taxa USING (taxon_key)
     GROUP BY taxon_key, search_text, prominence
     ON CONFLICT (taxon_key, search_text) DO UPDATE SET is_displayed = true
     WHERE excluded.is_displayed AND NOT names.is_displayed`,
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

async function searchPartition(db: Queryable, searchText: string, partition: Partition) {
  const words = searchText.trim().split(' ').map(escapeLikePattern);
  const wordConditions = words.map((word, index) => {
    // Lets "honeybee" find "Honey Bee". No index supports this, so it applies to starter names only.
    const ignoresSpaces = !partition.hasTrigramIndex && word.length >= MIN_COMPOUND_WORD_LENGTH;
    return `${ignoresSpaces ? "replace(search_text, ' ', '')" : 'search_text'} LIKE $${index + 5}`;
  });
  const { rows } = await db.query<{ taxon_key: number }>(
    `WITH matches AS (
       SELECT * FROM taxon_search_names WHERE search_text = $1
       UNION ALL
       (SELECT * FROM taxon_search_names
        WHERE ${partition.condition} AND ${wordConditions.join(' AND ')}
        LIMIT ${partition.candidateLimit})
     )
     SELECT taxon_key FROM matches
     GROUP BY taxon_key, prominence
     ORDER BY
       min(CASE
         WHEN search_text = $1 AND prominence <= 3 THEN 0
         WHEN search_text LIKE $2 AND is_displayed THEN 1
         WHEN search_text LIKE ALL ($3) THEN 2
         WHEN search_text LIKE ALL ($4) THEN 3
         ELSE 4
       END),
       bool_or(is_displayed) DESC, prominence, min(length(search_text)), taxon_key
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
  for (const partition of PARTITIONS) {
    if (taxonKeys.size < MAX_RESULT_COUNT && (hasTrigram || !partition.hasTrigramIndex)) {
      (await searchPartition(db, searchText, partition)).forEach((key) => taxonKeys.add(key));
    }
  }
  const singularQuery = query.replace(/(?<=\p{L}{2}[^s])(ies|es|s)$/iu, '');
  if (taxonKeys.size === 0 && singularQuery !== query) {
    return searchTaxonKeys(db, singularQuery);
  }
  return [...taxonKeys].slice(0, MAX_RESULT_COUNT);
}
