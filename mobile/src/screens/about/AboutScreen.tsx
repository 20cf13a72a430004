import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { Icon } from '~/components/ui/Icon';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';

export function AboutScreen() {
  const { t } = useTranslation();
  const sources = t('more.about.sources', { returnObjects: true });
  return (
    <ScrollScreen>
      <View className="items-center gap-1 px-8 py-6">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-primary">
          <Icon name="paw" size={36} color="white" />
        </View>
        <Text variant="tabTitle">{t('common.appName')}</Text>
        <Text variant="caption">
          {t('more.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        <Text className="mt-1 text-center">{t('more.about.tagline')}</Text>
      </View>
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t('more.about.safety')}
        className="mx-4 rounded-2xl py-1"
      />
      <SectionHeader title={t('more.about.sourcesHeading')} />
      {/* Focusable, so that a keyboard can scroll a screen that has no controls. */}
      <View role="list" tabIndex={0}>
        {sources.map((source) => (
          <View
            key={source.name}
            role="listitem"
            className="gap-0.5 border-b border-inset bg-surface px-4 py-3"
          >
            <View className="flex-row items-baseline gap-3">
              <Text variant="rowTitle" className="flex-1">
                {source.name}
              </Text>
              <Text variant="caption" className="max-w-[30%] text-right font-medium text-secondary">
                {source.licence}
              </Text>
            </View>
            <Text selectable variant="caption">
              {source.detail}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" className="px-4 pt-3">
        {t('more.about.sourcesNote')}
      </Text>
    </ScrollScreen>
  );
}
