import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMonth, MONTHS } from '~/lib/months';

import { Pill } from './ui/Pill';

interface MonthChipsProps {
  role: 'checkbox' | 'radio';
  selectedMonths: number[];
  onPress: (month: number) => void;
}

export function MonthChips({ role, selectedMonths, onPress }: MonthChipsProps) {
  const { t } = useTranslation();
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('map.months')}
      className="-mx-0.5 flex-row flex-wrap"
    >
      {MONTHS.map((month) => (
        <View key={month} className="min-w-[16.6%] grow px-px">
          <Pill
            role={role}
            label={formatMonth(month, 'short')}
            accessibilityLabel={formatMonth(month)}
            isSelected={selectedMonths.includes(month)}
            onPress={() => onPress(month)}
          />
        </View>
      ))}
    </View>
  );
}
