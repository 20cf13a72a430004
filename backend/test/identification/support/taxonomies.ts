import { RANKS } from '@spoorbook/contract';
import * as fc from 'fast-check';

import type { CatalogueRow } from '../../../src/db/catalogueSnapshot';
import type { Distribution } from '../../../src/services/identification/model';
import {
  buildTaxonomy,
  type TaxonNode,
  type Taxonomy,
} from '../../../src/services/identification/taxonomy';

/** `path` is "order/family/genus/species". */
export type SpeciesFixture = { path: string } & Partial<CatalogueRow>;

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

export function createTaxonomy(species: readonly SpeciesFixture[]): Taxonomy {
  const rowsByPath = new Map<string, CatalogueRow>();
  for (const { path, ...overrides } of species) {
    const names = ['Animalia', 'Chordata', 'Mammalia', ...path.split('/')];
    let parentKey = null;
    for (const [depth, rank] of RANKS.entries()) {
      const id = names.slice(0, depth + 1).join('/');
      const row: CatalogueRow = rowsByPath.get(id) ?? {
        taxonKey: rowsByPath.size + 1,
        parentKey,
        id,
        rank,
        scientificName: names[depth],
        commonName: null,
        memberName: null,
        starterTier: null,
        isCommonlyObserved: false,
        recordCount: 0,
        conservationCategory: null,
        statusSource: null,
        formerIds: [],
        ...(rank === 'species' && { commonName: names[depth], ...overrides }),
      };
      rowsByPath.set(id, row);
      parentKey = row.taxonKey;
    }
  }
  return buildTaxonomy([...rowsByPath.values()].reverse());
}

export function findNode({ nodes }: Taxonomy, scientificName: string): TaxonNode {
  return nodes.filter(({ row }) => row.scientificName === scientificName)[0];
}

export function sumValues(values: Iterable<number>): number {
  return [...values].reduce((sum, value) => sum + value, 0);
}

export function createSpeciesArbitrary(starterTier: fc.Arbitrary<number | null>) {
  const path = fc
    .array(fc.constantFrom('a', 'b', 'c'), { minLength: 4, maxLength: 4 })
    .map((names) => names.join('/'));
  return fc.uniqueArray(fc.record({ path, starterTier, isCommonlyObserved: fc.boolean() }), {
    minLength: 8,
    selector: (species) => species.path,
  });
}

function createDistributionArbitrary({ nodes }: Taxonomy): fc.Arbitrary<Distribution> {
  const length = nodes.length + 1;
  return fc.array(fc.nat(20), { minLength: length, maxLength: length }).map((logits) => {
    const total = sumValues(logits.map(Math.exp));
    const [notAnimal, ...shares] = logits.map((logit) => Math.exp(logit) / total);
    return { shares: Float64Array.from(shares), notAnimal };
  });
}

/** A random taxonomy, with the distributions of one to five photos over it. */
export const scoredPhotosArbitrary = createSpeciesArbitrary(fc.constant(1))
  .map(createTaxonomy)
  .chain((taxonomy) =>
    fc
      .array(createDistributionArbitrary(taxonomy), { minLength: 1, maxLength: 5 })
      .map((distributions) => ({ taxonomy, distributions })),
  );
