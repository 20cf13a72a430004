import { TAXON_GROUPS } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DateField } from '~/components/DateField';
import { Button } from '~/components/ui/Button';
import { Pill } from '~/components/ui/Pill';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Sheet } from '~/components/ui/Sheet';
import { type DexFilters, EMPTY_FILTERS } from '~/lib/dexSearch/filters';
import { toggleItem } from '~/lib/toggleItem';

import { PlaceFilter } from './PlaceFilter';

interface FilterFieldsProps {
  filters: DexFilters;
  onChange: (filters: DexFilters) => void;
}

interface FilterSheetProps extends FilterFieldsProps {
  matchCount: number;
  onClose: () => void;
}

function FilterFields({ filters, onChange }: FilterFieldsProps) {
  const { t } = useTranslation();
  const { groups, isFavourite, hasNote, fromDate, toDate } = filters;
  const updateFilters = (changes: Partial<DexFilters>) => onChange({ ...filters, ...changes });
  const isRangeReversed = toDate !== '' && toDate < fromDate;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-4">
      <SectionHeader title={t('dex.filters.only')} />
      <View className="flex-row flex-wrap gap-x-2 px-4">
        <Pill
          role="checkbox"
          icon="star-outline"
          label={t('dex.filters.favourites')}
          isSelected={isFavourite}
          onPress={() => updateFilters({ isFavourite: !isFavourite })}
        />
        <Pill
          role="checkbox"
          icon="document-text-outline"
          label={t('dex.filters.hasNotes')}
          isSelected={hasNote}
          onPress={() => updateFilters({ hasNote: !hasNote })}
        />
      </View>
      <SectionHeader title={t('dex.filters.group')} />
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {TAXON_GROUPS.map((group) => (
          <Pill
            key={group}
            role="checkbox"
            label={t(`common.taxonGroups.${group}`)}
            isSelected={groups.includes(group)}
            onPress={() => updateFilters({ groups: toggleItem(groups, group) })}
          />
        ))}
      </View>
      <SectionHeader title={t('dex.filters.dates')} />
      <View className="flex-row flex-wrap gap-2 px-4">
        <DateField
          className="grow basis-[9rem]"
          mode="date"
          label={t('dex.filters.from')}
          value={fromDate}
          onChange={(date) => updateFilters({ fromDate: date })}
        />
        <DateField
          className="grow basis-[9rem]"
          mode="date"
          label={t('dex.filters.to')}
          value={toDate}
          errorMessage={isRangeReversed ? t('dex.filters.datesReversed') : undefined}
          onChange={(date) => updateFilters({ toDate: date })}
        />
      </View>
      {(fromDate !== '' || toDate !== '') && (
        <Button
          variant="plain"
          className="self-start"
          label={t('dex.filters.clearDates')}
          onPress={() => updateFilters({ fromDate: '', toDate: '' })}
        />
      )}
      <PlaceFilter selectedPlace={filters.place} onChange={(place) => updateFilters({ place })} />
    </ScrollView>
  );
}

/** Each change applies at once, so that the button can show the number of matches. */
export function FilterSheet({ matchCount, onClose, filters, onChange }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight title={t('dex.filters.title')} isVisible onClose={onClose}>
      <FilterFields filters={filters} onChange={onChange} />
      <View className="flex-row gap-2 border-t border-outline px-4 py-3">
        <Button
          variant="secondary"
          label={t('dex.filters.reset')}
          onPress={() => onChange(EMPTY_FILTERS)}
        />
        <Button
          className="flex-1"
          label={t('dex.filters.show', { count: matchCount })}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
