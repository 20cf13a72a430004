import type { RecordsResponse } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { MonthChips } from '~/components/MonthChips';
import { SliderField } from '~/components/SliderField';
import { Text } from '~/components/ui/Text';
import type { NumberRange } from '~/lib/numberInput';
import { type RecordFilter, setFilterYear, toYearLimits } from '~/lib/recordFilter';
import { toggleItem } from '~/lib/toggleItem';

interface FilterProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

function YearSliders({ filter, onChange, limits }: FilterProps & { limits: NumberRange }) {
  const { t } = useTranslation();
  if (limits.min === limits.max) {
    return <Text>{t('species.records.singleYear', { year: limits.min })}</Text>;
  }
  return (
    <>
      <SliderField
        label={t('species.records.fromYear')}
        range={limits}
        step={1}
        text={filter.fromYearText ?? String(limits.min)}
        onChangeText={(text) => onChange(setFilterYear(filter, 'fromYearText', text, limits))}
      />
      <SliderField
        label={t('species.records.toYear')}
        range={limits}
        step={1}
        text={filter.toYearText ?? String(limits.max)}
        onChangeText={(text) => onChange(setFilterYear(filter, 'toYearText', text, limits))}
      />
    </>
  );
}

export function RecordFilterControls({
  filter,
  onChange,
  yearRange,
}: FilterProps & Pick<RecordsResponse, 'yearRange'>) {
  const toggleMonth = (month: number) =>
    onChange({ ...filter, months: toggleItem(filter.months, month) });
  return (
    <>
      <MonthChips role="checkbox" selectedMonths={filter.months} onPress={toggleMonth} />
      {yearRange && (
        <YearSliders filter={filter} onChange={onChange} limits={toYearLimits(yearRange)} />
      )}
    </>
  );
}
