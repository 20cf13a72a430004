import { t } from 'i18next';

import type { Preferences } from '~/lib/preferences';
import { getConfidenceLevel, toPercent } from '~/lib/verdict';

/** `display` decides whether `words` is set. It never changes `percent`. */
export function formatConfidence(
  confidence: number,
  display: Preferences['confidenceDisplay'],
): { percent: string; words?: string } {
  const percent = toPercent(confidence);
  const level = getConfidenceLevel(confidence);
  return {
    percent: t(`identify.confidence.${percent === 0 ? 'underOnePercent' : 'percent'}`, { percent }),
    words: display === 'percentageWithWords' ? t(`identify.confidence.${level}`) : undefined,
  };
}
