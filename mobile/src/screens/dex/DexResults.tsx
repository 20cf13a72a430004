import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { countActiveFilters, EMPTY_FILTERS } from '~/lib/dexSearch/filters';
import type { EntrySummary } from '~/lib/entry';
import type { LifeListItem } from '~/lib/lifeList';
import { useRootNavigation } from '~/navigation/routes';
import type { DexSearch, DexSearchResult } from '~/stores/dexSearch';
import { usePreferenceStore } from '~/stores/preferences';

import { SightingItem, SpeciesItem } from './DexItems';
import { NewBadgeCard } from './NewBadgeCard';
import { SearchSummary } from './SearchSummary';

/** Each mounted row renders again for each search result, so few are kept off screen. */
const DRAW_DISTANCE = 120;

type DexItem = EntrySummary | LifeListItem;

interface DexResultsProps {
  result: DexSearchResult;
  onSearchChange: (changes: Partial<DexSearch>) => void;
  onEndReached: (rowCount: number) => void;
}

export function isDexEmpty({ entryCount, search }: DexSearchResult): boolean {
  return entryCount === 0 && search.text === '' && countActiveFilters(search.filters) === 0;
}

function EmptyDex() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon="paw-outline"
        title={t('dex.emptyTitle')}
        hint={t('dex.emptyHint')}
        action={{
          label: t('dex.identify'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Identify' }),
        }}
      />
    </ScrollView>
  );
}

function NoMatches({ result, onSearchChange }: Omit<DexResultsProps, 'onEndReached'>) {
  const { t } = useTranslation();
  const reason = result.entryCount === 0 ? 'noMatch' : 'noSpecies';
  return (
    <EmptyState
      icon="search-outline"
      title={t(`dex.search.${reason}Title`)}
      hint={t(`dex.search.${reason}Hint`)}
      action={{
        label: t('dex.search.reset'),
        onPress: () => onSearchChange({ text: '', filters: EMPTY_FILTERS, view: 'sightings' }),
      }}
    />
  );
}

/** Memoized, so that a keystroke does not render the rows before its result has arrived. */
export const DexResults = memo(function DexResults({
  result,
  onSearchChange,
  onEndReached,
}: DexResultsProps) {
  const layout = usePreferenceStore((preferences) => preferences.dexLayout);
  const listRef = useRef<FlashListRef<DexItem>>(null);
  const { search } = result;
  const isGrid = layout === 'grid';
  const items: DexItem[] = search.view === 'sightings' ? result.entries : result.lifeList;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [search]);

  if (isDexEmpty(result)) {
    return <EmptyDex />;
  }
  return (
    <FlashList
      key={`${search.view}-${layout}`}
      ref={listRef}
      testID="dex-list"
      data={items}
      drawDistance={DRAW_DISTANCE}
      numColumns={isGrid ? 2 : 1}
      keyExtractor={(item) => ('id' in item ? item.id : item.taxon.id)}
      renderItem={({ item, index }) =>
        'id' in item ? (
          <SightingItem item={item} index={index} isGrid={isGrid} />
        ) : (
          <SpeciesItem item={item} index={index} isGrid={isGrid} />
        )
      }
      ListHeaderComponent={
        <>
          <NewBadgeCard />
          <SearchSummary result={result} />
        </>
      }
      ListEmptyComponent={<NoMatches result={result} onSearchChange={onSearchChange} />}
      // When enabled, a new first row is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1.5}
      onEndReached={() => onEndReached(items.length)}
    />
  );
});
