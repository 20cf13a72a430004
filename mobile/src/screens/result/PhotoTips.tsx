import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';

const TIPS = [
  { name: 'crop', icon: 'scan-outline' },
  { name: 'angles', icon: 'images-outline' },
  { name: 'light', icon: 'sunny-outline' },
] as const;

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('identify.result.tipsTitle')} />
      <View className="gap-2 border-b border-inset bg-surface px-4 py-3">
        {TIPS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-4">
            <Icon name={icon} color="caption" />
            <Text className="flex-1">{t(`identify.result.tips.${name}`)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
