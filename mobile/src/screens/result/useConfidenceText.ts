import { formatConfidence } from '~/i18n/formatConfidence';
import { usePreferenceStore } from '~/stores/preferences';

export function useConfidenceText(confidence: number) {
  const display = usePreferenceStore((preferences) => preferences.confidenceDisplay);
  return formatConfidence(confidence, display);
}
