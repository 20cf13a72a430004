import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createSpeciesArbitrary,
  createTaxonomy,
  PROPERTY_OPTIONS,
  type SpeciesFixture,
  sumValues,
} from './support/taxonomies';
import { computeCommonness, distributeShares } from '../../src/services/identification/commonness';

const starterArbitrary = createSpeciesArbitrary(fc.constantFrom(1, 2, 3));
const importedArbitrary = createSpeciesArbitrary(fc.constant(null));

/** Returns each taxon's prior, by its path below the class. */
function computePriors(species: SpeciesFixture[]): Record<string, number> {
  const taxonomy = createTaxonomy(species);
  const rootShares = Float64Array.from(taxonomy.nodes, ({ index }) => Number(index === 0));
  const priors = distributeShares(taxonomy, computeCommonness(taxonomy), rootShares);
  return Object.fromEntries(
    taxonomy.nodes.map(({ row, index }) => [
      row.id.replace('Animalia/Chordata/Mammalia/', ''),
      priors[index],
    ]),
  );
}

describe('the commonness prior', () => {
  it('sums to 1', () => {
    const property = fc.property(starterArbitrary, importedArbitrary, (starter, imported) => {
      expect(sumValues(Object.values(computePriors([...starter, ...imported])))).toBeCloseTo(1, 12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('of a starter species is unchanged by an import', () => {
    const property = fc.property(starterArbitrary, importedArbitrary, (starter, imported) => {
      const priorsBefore = computePriors(starter);
      const priorsAfter = computePriors([...starter, ...imported]);
      for (const { path } of starter) {
        expect(priorsAfter[path]).toBeCloseTo(priorsBefore[path], 12);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['a better starter tier', { starterTier: 1 }, { starterTier: 2 }],
    ['being commonly observed', { isCommonlyObserved: true }, {}],
    ['more records', { recordCount: 500 }, { recordCount: 5 }],
  ])('rises with %s', (_description, common, rare) => {
    const priors = computePriors([
      { path: 'a/a/a/common', ...common },
      { path: 'a/a/a/rare', ...rare },
    ]);
    expect(priors['a/a/a/common']).toBeGreaterThan(priors['a/a/a/rare']);
  });
});
