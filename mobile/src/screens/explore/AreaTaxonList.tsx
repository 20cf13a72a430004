import { FlashList } from '@shopify/flash-list';
import type { ExploreResponse, TaxonGroup } from '@spoorbook/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { DatasetCredits } from '~/components/DatasetCredits';
import { GeoMap } from '~/components/map/GeoMap';
import { EmptyState } from '~/components/ui/EmptyState';
import { LoadingState } from '~/components/ui/LoadingState';
import { Text } from '~/components/ui/Text';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { Area } from '~/lib/area';
import { formatMonth } from '~/lib/months';
import { loadDexTaxonIds } from '~/stores/dex';
import { fetchAreaTaxa } from '~/stores/records';

import { AreaTaxonRow } from './AreaTaxonRow';
import { GroupFilter } from './GroupFilter';

interface AreaTaxonListProps {
  area: Area;
  month: number;
  onChangeArea: () => void;
}

function AreaPreview({ area, onChangeArea }: Omit<AreaTaxonListProps, 'month'>) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('explore.changeArea')}
      onPress={() => onChangeArea()}
      className="border-b border-outline active:opacity-80"
    >
      <View aria-hidden pointerEvents="none">
        <GeoMap
          label={t('map.area.mapLabel')}
          circle={area}
          hasButtons={false}
          className="h-[132px]"
        />
      </View>
    </Pressable>
  );
}

/** Lists the taxa recorded in `area` during `month` of any year, most recorded first. */
export function AreaTaxonList({ area, month, onChangeArea }: AreaTaxonListProps) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<TaxonGroup>();
  const state = useAsyncData(
    useCallback(
      (signal: AbortSignal) => fetchAreaTaxa(area, month, group, signal),
      [area, month, group],
    ),
  );
  const dexTaxonIds = useAsyncData(loadDexTaxonIds, ['entries', 'taxa']).data;

  const response = state.isStale ? undefined : state.data;
  const rows = response?.taxa ?? [];
  const monthName = formatMonth(month);

  const header = (
    <>
      <AreaPreview area={area} onChangeArea={onChangeArea} />
      {state.data?.hasAreaRecords !== false && (
        <GroupFilter selectedGroup={group} onSelect={setGroup} />
      )}
      {response && rows.length > 0 && (
        <Text variant="caption" className="px-4 pb-2">
          {response.taxonCount > rows.length
            ? t('explore.truncatedSummary', {
                listedCount: rows.length,
                count: response.taxonCount,
                month: monthName,
              })
            : t('explore.summary', { count: rows.length, month: monthName })}
        </Text>
      )}
    </>
  );
  const emptyReason = group ? 'emptyGroup' : 'emptyMonth';
  const renderEmptyResponse = ({ hasAreaRecords }: ExploreResponse) =>
    hasAreaRecords ? (
      <EmptyState
        icon="calendar-outline"
        title={t(`explore.${emptyReason}.title`, { month: monthName })}
        hint={t(`explore.${emptyReason}.hint`)}
      />
    ) : (
      <EmptyState
        icon="map-outline"
        title={t('explore.emptyArea.title')}
        hint={t('explore.emptyArea.hint')}
        action={{ label: t('explore.emptyArea.action'), onPress: onChangeArea }}
      />
    );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ taxon }) => taxon.id}
      // A new month or group reorders the rows, and the list must not scroll to follow one.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { taxon, recordCount } }) => (
        <AreaTaxonRow
          taxon={taxon}
          recordCount={recordCount}
          isMissingFromDex={dexTaxonIds?.has(taxon.id) === false}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        state.isStale ? (
          <LoadingState />
        ) : (
          <AsyncContent state={state}>{renderEmptyResponse}</AsyncContent>
        )
      }
      ListFooterComponent={<DatasetCredits credits={response?.credits ?? []} />}
    />
  );
}
