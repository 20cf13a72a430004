import type { IdentifyResponse, PhotoScores } from '@spoorbook/contract';

import type { Distribution } from './model';
import { getLineage, sumSubtrees, type TaxonNode, type Taxonomy, toTaxon } from './taxonomy';

/** The answer and five alternatives. */
const LISTED_SPECIES_COUNT = 6;

/** A score is a probability summed over the photos. This is below every threshold of the app. */
const MIN_LISTED_SCORE = 0.1;

function sumPhotos(taxonCount: number, photoTotals: Float64Array[]): Float64Array {
  const sums = new Float64Array(taxonCount);
  for (const totals of photoTotals) {
    for (let index = 0; index < taxonCount; index++) {
      sums[index] = (sums[index] ?? 0) + (totals[index] ?? 0);
    }
  }
  return sums;
}

/** Returns the likeliest species, and every taxon whose score is MIN_LISTED_SCORE or more. */
function findLikelyTaxa({ nodes }: Taxonomy, scores: Float64Array): TaxonNode[] {
  const getScore = ({ index }: TaxonNode) => scores[index] ?? 0;
  const likelyTaxa: TaxonNode[] = [];
  const species: TaxonNode[] = [];
  let minSpeciesScore = -1;
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index] ?? 0;
    const node = nodes[index];
    if (score >= MIN_LISTED_SCORE && node !== undefined) {
      likelyTaxa.push(node);
    }
    if (score > minSpeciesScore && node?.row.rank === 'species') {
      species.push(node);
      species.sort((left, right) => getScore(right) - getScore(left)).splice(LISTED_SPECIES_COUNT);
      minSpeciesScore = species.map(getScore)[LISTED_SPECIES_COUNT - 1] ?? -1;
    }
  }
  return [...species, ...likelyTaxa];
}

/** Removes rounding error, which can put a sum or a difference just outside [0, 1]. */
function clampProbability(probability: number): number {
  return Math.min(1, Math.max(0, probability));
}

function getCandidates(listedNodes: TaxonNode[], totals: Float64Array): PhotoScores['candidates'] {
  const getTotal = (node: TaxonNode) => totals[node.index] ?? 0;
  return listedNodes
    .map((node) => {
      const listedChildren = listedNodes.filter(({ parent }) => parent === node);
      const remainder = listedChildren.reduce(
        (rest, child) => rest - getTotal(child),
        getTotal(node),
      );
      return { taxonId: node.row.id, rank: node.row.rank, confidence: clampProbability(remainder) };
    })
    .sort((left, right) => right.confidence - left.confidence);
}

/**
 * Reduces the photos' distributions to one short list of disjoint candidates. Every ancestor of a
 * candidate is a candidate too, so a sum over any listed taxon equals its full probability.
 */
export function selectCandidates(
  taxonomy: Taxonomy,
  distributions: readonly Distribution[],
): Omit<IdentifyResponse, 'model'> {
  const photos = distributions.map(({ shares, notAnimal }) => ({
    totals: sumSubtrees(taxonomy, shares),
    notAnimal,
  }));
  const scores = sumPhotos(
    taxonomy.nodes.length,
    photos.map(({ totals }) => totals),
  );
  const listedNodes = [...new Set(findLikelyTaxa(taxonomy, scores).flatMap(getLineage))];
  return {
    photos: photos.map(({ totals, notAnimal }) => ({
      candidates: getCandidates(listedNodes, totals),
      notAnimal: clampProbability(notAnimal),
    })),
    taxa: Object.fromEntries(listedNodes.map((node) => [node.row.id, toTaxon(node)])),
  };
}
