import { readdir, readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import type pg from 'pg';

import { runTransaction } from '../../db/pool';

const CATALOGUE_DIRECTORY = new URL('../../../catalogue/', import.meta.url);

type CatalogueRow = Record<string, string>;

async function readCatalogueFile(relativePath: string): Promise<CatalogueRow[]> {
  return parse<CatalogueRow>(await readFile(new URL(relativePath, CATALOGUE_DIRECTORY)), {
    columns: true,
  });
}

async function readCatalogueRows(): Promise<CatalogueRow[]> {
  const fileNames = await readdir(new URL('species', CATALOGUE_DIRECTORY));
  const paths = ['higher-taxa.csv', ...fileNames.map((fileName) => `species/${fileName}`)];
  return (await Promise.all(paths.map(readCatalogueFile))).flat();
}

/** Loads the starter catalogue into a database that has no taxa. */
export async function loadStarterCatalogue(pool: pg.Pool): Promise<void> {
  await runTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      'UPDATE catalogue_state SET revision = 1 WHERE revision = 0',
    );
    if (rowCount === 0) {
      return;
    }
    await client.query(
      `CREATE TEMPORARY TABLE starter ON COMMIT DROP AS
       SELECT coalesce(rank, 'species') AS rank, scientific_name, tsn, common_name, member_name,
         tier, synonyms, coalesce(parent_rank, 'genus') AS parent_rank,
         coalesce(parent_name, split_part(scientific_name, ' ', 1)) AS parent_name
       FROM json_to_recordset($1) AS (rank text, scientific_name text, tsn text, common_name text,
         member_name text, tier smallint, synonyms text, parent_rank text, parent_name text)`,
      [JSON.stringify(await readCatalogueRows())],
    );
    await client.query(`
      INSERT INTO taxa (id, rank, scientific_name, common_name, member_name, is_starter, starter_tier)
      SELECT coalesce(nullif(tsn, ''), 'sb-' || rank || '-' || replace(lower(scientific_name), ' ', '-')),
        rank, scientific_name, nullif(common_name, ''), nullif(member_name, ''), true, tier
      FROM starter;
      ANALYZE taxa, starter;
      UPDATE taxa SET parent_key = parent.taxon_key
      FROM starter JOIN taxa parent
        ON (parent.rank, parent.scientific_name) = (starter.parent_rank, starter.parent_name)
      WHERE (taxa.rank, taxa.scientific_name) = (starter.rank, starter.scientific_name);
      INSERT INTO taxon_synonyms
      SELECT unnest(string_to_array(synonyms, '|')), taxon_key
      FROM starter JOIN taxa USING (rank, scientific_name)`);
  });
}
