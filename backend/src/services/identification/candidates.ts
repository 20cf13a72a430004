import type { IdentifyResponse, PhotoScores } from '@spoorbook/contract';

import type { Distribution } from './model';
import { getLineage, sumSubtrees, type TaxonNode, type Taxonomy, toTaxon } from './taxonomy';

/** The answer and five alternatives. */
const LISTED_SPECIES_COUNT = 6;

/** A taxon with this probability in any photo is listed. It is below every threshold of the app. */
const MIN_LISTED_PROBABILITY = 0.1;

function findLikeliestSpecies({ nodes }: Taxonomy, photoTotals: Float64Array[]): TaxonNode[] {
  const ranking: { node: TaxonNode; score: number }[] = [];
  let minScore = -1;
  for (let index = 0; index < nodes.length; index++) {
    let score = 0;
    for (const totals of photoTotals) {
      score += totals[index] ?? 0;
    }
    const node = nodes[index];
    if (score > minScore && node?.row.rank === 'species') {
      ranking.push({ node, score });
      ranking.sort((left, right) => right.score - left.score).splice(LISTED_SPECIES_COUNT);
      minScore = ranking[LISTED_SPECIES_COUNT - 1]?.score ?? -1;
    }
  }
  return ranking.map(({ node }) => node);
}

function findLikelyTaxa({ nodes }: Taxonomy, totals: Float64Array): TaxonNode[] {
  return nodes.filter((_node, index) => (totals[index] ?? 0) >= MIN_LISTED_PROBABILITY);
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
  const photoTotals = photos.map(({ totals }) => totals);
  const selectedNodes = [
    ...findLikeliestSpecies(taxonomy, photoTotals),
    ...photoTotals.flatMap((totals) => findLikelyTaxa(taxonomy, totals)),
  ];
  const listedNodes = [...new Set(selectedNodes.flatMap(getLineage))];
  return {
    photos: photos.map(({ totals, notAnimal }) => ({
      candidates: getCandidates(listedNodes, totals),
      notAnimal: clampProbability(notAnimal),
    })),
    taxa: Object.fromEntries(listedNodes.map((node) => [node.row.id, toTaxon(node)])),
  };
}
