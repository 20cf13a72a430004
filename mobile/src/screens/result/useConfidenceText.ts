import { useTranslation } from 'react-i18next';

import { getConfidenceLevel, toPercent } from '~/lib/verdict';
import { usePreferenceStore } from '~/stores/preferences';

/** `words` is set only if the user prefers it. The preference never changes `percent`. */
export function useConfidenceText(confidence: number): { percent: string; words?: string } {
  const { t } = useTranslation();
  const display = usePreferenceStore((preferences) => preferences.confidenceDisplay);
  const percent = toPercent(confidence);
  return {
    percent: t(
      percent === 0 ? 'identify.confidence.underOnePercent' : 'identify.confidence.percent',
      { percent },
    ),
    words:
      display === 'percentageWithWords'
        ? t(`identify.confidence.${getConfidenceLevel(confidence)}`)
        : undefined,
  };
}
