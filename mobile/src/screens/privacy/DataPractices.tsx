import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { privacy } from '~/i18n/en/privacy';
import { getInstallId } from '~/stores/installId';

function TopicRow({ topic, icon }: { topic: keyof typeof privacy.topics; icon: IconName }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 border-b border-inset bg-surface px-4 py-3">
      <Icon name={icon} size={24} color="caption" />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{t(`privacy.topics.${topic}.title`)}</Text>
        <Text>{t(`privacy.topics.${topic}.body`)}</Text>
      </View>
    </View>
  );
}

export function DataPractices() {
  const { t } = useTranslation();
  const installId = useAsyncData(getInstallId, ['follows']).data;
  return (
    <>
      <SectionHeader title={t('privacy.storedHeading')} />
      <TopicRow topic="collection" icon="phone-portrait-outline" />
      <SectionHeader title={t('privacy.sentHeading')} />
      <TopicRow topic="photos" icon="camera-outline" />
      <TopicRow topic="location" icon="location-outline" />
      <TopicRow topic="lookups" icon="search-outline" />
      <TopicRow topic="follows" icon="notifications-outline" />
      <TopicRow topic="maps" icon="map-outline" />
      {installId !== undefined && (
        <Text selectable variant="caption" className="px-4 pt-3">
          {t('privacy.installId', { installId })}
        </Text>
      )}
    </>
  );
}
