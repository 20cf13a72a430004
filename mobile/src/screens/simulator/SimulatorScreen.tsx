import type { Position } from '@spoorbook/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { SliderField } from '~/components/SliderField';
import { Banner } from '~/components/ui/Banner';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { Text } from '~/components/ui/Text';
import { useStartingArea } from '~/hooks/useStartingArea';
import { parseNumberInRange } from '~/lib/numberInput';
import { MAX_EXTENT_KM, measureSurveyArea } from '~/lib/survey/surveyArea';
import {
  estimateEffort,
  planRoute,
  SURVEY_SETTING_RANGES,
  type SurveySettings,
} from '~/lib/survey/surveyPlan';

import { PolygonEditor } from './PolygonEditor';
import { SurveyResult } from './SurveyResult';

type SettingName = keyof SurveySettings;

const SLIDERS: { name: SettingName; step: number }[] = [
  { name: 'spacingMetres', step: 10 },
  { name: 'speedKmPerHour', step: 0.1 },
  { name: 'stopMinutesPerKm', step: 1 },
];
const DEFAULT_INPUTS: Record<SettingName, string> = {
  spacingMetres: '100',
  speedKmPerHour: '4',
  stopMinutesPerKm: '0',
};

export function SimulatorScreen() {
  const { t } = useTranslation();
  const startingArea = useStartingArea();
  const [corners, setCorners] = useState<Position[]>([]);
  const [inputs, setInputs] = useState(DEFAULT_INPUTS);

  const parseSetting = (name: SettingName) =>
    parseNumberInRange(inputs[name], SURVEY_SETTING_RANGES[name]);
  const spacingMetres = parseSetting('spacingMetres');
  const speedKmPerHour = parseSetting('speedKmPerHour');
  const stopMinutesPerKm = parseSetting('stopMinutesPerKm');
  const area = useMemo(() => measureSurveyArea(corners), [corners]);
  const route = useMemo(
    () =>
      'refusal' in area || spacingMetres === undefined ? undefined : planRoute(area, spacingMetres),
    [area, spacingMetres],
  );

  const renderOutcome = () => {
    if ('refusal' in area) {
      return (
        <Text
          aria-live="polite"
          className={area.refusal === 'tooFewCorners' ? undefined : 'text-danger'}
        >
          {t(`simulator.refusals.${area.refusal}`, { maxExtentKm: MAX_EXTENT_KM })}
        </Text>
      );
    }
    if (
      route === undefined ||
      spacingMetres === undefined ||
      speedKmPerHour === undefined ||
      stopMinutesPerKm === undefined
    ) {
      return <Text>{t('simulator.invalidSettings')}</Text>;
    }
    const effort = estimateEffort(area, { spacingMetres, speedKmPerHour, stopMinutesPerKm });
    return <SurveyResult area={area} route={route} effort={effort} />;
  };

  return (
    <ScrollScreen footer={renderOutcome()}>
      <Banner tone="warning" icon="flask-outline" message={t('simulator.banner')} />
      <AsyncContent state={startingArea}>
        {(loadedArea) => (
          <PolygonEditor
            initialCentre={loadedArea?.centre}
            corners={corners}
            lines={route?.lines}
            onChange={setCorners}
          />
        )}
      </AsyncContent>
      <View className="gap-1 border-y border-inset bg-surface px-4 py-3">
        {SLIDERS.map(({ name, step }) => (
          <SliderField
            key={name}
            label={t(`simulator.settings.${name}`)}
            range={SURVEY_SETTING_RANGES[name]}
            step={step}
            text={inputs[name]}
            onChangeText={(text) => setInputs({ ...inputs, [name]: text })}
          />
        ))}
      </View>
      <Text variant="caption" className="px-4 pt-3">
        {t('simulator.method')}
      </Text>
    </ScrollScreen>
  );
}
