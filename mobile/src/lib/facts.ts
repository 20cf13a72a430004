import { type Fact, type FactKind, factTopicSchema } from '@spoorbook/contract';

/**
 * Returns one Fact for each topic of `kind`, typical values before record maxima. Where sources
 * overlap, the backend lists the preferred one first.
 */
export function selectLeadingFacts(facts: Fact[], kind: FactKind): Fact[] {
  return factTopicSchema.options.flatMap(
    (topic) => facts.find((fact) => fact.topic === topic && fact.kind === kind) ?? [],
  );
}
