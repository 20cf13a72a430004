import type { Taxon } from '@spoorbook/contract';

import type { Queryable } from './pool';

/** Resolves a current or former public id to the taxon's internal key. */
export async function findTaxonKey(db: Queryable, taxonId: string): Promise<number | undefined> {
  const { rows } = await db.query<{ taxon_key: number }>({
    name: 'find-taxon-key',
    text: `
      SELECT taxon_key FROM taxa WHERE id = $1
      UNION ALL
      SELECT taxon_key FROM taxon_aliases WHERE alias_id = $1`,
    values: [taxonId],
  });
  return rows[0]?.taxon_key;
}

/** Returns the taxa with the given internal keys, by key. Unknown keys are absent. */
export async function getTaxaByKey(
  db: Queryable,
  taxonKeys: readonly number[],
): Promise<Map<number, Taxon>> {
  const { rows } = await db.query<Omit<Taxon, 'parentId'> & { taxonKey: number }>({
    name: 'get-taxa-by-key',
    text: `
      SELECT taxon_key AS "taxonKey", id, rank, scientific_name AS "scientificName",
        common_name AS "commonName", conservation_category AS "conservationCategory",
        status_source AS "statusSource",
        ARRAY(
          SELECT alias_id FROM taxon_aliases WHERE taxon_key = taxon.taxon_key ORDER BY alias_id
        ) AS "formerIds",
        (
          WITH RECURSIVE ancestors AS (
            SELECT parent.*, 1 AS distance FROM taxa parent WHERE parent.taxon_key = taxon.parent_key
            UNION ALL
            SELECT parent.*, distance + 1
            FROM ancestors JOIN taxa parent ON parent.taxon_key = ancestors.parent_key
          )
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'rank', rank, 'scientificName', scientific_name, 'commonName', common_name
          ) ORDER BY distance DESC), '[]')
          FROM ancestors
        ) AS ancestry
      FROM taxa taxon
      WHERE taxon_key = ANY($1)`,
    values: [taxonKeys],
  });
  return new Map(
    rows.map(({ taxonKey, ...taxon }) => [
      taxonKey,
      { ...taxon, parentId: taxon.ancestry.at(-1)?.id ?? null },
    ]),
  );
}
