import { z } from 'zod';

import type { LabelSet } from './labels';
import { NOT_ANIMAL_PROMPTS } from './notAnimalPrompts';
import type { Distribution } from '../model';
import { computeSoftmax } from '../softmax';

const NOT_ANIMAL_PRIOR = 0.1;
const NOT_ANIMAL_INDEX = -1;

export const openClipCalibrationSchema = z.strictObject({
  /** Multiplies 100 × the cosine similarity, which is the logit that CLIP models are trained to. */
  logitScale: z.number().default(1),
  /** The exponent of the commonness prior. */
  priorWeight: z.number().default(1),
  otherMemberOffset: z.number().default(0),
  notAnimalOffset: z.number().default(0),
});

/** One term of the softmax: a label, or the "some other member" of a higher taxon. */
interface Outcome {
  taxonIndex: number;
  logPrior: number;
  /** Index in the labels' similarities, which the groups' similarities follow. */
  similarityIndex: number;
}

export interface OutcomeTable {
  taxonCount: number;
  outcomes: Outcome[];
  /** For each group, children first, the similarities that it is the mean of. */
  groupSources: number[][];
}

/**
 * Lists the outcomes when the first `readyCount` labels have vectors. A species without a vector
 * adds its prior to the "some other member" of its nearest ancestor that can be scored.
 */
export function createOutcomeTable(
  { taxonomy, priors, labels }: LabelSet,
  readyCount: number,
): OutcomeTable {
  const outcomes: Outcome[] = [];
  const unassignedPriors = priors.slice();
  const sourcesByTaxon = taxonomy.nodes.map((): number[] => []);

  for (const [similarityIndex, { node, species, prior }] of labels.slice(0, readyCount).entries()) {
    if (node === undefined) {
      const logPrior = Math.log(NOT_ANIMAL_PRIOR / NOT_ANIMAL_PROMPTS.length);
      outcomes.push({ taxonIndex: NOT_ANIMAL_INDEX, logPrior, similarityIndex });
      continue;
    }
    const group = node.row.rank === 'species' ? node.parent : node;
    sourcesByTaxon[group?.index ?? -1]?.push(similarityIndex);
    for (const { index } of species) {
      unassignedPriors[index] = 0;
    }
    if (prior > 0) {
      outcomes.push({ taxonIndex: node.index, logPrior: Math.log(prior), similarityIndex });
    }
  }

  const groupSources: number[][] = [];
  for (const { index, parent } of taxonomy.nodes.toReversed()) {
    const sources = sourcesByTaxon[index] ?? [];
    const prior = unassignedPriors[index] ?? 0;
    if (sources.length > 0 && prior > 0) {
      const similarityIndex = readyCount + groupSources.length;
      groupSources.push(sources);
      outcomes.push({ taxonIndex: index, logPrior: Math.log(prior), similarityIndex });
      sourcesByTaxon[parent?.index ?? -1]?.push(similarityIndex);
    } else if (parent !== undefined) {
      unassignedPriors[parent.index] = (unassignedPriors[parent.index] ?? 0) + prior;
    }
  }
  return { taxonCount: taxonomy.nodes.length, outcomes, groupSources };
}

export function computeOpenClipDistribution(
  { taxonCount, outcomes, groupSources }: OutcomeTable,
  calibration: z.infer<typeof openClipCalibrationSchema>,
  labelSimilarities: Float32Array,
): Distribution {
  const labelCount = labelSimilarities.length;
  const similarities = new Float32Array(labelCount + groupSources.length);
  similarities.set(labelSimilarities);
  groupSources.forEach((sources, groupIndex) => {
    const sum = sources.reduce((total, source) => total + (similarities[source] ?? 0), 0);
    similarities[labelCount + groupIndex] = sum / sources.length;
  });

  const { logitScale, priorWeight, otherMemberOffset, notAnimalOffset } = calibration;
  const logits = new Float64Array(outcomes.length);
  outcomes.forEach(({ taxonIndex, logPrior, similarityIndex }, index) => {
    logits[index] =
      100 * logitScale * (similarities[similarityIndex] ?? 0) +
      priorWeight * logPrior +
      (similarityIndex >= labelCount ? otherMemberOffset : 0) +
      (taxonIndex === NOT_ANIMAL_INDEX ? notAnimalOffset : 0);
  });

  const probabilities = computeSoftmax(logits);
  const distribution = { shares: new Float64Array(taxonCount), notAnimal: 0 };
  outcomes.forEach(({ taxonIndex }, index) => {
    const probability = probabilities[index] ?? 0;
    if (taxonIndex === NOT_ANIMAL_INDEX) {
      distribution.notAnimal += probability;
    } else {
      distribution.shares[taxonIndex] = (distribution.shares[taxonIndex] ?? 0) + probability;
    }
  });
  return distribution;
}
