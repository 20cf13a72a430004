import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DatasetCredits } from '~/components/DatasetCredits';
import { FollowSummaryRow } from '~/components/FollowSummaryRow';
import { GeoMap } from '~/components/map/GeoMap';
import { LoadingState } from '~/components/ui/LoadingState';
import { Pill } from '~/components/ui/Pill';
import { PressableRow } from '~/components/ui/PressableRow';
import { Text } from '~/components/ui/Text';
import { useAsyncData } from '~/hooks/useAsyncData';
import { countBatchRecords, getFollowArea, listBatchCredits, mergeBatchPoints } from '~/lib/follow';
import { useRootNavigation } from '~/navigation/routes';
import { refreshFollow } from '~/stores/followChecks';
import type { FollowDetails } from '~/stores/follows';

import { listRecordItems, RecordListItem } from './RecordListItem';
import { RefreshStatus } from './RefreshStatus';
import { useNewBatches } from './useNewBatches';

function NoNewRecords() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 px-8 py-6">
      <Text role="heading" variant="title" className="text-center">
        {t('follows.records.emptyTitle')}
      </Text>
      <Text className="text-center text-caption">{t('follows.records.emptyHint')}</Text>
    </View>
  );
}

export function FollowRecordList({ follow, batches }: FollowDetails) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { newBatches, earlierBatches } = useNewBatches(follow.id, batches);
  const refresh = useAsyncData(useCallback(() => refreshFollow(follow.id), [follow.id]));
  const [showsEarlier, setShowsEarlier] = useState(false);
  const visibleBatches = showsEarlier ? earlierBatches : newBatches;

  const header = (
    <>
      <PressableRow onPress={() => navigation.navigate('Species', { taxonId: follow.taxonId })}>
        <FollowSummaryRow follow={follow} />
      </PressableRow>
      <GeoMap
        label={t('follows.records.mapLabel')}
        circle={getFollowArea(follow)}
        points={mergeBatchPoints(visibleBatches)}
        className="h-[260px]"
      />
      {batches.length > 0 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-4 pt-2">
          <Pill
            role="radio"
            label={t('follows.records.showNew', { recordCount: countBatchRecords(newBatches) })}
            isSelected={!showsEarlier}
            onPress={() => setShowsEarlier(false)}
          />
          {earlierBatches.length > 0 && (
            <Pill
              role="radio"
              label={t('follows.records.showEarlier', {
                recordCount: countBatchRecords(earlierBatches),
              })}
              isSelected={showsEarlier}
              onPress={() => setShowsEarlier(true)}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      <RefreshStatus refresh={refresh} />
      <FlashList
        data={visibleBatches.flatMap(listRecordItems)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <RecordListItem item={item} follow={follow} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={refresh.status === 'loading' ? LoadingState : NoNewRecords}
        ListFooterComponent={<DatasetCredits credits={listBatchCredits(visibleBatches)} />}
      />
    </>
  );
}
