import { MAX_TAXON_QUERY_LENGTH, type Taxon } from '@spoorbook/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useNetworkStore } from '~/stores/network';
import { cacheTaxon, searchTaxa, type TaxonSearchResult } from '~/stores/taxonSearch';

import { AsyncContent } from './AsyncContent';
import { TaxonRow } from './TaxonRow';
import { Banner } from './ui/Banner';
import { EmptyState } from './ui/EmptyState';
import { LoadingState } from './ui/LoadingState';
import { PressableRow } from './ui/PressableRow';
import { RankChip } from './ui/RankChip';
import { SearchField } from './ui/SearchField';

const DEBOUNCE_DELAY_MS = 250;

interface TaxonSearchListProps {
  /** Called after the taxon has been cached. */
  onSelect: (taxon: Taxon) => void;
  /** Keeps the last row clear of the home indicator when the list fills a screen. */
  bottomInset?: number;
}

function SearchResults({
  taxa,
  fallbackReason,
  onSelect,
}: TaxonSearchResult & Pick<TaxonSearchListProps, 'onSelect'>) {
  const { t } = useTranslation();
  return (
    <>
      {fallbackReason && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t(`dex.taxonSearch.${fallbackReason}`)}
        />
      )}
      {taxa.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('dex.taxonSearch.noMatchTitle')}
          hint={t('dex.taxonSearch.noMatchHint')}
        />
      )}
      {taxa.map((taxon) => (
        <PressableRow key={taxon.id} onPress={() => onSelect(taxon)}>
          <TaxonRow taxon={taxon} trailing={<RankChip rank={taxon.rank} />} />
        </PressableRow>
      ))}
    </>
  );
}

/** A search field with its results. Without the backend, it searches the cached taxa. */
export function TaxonSearchList({ onSelect, bottomInset = 0 }: TaxonSearchListProps) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const search = useAsyncData(
    useCallback(
      async (signal: AbortSignal) => (query === '' ? null : searchTaxa(query, isOnline, signal)),
      [query, isOnline],
    ),
  );
  const selection = useAsyncAction(async (taxon: Taxon) => {
    await cacheTaxon(taxon);
    onSelect(taxon);
  });

  const renderResult = (result: TaxonSearchResult | null) => {
    if (search.isStale && !result?.taxa.length) {
      return <LoadingState />;
    }
    if (result === null) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('dex.taxonSearch.promptTitle')}
          hint={t('dex.taxonSearch.promptHint')}
        />
      );
    }
    return <SearchResults {...result} onSelect={selection.run} />;
  };

  return (
    <View className="flex-1">
      <View className="border-b border-inset bg-surface px-4 py-2">
        <SearchField
          autoFocus
          label={t('dex.taxonSearch.label')}
          placeholder={t('dex.taxonSearch.placeholder')}
          maxLength={MAX_TAXON_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      >
        <AsyncContent state={search}>{renderResult}</AsyncContent>
      </ScrollView>
    </View>
  );
}
