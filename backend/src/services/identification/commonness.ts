import type { Rank } from '@spoorbook/contract';

import { sumSubtrees, type Taxonomy } from './taxonomy';
import type { CatalogueRow } from '../../db/catalogueSnapshot';

/** How often people meet a starter species of tier 1, 2 and 3, relative to tier 3. */
const STARTER_TIER_WEIGHTS = [8, 3, 1];

/** On the same scale, the weight of all the children of a taxon that hold no starter species. */
const NON_STARTER_WEIGHTS: Record<Rank, number> = {
  kingdom: 20,
  phylum: 20,
  class: 20,
  order: 20,
  family: 12,
  genus: 2.5,
  species: 1,
};

/** Weights within the non-starter share, relative to a commonly observed species. */
const RARELY_OBSERVED_WEIGHT = 0.1;
const UNLISTED_MEMBERS_WEIGHT = 1;
/** Added for each tenfold increase in a species' record count. */
const LOG_RECORD_COUNT_WEIGHT = 0.25;

/** How the sightings of each taxon divide among its members. Both arrays are by taxon index. */
export interface Commonness {
  /** The probability of a taxon given its parent. */
  parentShares: Float64Array;
  /** The probability, given a taxon, of none of its listed children. 1 for a species. */
  ownShares: Float64Array;
}

function getStarterWeight({ starterTier }: CatalogueRow): number {
  return starterTier === null ? 0 : (STARTER_TIER_WEIGHTS[starterTier - 1] ?? 0);
}

function getImportedWeight({ rank, isCommonlyObserved, recordCount }: CatalogueRow): number {
  if (rank !== 'species') {
    return 0;
  }
  return (
    (isCommonlyObserved ? 1 : RARELY_OBSERVED_WEIGHT) +
    LOG_RECORD_COUNT_WEIGHT * Math.log10(1 + recordCount)
  );
}

/**
 * Imported taxa divide only the share that the starter catalogue leaves to unlisted members, so an
 * import never lowers the prior of a starter species.
 */
export function computeCommonness(taxonomy: Taxonomy): Commonness {
  const { nodes } = taxonomy;
  const sumWeights = (getWeight: (row: CatalogueRow) => number) =>
    sumSubtrees(
      taxonomy,
      Float64Array.from(nodes, ({ row }) => getWeight(row)),
    );
  const starterWeights = sumWeights(getStarterWeight);
  const importedWeights = sumWeights(getImportedWeight).map((weight, index) =>
    starterWeights[index] === 0 ? weight : 0,
  );

  const parentShares = new Float64Array(nodes.length);
  const ownShares = new Float64Array(nodes.length);
  for (const { index, row, children } of nodes) {
    const sumChildren = (weights: Float64Array) =>
      children.reduce((sum, child) => sum + (weights[child.index] ?? 0), 0);
    const starterScale = 1 / (sumChildren(starterWeights) + NON_STARTER_WEIGHTS[row.rank]);
    const importedScale =
      (starterScale * NON_STARTER_WEIGHTS[row.rank]) /
      (sumChildren(importedWeights) + UNLISTED_MEMBERS_WEIGHT);
    ownShares[index] = importedScale * UNLISTED_MEMBERS_WEIGHT;
    for (const child of children) {
      parentShares[child.index] =
        starterScale * (starterWeights[child.index] ?? 0) +
        importedScale * (importedWeights[child.index] ?? 0);
    }
  }
  return { parentShares, ownShares };
}

/**
 * Divides each taxon's value in `shares` among its descendants by commonness. In the result, a
 * higher taxon keeps only the part of its unlisted members. The total is unchanged.
 */
export function distributeShares(
  { parentIndexes }: Taxonomy,
  { parentShares, ownShares }: Commonness,
  shares: Float64Array,
): Float64Array {
  const totals = shares.slice();
  for (let index = 0; index < totals.length; index++) {
    const parentIndex = parentIndexes[index] ?? -1;
    if (parentIndex >= 0) {
      totals[index] =
        (totals[index] ?? 0) + (totals[parentIndex] ?? 0) * (parentShares[index] ?? 0);
    }
  }
  for (let index = 0; index < totals.length; index++) {
    totals[index] = (totals[index] ?? 0) * (ownShares[index] ?? 0);
  }
  return totals;
}
