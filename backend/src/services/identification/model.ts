import type { HealthResponse } from '@spoorbook/contract';

import type { ImageInput } from './inference/imageInput';
import type { Taxonomy } from './taxonomy';

/** The probabilities of one photo. `shares` and `notAnimal` sum to 1. */
export interface Distribution {
  /** By taxon index. A higher taxon's share is that of its unlisted members only. */
  shares: Float64Array;
  notAnimal: number;
}

/** The fitted numbers of a profile, by name. */
export type Calibration = Record<string, number>;

/** A model bound to one revision of the catalogue. */
export interface Scorer {
  taxonomy: Taxonomy;
  /** The number of labels that must be ready before the scorer answers requests. */
  requiredLabelCount: number;
  getLabelProgress(): HealthResponse['labels'];
  /** Makes the next labels ready. Call only while `hasPendingLabels` is true. */
  loadMoreLabels(signal?: AbortSignal): Promise<void>;
  /** Converts the image graph's output to a score for each label. Calibration does not affect it. */
  getLabelScores(graphOutput: Float32Array): Promise<Float32Array>;
  applyCalibration(calibration: Calibration): (labelScores: Float32Array) => Distribution;
}

export interface Model {
  name: string;
  calibration: Calibration;
  /** The values of a profile that has not been calibrated. */
  defaultCalibration: Calibration;
  imageGraphPath: string;
  imageInput: ImageInput;
  /** The number of values that the image graph must output. */
  imageOutputLength: number;
  createScorer(taxonomy: Taxonomy): Promise<Scorer>;
}

export function hasPendingLabels(scorer: Scorer): boolean {
  const { ready, total } = scorer.getLabelProgress();
  return ready < total;
}
