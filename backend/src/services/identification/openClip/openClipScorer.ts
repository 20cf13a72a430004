import { type LabelBlock, loadLabelBlock, type TextEncoder } from './labelBlock';
import type { LabelSet } from './labels';
import {
  computeOpenClipDistribution,
  createOutcomeTable,
  openClipCalibrationSchema,
  type OutcomeTable,
} from './openClipDistribution';
import type { Queryable } from '../../../db/pool';
import type { Scorer } from '../model';

const LABELS_PER_BLOCK = 1024;

export function createOpenClipScorer(
  db: Queryable,
  encoder: TextEncoder,
  labelSet: LabelSet,
): Scorer {
  const { taxonomy, labels, requiredCount } = labelSet;
  const blocks: LabelBlock[] = [];
  const getReadyCount = () => Math.min(labels.length, blocks.length * LABELS_PER_BLOCK);
  let cachedTable: { readyCount: number; table: OutcomeTable } | undefined;

  function getOutcomeTable(readyCount: number): OutcomeTable {
    if (cachedTable?.readyCount !== readyCount) {
      cachedTable = { readyCount, table: createOutcomeTable(labelSet, readyCount) };
    }
    return cachedTable.table;
  }

  return {
    taxonomy,
    requiredLabelCount: requiredCount,
    getLabelProgress: () => ({ ready: getReadyCount(), total: labels.length }),
    loadMoreLabels: async (signal) => {
      const start = getReadyCount();
      const prompts = labels.slice(start, start + LABELS_PER_BLOCK).map(({ prompt }) => prompt);
      blocks.push(await loadLabelBlock(db, encoder, prompts, signal));
    },
    getLabelScores: async (embedding) => {
      const similarities = new Float32Array(getReadyCount());
      await Promise.all(
        blocks.map(async (getSimilarities, blockIndex) => {
          similarities.set(await getSimilarities(embedding), blockIndex * LABELS_PER_BLOCK);
        }),
      );
      return similarities;
    },
    applyCalibration: (values) => {
      const calibration = openClipCalibrationSchema.parse(values);
      return (similarities) =>
        computeOpenClipDistribution(
          getOutcomeTable(similarities.length),
          calibration,
          similarities,
        );
    },
  };
}
