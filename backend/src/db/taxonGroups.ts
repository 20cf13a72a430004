import { ANCESTOR_NAMES_BY_GROUP, type TaxonGroup } from '@spoorbook/contract';

import type { TaxonRecordCount } from './cellRecordCounts';
import { type Queryable, querySingleRow } from './pool';

/** Returns the elements of `taxonCounts` whose taxon is in `group`, in the same order. */
export async function filterCountsByGroup(
  db: Queryable,
  taxonCounts: readonly TaxonRecordCount[],
  group: TaxonGroup,
): Promise<TaxonRecordCount[]> {
  // The group "other" holds the taxa that have no ancestor of a named group.
  const isNamedGroup = group !== 'other';
  const ancestorNames = isNamedGroup
    ? ANCESTOR_NAMES_BY_GROUP[group]
    : Object.values(ANCESTOR_NAMES_BY_GROUP).flat();
  const { taxonKeys } = await querySingleRow<{ taxonKeys: number[] }>(
    db,
    `SELECT to_json(ARRAY(
       SELECT taxon_key FROM recorded_taxa
       WHERE lineage_keys && ARRAY(SELECT taxon_key FROM taxa WHERE scientific_name = ANY($1))
     )) AS "taxonKeys"`,
    [ancestorNames],
  );
  const descendantKeys = new Set(taxonKeys);
  return taxonCounts.filter(({ taxonKey }) => descendantKeys.has(taxonKey) === isNamedGroup);
}
