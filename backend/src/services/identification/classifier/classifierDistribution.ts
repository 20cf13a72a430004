import { z } from 'zod';

import type { ResolvedClass } from './classTable';
import { type Commonness, distributeShares } from '../commonness';
import type { Distribution } from '../model';
import { computeSoftmax } from '../softmax';
import type { TaxonNode, Taxonomy } from '../taxonomy';

/** The standard score at which an escape bias is the log-odds of escaping. */
const REFERENCE_STANDARD_SCORE = 12;
/** Keeps a standard score finite when all other logits are equal. */
const MIN_LOGIT_VARIANCE = 1e-6;

export const classifierCalibrationSchema = z.strictObject({
  /** The inverse of the softmax temperature. */
  logitScale: z.number().default(1),
  notAnimalOffset: z.number().default(0),
  /** The log-odds that the animal is outside a class's species, genus and so on. */
  speciesEscapeBias: z.number().default(0),
  genusEscapeBias: z.number().default(0),
  familyEscapeBias: z.number().default(-1),
  orderEscapeBias: z.number().default(-1),
  classEscapeBias: z.number().default(-3),
  /** Lowers all those log-odds, per unit of the class's standard score. */
  standardScoreWeight: z.number().default(0),
  /** Added to speciesEscapeBias for a species of starter tier 1. */
  commonSpeciesOffset: z.number().default(0),
  /** The log-odds that a class of a higher rank shows one of its typical members. */
  typicalMemberBias: z.number().default(0),
});
type ClassifierCalibration = z.infer<typeof classifierCalibrationSchema>;

const ESCAPE_BIAS_NAMES = {
  species: 'speciesEscapeBias',
  genus: 'genusEscapeBias',
  family: 'familyEscapeBias',
  order: 'orderEscapeBias',
  class: 'classEscapeBias',
  phylum: 'classEscapeBias',
} as const;

interface ClassifierLabels {
  taxonomy: Taxonomy;
  commonness: Commonness;
  classes: ResolvedClass[];
}

function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

function summarizeRange(values: ArrayLike<number>, firstIndex: number, lastIndex: number) {
  const summary = { count: lastIndex - firstIndex + 1, sum: 0, squareSum: 0, max: -Infinity };
  for (let index = firstIndex; index <= lastIndex; index++) {
    const value = values[index] ?? 0;
    summary.sum += value;
    summary.squareSum += value * value;
    summary.max = Math.max(summary.max, value);
  }
  return summary;
}
type RangeSummary = ReturnType<typeof summarizeRange>;

/** Returns how many standard deviations the best logit of `own` lies above the other logits. */
function getStandardScore(own: RangeSummary, all: RangeSummary): number {
  const otherCount = Math.max(1, all.count - own.count);
  const mean = (all.sum - own.sum) / otherCount;
  const variance = (all.squareSum - own.squareSum) / otherCount - mean * mean;
  return (own.max - mean) / Math.sqrt(Math.max(variance, MIN_LOGIT_VARIANCE));
}

function getEscapeProbability(
  calibration: ClassifierCalibration,
  { row, parent }: TaxonNode,
  standardScore: number,
): number {
  if (parent === undefined || row.rank === 'kingdom') {
    return 0;
  }
  return computeSigmoid(
    calibration[ESCAPE_BIAS_NAMES[row.rank]] -
      calibration.standardScoreWeight * (standardScore - REFERENCE_STANDARD_SCORE) +
      (row.starterTier === 1 ? calibration.commonSpeciesOffset : 0),
  );
}

function addShare(shares: Float64Array, { index }: TaxonNode, share: number): void {
  shares[index] = (shares[index] ?? 0) + share;
}

function computeClassProbabilities(
  classes: readonly ResolvedClass[],
  calibration: ClassifierCalibration,
  logits: Float32Array,
): Float64Array {
  const scaledLogits = new Float64Array(logits.length);
  for (const { firstIndex, lastIndex, lineage } of classes) {
    const offset = lineage.length === 0 ? calibration.notAnimalOffset : 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      scaledLogits[index] = calibration.logitScale * (logits[index] ?? 0) + offset;
    }
  }
  return computeSoftmax(scaledLogits);
}

/**
 * A classifier gives an animal that it does not know to the most similar class, whose logit then
 * stands out less than usual. So part of each class's probability escapes to its parent taxon,
 * part of that to the grandparent, and so on. The lower the standard score, the more escapes.
 */
export function computeClassifierDistribution(
  { taxonomy, commonness, classes }: ClassifierLabels,
  calibration: ClassifierCalibration,
  logits: Float32Array,
): Distribution {
  const probabilities = computeClassProbabilities(classes, calibration, logits);
  const logitSummary = summarizeRange(logits, 0, logits.length - 1);
  const typicalProbability = computeSigmoid(calibration.typicalMemberBias);
  const anyMemberShares = new Float64Array(taxonomy.nodes.length);
  const unlistedMemberShares: [TaxonNode, number][] = [];
  let notAnimal = 0;

  function addOwnTaxonShare(
    { isListed, typicalMembers }: ResolvedClass,
    node: TaxonNode,
    share: number,
  ): void {
    if (!isListed) {
      unlistedMemberShares.push([node, share]);
      return;
    }
    let remainder = share;
    for (const member of typicalMembers) {
      const memberShare = share * typicalProbability * member.share;
      addShare(anyMemberShares, member.node, memberShare);
      remainder -= memberShare;
    }
    addShare(anyMemberShares, node, remainder);
  }

  for (const resolvedClass of classes) {
    const { firstIndex, lastIndex, lineage } = resolvedClass;
    const standardScore = getStandardScore(
      summarizeRange(logits, firstIndex, lastIndex),
      logitSummary,
    );
    let remainder = summarizeRange(probabilities, firstIndex, lastIndex).sum;
    if (lineage.length === 0) {
      notAnimal += remainder;
    }
    for (const node of lineage) {
      const share = remainder * (1 - getEscapeProbability(calibration, node, standardScore));
      remainder -= share;
      if (node === lineage[0]) {
        addOwnTaxonShare(resolvedClass, node, share);
      } else {
        addShare(anyMemberShares, node, share);
      }
    }
  }

  const shares = distributeShares(taxonomy, commonness, anyMemberShares);
  for (const [node, share] of unlistedMemberShares) {
    addShare(shares, node, share);
  }
  return { shares, notAnimal };
}
