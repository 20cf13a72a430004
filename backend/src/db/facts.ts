import { type Fact, FACT_KIND_BY_TOPIC, factTopicSchema } from '@spoorbook/contract';

import type { Queryable } from './pool';

/** Returns a taxon's facts in topic order. Where sources overlap, only the preferred one is listed. */
export async function listFacts(db: Queryable, taxonKey: number): Promise<Fact[]> {
  const { rows } = await db.query<Omit<Fact, 'kind'>>({
    name: 'list-facts',
    text: `
      SELECT fact.id, taxa.id AS "taxonId", topic, value, unit, source, licence
      FROM (
        SELECT *, rank() OVER (PARTITION BY topic ORDER BY precedence) AS source_rank
        FROM facts WHERE taxon_key = $1
      ) fact JOIN taxa USING (taxon_key)
      WHERE source_rank = 1
      ORDER BY array_position($2, topic), source, discriminator`,
    values: [taxonKey, factTopicSchema.options],
  });
  return rows.map((row) => ({ ...row, kind: FACT_KIND_BY_TOPIC[row.topic] }));
}

/** Lists the preferred imported fact of each topic. A status has its category code as the value. */
export async function listImportedFactsOfStarterSpecies(db: Queryable) {
  const { rows } = await db.query<
    Pick<Fact, 'topic' | 'value' | 'source'> & { scientificName: string }
  >(
    `SELECT DISTINCT ON (1, topic) scientific_name COLLATE "C" AS "scientificName", topic,
       coalesce(facts.conservation_category, value) AS value, source
     FROM facts JOIN taxa USING (taxon_key)
     WHERE taxa.is_starter AND NOT facts.is_starter AND topic <> 'referencePhoto'
     ORDER BY 1, topic, precedence`,
  );
  return rows;
}
