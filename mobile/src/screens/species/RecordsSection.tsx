import { GRID_CELLS_PER_DEGREE, type RecordsResponse } from '@spoorbook/contract';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { DatasetCredits } from '~/components/DatasetCredits';
import { GeoMap } from '~/components/map/GeoMap';
import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { type RecordFilter, toRecordsQuery } from '~/lib/recordFilter';
import { fetchFilteredRecords, loadAllRecords } from '~/stores/records';

import { CachedCopyBanner } from './CachedCopyBanner';
import { MonthChart } from './MonthChart';
import { EmptySectionNote, PageSection } from './PageSection';
import { RecordFilterControls } from './RecordFilterControls';

const DEBOUNCE_DELAY_MS = 250;
const KILOMETRES_PER_DEGREE = 111;
const EMPTY_FILTER: RecordFilter = { months: [] };

/** Skips redrawing up to 2,000 points on each step of a year slider. */
const MemoizedMap = memo(GeoMap);

interface RecordsMapProps {
  taxonId: string;
  allRecords: RecordsResponse;
  /** False for a cached copy, because the backend applies the filters. */
  isFilterable: boolean;
}

function RecordsMap({ taxonId, allRecords, isFilterable }: RecordsMapProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const debouncedFilter = useDebouncedValue(filter, DEBOUNCE_DELAY_MS);
  const { yearRange } = allRecords;
  const filtered = useAsyncData(
    useCallback(
      async (signal: AbortSignal) => {
        const query = toRecordsQuery(debouncedFilter, yearRange);
        return query && fetchFilteredRecords(taxonId, query, signal);
      },
      [taxonId, debouncedFilter, yearRange],
    ),
  );
  const records = filtered.data ?? allRecords;
  const isUpdating = filtered.isStale || filter !== debouncedFilter;
  const summary = filtered.data
    ? t('species.records.filteredTotal', { matchCount: records.total, count: allRecords.total })
    : t('species.records.total', { count: records.total });

  return (
    <>
      <MemoizedMap
        label={t('species.records.mapLabel')}
        points={records.points}
        className="h-[300px]"
      />
      {filtered.status === 'error' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('species.records.filterFailed')}
          action={{ label: t('common.actions.retry'), onPress: filtered.retry }}
        />
      )}
      <View className="gap-2 border-b border-inset px-4 pb-3 pt-1">
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
          <Text
            aria-live="polite"
            aria-busy={isUpdating}
            variant="rowTitle"
            className={isUpdating ? 'text-caption' : undefined}
          >
            {summary}
          </Text>
          {toRecordsQuery(filter, yearRange) && (
            <Button
              variant="plain"
              label={t('species.records.clearFilter')}
              onPress={() => setFilter(EMPTY_FILTER)}
              className="px-0"
            />
          )}
        </View>
        {records.cellSizeDegrees > 1 / GRID_CELLS_PER_DEGREE && (
          <Text variant="caption">
            {t('species.records.coarsened', {
              kilometres: Math.round(records.cellSizeDegrees * KILOMETRES_PER_DEGREE),
            })}
          </Text>
        )}
        <MonthChart monthCounts={records.monthCounts} selectedMonths={filter.months} />
        {isFilterable && (
          <RecordFilterControls filter={filter} onChange={setFilter} yearRange={yearRange} />
        )}
        <Text variant="caption">{t('species.records.caveat')}</Text>
      </View>
      <DatasetCredits credits={records.credits} />
    </>
  );
}

export function RecordsSection({ taxonId }: { taxonId: string }) {
  const { t } = useTranslation();
  const state = useAsyncData(
    useCallback((signal: AbortSignal) => loadAllRecords(taxonId, signal), [taxonId]),
  );
  return (
    <PageSection title={t('species.records.title')}>
      {state.data?.isCached && (
        <CachedCopyBanner subject="map" fetchedAt={state.data.fetchedAt} onRetry={state.retry} />
      )}
      <AsyncContent state={state}>
        {(records) =>
          records.total === 0 ? (
            <EmptySectionNote message={t('species.records.empty')} />
          ) : (
            <RecordsMap taxonId={taxonId} allRecords={records} isFilterable={!records.isCached} />
          )
        }
      </AsyncContent>
    </PageSection>
  );
}
