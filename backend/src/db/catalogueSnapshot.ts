import type { Taxon } from '@spoorbook/contract';

import { type Queryable, querySingleRow } from './pool';

export interface CatalogueRow extends Omit<Taxon, 'parentId' | 'ancestry'> {
  taxonKey: number;
  parentKey: number | null;
  memberName: string | null;
  starterTier: number | null;
  isCommonlyObserved: boolean;
  recordCount: number;
}

interface NameMatch {
  name: string;
  taxonKey: number;
}

/** Returns a value that changes with the taxa and with their record counts. */
export async function getCatalogueRevision(db: Queryable): Promise<string> {
  const { revision } = await querySingleRow<{ revision: string }>(
    db,
    `SELECT concat_ws('.', revision, (SELECT max(import_key) FROM record_imports)) AS revision
     FROM catalogue_state`,
  );
  return revision;
}

/** Returns every higher taxon, and every species that has an English name, except humans. */
export async function getIdentifiableTaxa(db: Queryable): Promise<CatalogueRow[]> {
  const { rows } = await db.query<CatalogueRow>(`
    SELECT taxon_key AS "taxonKey", parent_key AS "parentKey", id, rank,
      scientific_name AS "scientificName", common_name AS "commonName",
      member_name AS "memberName", starter_tier AS "starterTier",
      is_commonly_observed AS "isCommonlyObserved",
      conservation_category AS "conservationCategory", status_source AS "statusSource",
      coalesce(alias_ids, '{}') AS "formerIds", coalesce(record_count, 0) AS "recordCount"
    FROM taxa
    LEFT JOIN recorded_taxa USING (taxon_key)
    LEFT JOIN (
      SELECT taxon_key, array_agg(alias_id ORDER BY alias_id) AS alias_ids
      FROM taxon_aliases GROUP BY taxon_key
    ) aliases USING (taxon_key)
    WHERE rank <> 'species' OR (common_name IS NOT NULL AND scientific_name NOT LIKE 'Homo %')
    ORDER BY taxon_key`);
  return rows;
}

/** Matches scientific names and synonyms. Starter taxa come first, then accepted names. */
export async function matchScientificNames(
  db: Queryable,
  names: readonly string[],
): Promise<NameMatch[]> {
  const { rows } = await db.query<NameMatch>(
    `SELECT name, taxon_key AS "taxonKey"
     FROM (
       SELECT scientific_name AS name, taxon_key, false AS is_synonym FROM taxa
       UNION ALL
       SELECT scientific_name, taxon_key, true FROM taxon_synonyms
     ) names JOIN taxa USING (taxon_key)
     WHERE name = ANY($1)
     ORDER BY is_starter DESC, is_synonym, taxon_key`,
    [names],
  );
  return rows;
}
