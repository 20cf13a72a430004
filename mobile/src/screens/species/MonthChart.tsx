import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from '~/components/ui/Text';
import { formatMonth } from '~/lib/months';

const CHART_HEIGHT_PIXELS = 56;
/** Keeps a month with a few records distinct from one with none. */
const MIN_BAR_HEIGHT_PIXELS = 2;

interface MonthChartProps {
  /** January first. */
  monthCounts: number[];
  /** Empty when no month filter is set. */
  selectedMonths: number[];
}

export function MonthChart({ monthCounts, selectedMonths }: MonthChartProps) {
  const { t } = useTranslation();
  const maxCount = Math.max(...monthCounts);
  return (
    <View className="flex-row">
      {monthCounts.map((count, index) => {
        const month = index + 1;
        const isIncluded = selectedMonths.length === 0 || selectedMonths.includes(month);
        const height =
          count === 0
            ? 0
            : Math.max((CHART_HEIGHT_PIXELS * count) / maxCount, MIN_BAR_HEIGHT_PIXELS);
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('species.records.monthCount', { month: formatMonth(month), count })}
            className="flex-1"
          >
            <View
              className="justify-end border-b border-outline px-0.5"
              style={{ height: CHART_HEIGHT_PIXELS }}
            >
              <View
                className={twJoin('rounded-t-sm', isIncluded ? 'bg-accent' : 'bg-outline')}
                style={{ height }}
              />
            </View>
            <Text variant="caption" className="text-center">
              {formatMonth(month).charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
