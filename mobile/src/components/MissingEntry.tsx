import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '~/navigation/routes';

import { EmptyState } from './ui/EmptyState';

/** Shown when a link or a widget names an Entry or a Job that no longer exists. */
export function MissingEntry() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="paw-outline"
      title={t('dex.entry.missingTitle')}
      hint={t('dex.entry.missingHint')}
      action={{
        label: t('dex.entry.openDex'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Dex' }),
      }}
    />
  );
}
