import { z } from 'zod';

import {
  classifierCalibrationSchema,
  computeClassifierDistribution,
} from './classifierDistribution';
import { type ClassRow, readClassTable, resolveClasses } from './classTable';
import type { Queryable } from '../../../db/pool';
import { computeCommonness } from '../commonness';
import { imageInputSchema } from '../inference/imageInput';
import type { Model, Scorer } from '../model';
import { commonProfileFields, modelFileSchema, verifyModelFile } from '../modelFile';
import { computeLogSumExp } from '../softmax';
import type { Taxonomy } from '../taxonomy';

/** Keeps the logarithm of a zero probability finite. */
const MIN_PROBABILITY = 1e-12;

export const classifierProfileSchema = z.strictObject({
  kind: z.literal('classifier'),
  ...commonProfileFields,
  graph: modelFileSchema,
  classes: modelFileSchema,
  input: imageInputSchema,
  output: z.enum(['logits', 'probabilities']),
  calibration: classifierCalibrationSchema.prefault({}),
});
type ClassifierProfile = z.infer<typeof classifierProfileSchema>;

/** Merges the logits of the classes of each row, such as all dog breeds, into one. */
function mergeLogits(rows: readonly ClassRow[], logits: Float32Array): Float32Array {
  return Float32Array.from(rows, (row) =>
    computeLogSumExp(logits.subarray(row.firstIndex, row.lastIndex + 1)),
  );
}

export async function loadClassifierModel(
  modelDirectory: string,
  profile: ClassifierProfile,
  db: Queryable,
): Promise<Model> {
  const imageGraphPath = await verifyModelFile(modelDirectory, profile.graph);
  const rows = await readClassTable(await verifyModelFile(modelDirectory, profile.classes));
  const toLogits = (output: Float32Array) =>
    profile.output === 'logits' ? output : output.map((value) => Math.log(value + MIN_PROBABILITY));

  async function createScorer(taxonomy: Taxonomy): Promise<Scorer> {
    const classes = await resolveClasses(db, taxonomy, rows);
    const labels = { taxonomy, commonness: computeCommonness(taxonomy), classes };
    return {
      taxonomy,
      getLabelProgress: () => ({ ready: rows.length, total: rows.length }),
      requiredLabelCount: rows.length,
      loadMoreLabels: () => Promise.resolve(),
      getLabelScores: (graphOutput) => Promise.resolve(mergeLogits(rows, toLogits(graphOutput))),
      applyCalibration: (values) => {
        const calibration = classifierCalibrationSchema.parse(values);
        return (logits) => computeClassifierDistribution(labels, calibration, logits);
      },
    };
  }

  return {
    name: profile.name,
    calibration: profile.calibration,
    imageGraphPath,
    imageInput: profile.input,
    imageOutputLength: (rows.at(-1)?.lastIndex ?? -1) + 1,
    createScorer,
  };
}
