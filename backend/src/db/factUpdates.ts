import type { ConservationCategory, FactTopic, FactUnit } from '@spoorbook/contract';
import type pg from 'pg';

import { queryStagedRows } from './copyRows';
import type { Queryable } from './pool';

export interface SourcedFact {
  taxonKey: number;
  topic: FactTopic;
  value: string;
  unit: FactUnit | null;
  conservationCategory: ConservationCategory | null;
  source: string;
  licence: string;
  precedence: number;
}

async function queryStagedFacts(client: pg.ClientBase, facts: SourcedFact[], sql: string) {
  await queryStagedRows(
    client,
    `taxon_key integer, topic text, value text, unit text, conservation_category text, source text,
     licence text, precedence smallint`,
    facts.map((fact) => [
      fact.taxonKey,
      fact.topic,
      fact.value,
      fact.unit,
      fact.conservationCategory,
      fact.source,
      fact.licence,
      fact.precedence,
    ]),
    sql,
  );
}

function getUpsertSql(isStarter: boolean): string {
  return `
    INSERT INTO facts (taxon_key, topic, value, unit, conservation_category, source, licence,
      precedence, is_starter)
    SELECT *, ${String(isStarter)} FROM staged
    ON CONFLICT (taxon_key, topic, source, discriminator) DO UPDATE
    SET value = excluded.value, unit = excluded.unit, licence = excluded.licence,
      conservation_category = excluded.conservation_category, precedence = excluded.precedence,
      is_starter = excluded.is_starter
    WHERE (facts.is_starter OR NOT excluded.is_starter)
      AND (facts.value, facts.licence, facts.precedence, facts.is_starter)
        <> (excluded.value, excluded.licence, excluded.precedence, excluded.is_starter)`;
}

const IS_NOT_STAGED_SQL = `NOT EXISTS (
  SELECT FROM staged
  WHERE (taxon_key, topic, source) = (facts.taxon_key, facts.topic, facts.source)
)`;

/** Copies each taxon's preferred status fact to its row in `taxa`. */
export async function refreshConservationStatus(db: Queryable): Promise<void> {
  await db.query(`
    WITH status AS (
      SELECT DISTINCT ON (taxon_key) taxon_key, conservation_category AS category, source
      FROM facts WHERE conservation_category IS NOT NULL
      ORDER BY taxon_key, precedence
    ), changed AS (
      UPDATE taxa SET conservation_category = category, status_source = source
      FROM status
      FULL JOIN (SELECT taxon_key FROM taxa WHERE status_source IS NOT NULL) assessed
        USING (taxon_key) AS joined
      WHERE taxa.taxon_key = joined.taxon_key
        AND (conservation_category, status_source) IS DISTINCT FROM (category, source)
      RETURNING 1
    )
    UPDATE catalogue_state SET revision = revision + 1 WHERE EXISTS (SELECT FROM changed)`);
}

/** Replaces what `source` states about each of the given taxa. Existing facts keep their ids. */
export async function saveImportedFacts(
  client: pg.ClientBase,
  source: string,
  factsByTaxonKey: ReadonlyMap<number, SourcedFact[]>,
): Promise<void> {
  const keysWithoutFacts = [...factsByTaxonKey].flatMap(([key, facts]) =>
    facts.length === 0 ? key : [],
  );
  await client.query('DELETE FROM facts WHERE source = $1 AND taxon_key = ANY($2)', [
    source,
    keysWithoutFacts,
  ]);
  await queryStagedFacts(
    client,
    [...factsByTaxonKey.values()].flat(),
    `DELETE FROM facts
     WHERE (taxon_key, source) IN (SELECT taxon_key, source FROM staged) AND ${IS_NOT_STAGED_SQL};
     ${getUpsertSql(false)}`,
  );
  await refreshConservationStatus(client);
}

/** Replaces all starter facts. Imported facts are left as they are. */
export async function saveStarterFacts(client: pg.ClientBase, facts: SourcedFact[]): Promise<void> {
  await queryStagedFacts(
    client,
    facts,
    `DELETE FROM facts WHERE is_starter AND ${IS_NOT_STAGED_SQL}; ${getUpsertSql(true)}`,
  );
  await refreshConservationStatus(client);
}
