import { normalizeSearchText } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '~/components/ui/Pill';
import { SearchField } from '~/components/ui/SearchField';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { Place } from '~/lib/dexSearch/filters';
import { formatPlace } from '~/lib/entry';
import { loadPlaces } from '~/stores/dex';

const MAX_VISIBLE_PLACE_COUNT = 12;

interface PlaceFilterProps {
  selectedPlace: Place | null;
  onChange: (place: Place | null) => void;
}

function getLabel(place: Place): string {
  return formatPlace(place) ?? '';
}

export function PlaceFilter({ selectedPlace, onChange }: PlaceFilterProps) {
  const { t } = useTranslation();
  const { data: places = [] } = useAsyncData(loadPlaces, ['entries']);
  const [text, setText] = useState('');
  if (places.length === 0) {
    return null;
  }
  const query = normalizeSearchText(text);
  const isSelected = (place: Place) =>
    selectedPlace !== null && getLabel(place) === getLabel(selectedPlace);
  const visiblePlaces = places
    .filter((place) => normalizeSearchText(getLabel(place)).includes(query))
    .slice(0, MAX_VISIBLE_PLACE_COUNT);
  if (selectedPlace !== null && !visiblePlaces.some(isSelected)) {
    visiblePlaces.unshift(selectedPlace);
  }

  return (
    <>
      <SectionHeader title={t('dex.filters.place')} />
      {places.length > MAX_VISIBLE_PLACE_COUNT && (
        <View className="px-4 pb-1">
          <SearchField
            label={t('dex.filters.searchPlaces')}
            placeholder={t('dex.filters.searchPlaces')}
            value={text}
            onChangeText={setText}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {visiblePlaces.map((place) => (
          <Pill
            key={getLabel(place)}
            role="checkbox"
            label={getLabel(place)}
            isSelected={isSelected(place)}
            onPress={() => onChange(isSelected(place) ? null : place)}
          />
        ))}
      </View>
    </>
  );
}
