import { type Fact, FACT_KIND_BY_TOPIC } from '@spoorbook/contract';

import type { Queryable } from './pool';

export async function listFacts(db: Queryable, taxonKey: number): Promise<Fact[]> {
  const { rows } = await db.query<Omit<Fact, 'kind'>>(
    `SELECT facts.id, taxa.id AS "taxonId", topic, value, unit, source, licence
     FROM facts JOIN taxa USING (taxon_key)
     WHERE taxon_key = $1
     ORDER BY topic, source, discriminator`,
    [taxonKey],
  );
  return rows.map((row) => ({ ...row, kind: FACT_KIND_BY_TOPIC[row.topic] }));
}
