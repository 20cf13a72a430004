import type { FollowRecord, Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LatinName } from '~/components/LatinName';
import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { type Follow, type FollowBatch, formatRecordDate } from '~/lib/follow';
import { formatInstantDate } from '~/lib/instant';
import { formatPosition } from '~/lib/position';

type RecordItem = { key: string } & (
  | { kind: 'heading'; receivedAt: string }
  | { kind: 'record'; record: FollowRecord; taxon: Taxon | undefined }
  | { kind: 'unlisted'; count: number }
);

export function listRecordItems({ receivedAt, response }: FollowBatch): RecordItem[] {
  const { cursor, records, taxa, total } = response;
  const items: RecordItem[] = [{ key: cursor, kind: 'heading', receivedAt }];
  for (const [index, record] of records.entries()) {
    items.push({ key: `${cursor}/${index}`, kind: 'record', record, taxon: taxa[record.taxonId] });
  }
  // The backend truncates a long list, but not the map's points.
  const unlistedCount = records.reduce((remainder, record) => remainder - record.count, total);
  if (unlistedCount > 0) {
    items.push({ key: `${cursor}/unlisted`, kind: 'unlisted', count: unlistedCount });
  }
  return items;
}

function RecordRow({ record, taxon }: { record: FollowRecord; taxon: Taxon | undefined }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="flex-row items-center gap-3 border-b border-inset bg-surface px-4 py-3"
    >
      <Icon name="location-outline" />
      <View className="flex-1">
        <Text variant="rowTitle">
          {formatRecordDate(record) ?? t('follows.records.unknownDate')}
        </Text>
        {taxon && <Text>{taxon.commonName ?? <LatinName taxon={taxon} />}</Text>}
        <Text variant="caption">{formatPosition(record)}</Text>
      </View>
      <Text className="max-w-[35%] text-right">
        {t('follows.records.recordCount', { count: record.count })}
      </Text>
    </View>
  );
}

export function RecordListItem({ item, follow }: { item: RecordItem; follow: Follow }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'heading': {
      const date = formatInstantDate(item.receivedAt);
      return <SectionHeader title={t('follows.records.batchHeading', { date })} className="pt-3" />;
    }
    case 'record': {
      // The taxon is named only when it is a descendant of the followed one.
      const isFollowedTaxon = item.record.taxonId === follow.taxonId;
      return <RecordRow record={item.record} taxon={isFollowedTaxon ? undefined : item.taxon} />;
    }
    case 'unlisted':
      return (
        <Text variant="caption" className="px-4 py-3">
          {t('follows.records.unlistedCount', { count: item.count })}
        </Text>
      );
  }
}
