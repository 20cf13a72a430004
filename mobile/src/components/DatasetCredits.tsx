import type { DatasetCredit } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceCredit } from './SourceCredit';
import { Button } from './ui/Button';
import { Text } from './ui/Text';

const COLLAPSED_CREDIT_COUNT = 3;

/** Names the data sets that the records on screen come from. */
export function DatasetCredits({ credits }: { credits: DatasetCredit[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (credits.length === 0) {
    return null;
  }
  const visibleCredits = isExpanded ? credits : credits.slice(0, COLLAPSED_CREDIT_COUNT);
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="caption" className="font-semibold">
        {t('map.credits.title')}
      </Text>
      {visibleCredits.map((credit, index) => (
        <SourceCredit key={index} credit={credit} />
      ))}
      {visibleCredits.length < credits.length && (
        <Button
          variant="plain"
          label={t('map.credits.showAll', { count: credits.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
