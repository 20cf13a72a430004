import type { Rank } from '@spoorbook/contract';
import { z } from 'zod';

import type { ResolvedClass } from './classTable';
import { type Commonness, distributeShares } from '../commonness';
import type { Distribution } from '../model';
import { computeSoftmax } from '../softmax';
import type { TaxonNode, Taxonomy } from '../taxonomy';

export const classifierCalibrationSchema = z.strictObject({
  /** The inverse of the softmax temperature. */
  logitScale: z.number().default(1),
  notAnimalOffset: z.number().default(0),
  /** With the biases below: log-odds that the animal is outside a taxon = bias − slope × logit. */
  escapeSlope: z.number().default(0),
  speciesEscapeBias: z.number().default(-1),
  genusEscapeBias: z.number().default(-1),
  familyEscapeBias: z.number().default(-1),
  orderEscapeBias: z.number().default(-1),
  classEscapeBias: z.number().default(-1),
  /** Log-odds that a class of a higher rank shows one of its typical members. */
  typicalMemberBias: z.number().default(0),
});
type ClassifierCalibration = z.infer<typeof classifierCalibrationSchema>;

export interface ClassifierLabels {
  taxonomy: Taxonomy;
  commonness: Commonness;
  classes: ResolvedClass[];
}

function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

function getEscapeProbability(
  calibration: ClassifierCalibration,
  rank: Rank,
  logit: number,
): number {
  const bias =
    rank === 'phylum' || rank === 'kingdom'
      ? calibration.classEscapeBias
      : calibration[`${rank}EscapeBias`];
  return computeSigmoid(bias - calibration.escapeSlope * logit);
}

function addShare(shares: Float64Array, { index }: TaxonNode, share: number): void {
  shares[index] = (shares[index] ?? 0) + share;
}

/**
 * A classifier gives an animal that it does not know to the most similar class, usually with a low
 * logit. So part of each class's probability escapes to its parent taxon, part of that to the
 * grandparent, and so on. The lower the logit, the more escapes.
 */
export function computeClassifierDistribution(
  { taxonomy, commonness, classes }: ClassifierLabels,
  calibration: ClassifierCalibration,
  logits: Float32Array,
): Distribution {
  const probabilities = computeSoftmax(
    new Float64Array(logits).map(
      (logit, index) =>
        calibration.logitScale * logit +
        (classes[index]?.lineage.length === 0 ? calibration.notAnimalOffset : 0),
    ),
  );
  const typicalProbability = computeSigmoid(calibration.typicalMemberBias);
  const anyMemberShares = new Float64Array(taxonomy.nodes.length);
  const unlistedShares: [TaxonNode, number][] = [];
  let notAnimal = 0;

  for (const [classIndex, { lineage, isListed, typicalMembers }] of classes.entries()) {
    let remainder = probabilities[classIndex] ?? 0;
    for (const node of lineage) {
      const escaped =
        node.parent === undefined
          ? 0
          : remainder * getEscapeProbability(calibration, node.row.rank, logits[classIndex] ?? 0);
      const retained = remainder - escaped;
      remainder = escaped;
      if (node === lineage[0] && !isListed) {
        unlistedShares.push([node, retained]);
        continue;
      }
      addShare(anyMemberShares, node, retained);
      for (const member of node === lineage[0] ? typicalMembers : []) {
        addShare(anyMemberShares, member.node, retained * typicalProbability * member.share);
        addShare(anyMemberShares, node, -retained * typicalProbability * member.share);
      }
    }
    notAnimal += remainder;
  }

  const shares = distributeShares(taxonomy, commonness, anyMemberShares);
  for (const [node, share] of unlistedShares) {
    addShare(shares, node, share);
  }
  return { shares, notAnimal };
}
