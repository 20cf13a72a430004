import type { IdentifyResponse } from '@spoorbook/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS, scoredPhotosArbitrary, sumValues } from './support/taxonomies';
import { selectCandidates } from '../../src/services/identification/candidates';
import { getLineage, type TaxonNode } from '../../src/services/identification/taxonomy';

interface Selection extends Omit<IdentifyResponse, 'model'> {
  nodes: TaxonNode[];
  /** The mean, over the photos, of the probability of a taxon and its descendants. */
  getProbability(taxonId: string): number;
}

function checkSelections(check: (selection: Selection) => void): void {
  const property = fc.property(scoredPhotosArbitrary, ({ taxonomy, distributions }) => {
    const getProbability = (taxonId: string) => {
      const members = taxonomy.nodes.filter((node) =>
        getLineage(node).some(({ row }) => row.id === taxonId),
      );
      const shares = distributions.flatMap((photo) =>
        members.map(({ index }) => photo.shares[index]),
      );
      return sumValues(shares) / distributions.length;
    };
    check({ ...selectCandidates(taxonomy, distributions), nodes: taxonomy.nodes, getProbability });
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('selectCandidates', () => {
  it('gives each photo candidates that sum to 1 with notAnimal', () => {
    checkSelections(({ photos }) => {
      for (const { candidates, notAnimal } of photos) {
        expect(notAnimal + sumValues(candidates.map(({ confidence }) => confidence))).toBeCloseTo(
          1,
          12,
        );
      }
    });
  });

  it('lists the same taxa for each photo', () => {
    checkSelections(({ photos, taxa }) => {
      for (const { candidates } of photos) {
        expect(candidates.map(({ taxonId }) => taxonId).sort()).toEqual(Object.keys(taxa).sort());
      }
    });
  });

  it('keeps the sum under each listed taxon equal to its full probability', () => {
    checkSelections(({ photos, taxa, getProbability }) => {
      for (const ancestorId of Object.keys(taxa)) {
        const confidences = photos
          .flatMap(({ candidates }) => candidates)
          .filter(({ taxonId }) =>
            [taxa[taxonId], ...taxa[taxonId].ancestry].some(({ id }) => id === ancestorId),
          )
          .map(({ confidence }) => confidence);
        expect(sumValues(confidences) / photos.length).toBeCloseTo(getProbability(ancestorId), 12);
      }
    });
  });

  it('lists the six likeliest species', () => {
    checkSelections(({ taxa, nodes, getProbability }) => {
      const getTopSix = (rows: { id: string; rank: string }[]) =>
        rows
          .filter(({ rank }) => rank === 'species')
          .map(({ id }) => getProbability(id))
          .sort((left, right) => right - left)
          .slice(0, 6);
      expect(getTopSix(Object.values(taxa))).toEqual(getTopSix(nodes.map(({ row }) => row)));
    });
  });

  it('omits no taxon with a probability of 0.1 or more', () => {
    checkSelections(({ taxa, nodes, getProbability }) => {
      for (const { row } of nodes.filter((node) => !(node.row.id in taxa))) {
        expect(getProbability(row.id)).toBeLessThan(0.1);
      }
    });
  });
});
