import { z } from 'zod';

import {
  classifierCalibrationSchema,
  computeClassifierDistribution,
} from './classifierDistribution';
import { readClassTable, resolveClasses } from './classTable';
import type { Queryable } from '../../../db/pool';
import { computeCommonness } from '../commonness';
import { imageInputSchema } from '../inference/imageInput';
import type { Model, Scorer } from '../model';
import { commonProfileFields, modelFileSchema, verifyModelFile } from '../modelFile';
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
      getLabelScores: (graphOutput) => Promise.resolve(toLogits(graphOutput)),
      applyCalibration: (values) => {
        const calibration = classifierCalibrationSchema.parse(values);
        return (logits) => computeClassifierDistribution(labels, calibration, logits);
      },
    };
  }

  return {
    name: profile.name,
    calibration: profile.calibration,
    defaultCalibration: classifierCalibrationSchema.parse({}),
    imageGraphPath,
    imageInput: profile.input,
    imageOutputLength: (rows.at(-1)?.lastIndex ?? -1) + 1,
    createScorer,
  };
}
