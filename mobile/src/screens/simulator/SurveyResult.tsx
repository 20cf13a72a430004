import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { formatArea, formatDistance, formatDuration } from '~/lib/quantities';
import type { SurveyArea } from '~/lib/survey/surveyArea';
import type { SurveyEffort, SurveyRoute } from '~/lib/survey/surveyPlan';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="grow">
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

interface SurveyResultProps {
  area: SurveyArea;
  route: SurveyRoute;
  effort: SurveyEffort;
}

export function SurveyResult({ area, route, effort }: SurveyResultProps) {
  const { t } = useTranslation();
  return (
    <View role="status" aria-live="polite" className="gap-1">
      <View className="flex-row flex-wrap gap-x-2">
        <Figure label={t('simulator.distance')} value={formatDistance(effort.lengthMetres)} />
        <Figure label={t('simulator.duration')} value={formatDuration(effort.durationMinutes)} />
      </View>
      <Text variant="caption">
        {t('simulator.coverage', {
          count: route.transectCount,
          area: formatArea(area.areaSquareMetres),
        })}
        {route.drawingInterval > 1 &&
          t('simulator.partialDrawing', { interval: route.drawingInterval })}
      </Text>
    </View>
  );
}
