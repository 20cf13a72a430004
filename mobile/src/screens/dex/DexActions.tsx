import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Pill } from '~/components/ui/Pill';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useRootNavigation } from '~/navigation/routes';
import { loadDisplayedStreak } from '~/stores/dex';

function loadCurrentStreak(): Promise<number> {
  return loadDisplayedStreak(new Date());
}

export const DexActions = memo(function DexActions() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: streak } = useAsyncData(loadCurrentStreak, ['entries']);
  const openBadges = () => navigation.navigate('Badges');
  return (
    <>
      {streak !== undefined && (
        <Pill
          icon={streak > 0 ? 'flame' : 'flame-outline'}
          label={t('dex.dayCount', { count: streak })}
          accessibilityLabel={t('dex.streak', { count: streak })}
          onPress={openBadges}
        />
      )}
      <View className="-mr-1 flex-row">
        <IconButton icon="ribbon-outline" label={t('common.screens.Badges')} onPress={openBadges} />
        <IconButton
          icon="book-outline"
          label={t('common.screens.Notebook')}
          onPress={() => navigation.navigate('Notebook')}
        />
        <IconButton
          icon="add"
          label={t('dex.addSighting')}
          onPress={() => navigation.navigate('EntryEdit')}
        />
      </View>
    </>
  );
});
