import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '~/navigation/routes';

import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';
import { ScrollScreen } from './ui/ScrollScreen';

/** The empty state of a pushed screen, with a button that returns to the Identify tab. */
export function IdentifyEmptyState(props: { icon: IconName; title: string; hint: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openIdentify = () => navigation.popTo('Tabs', { screen: 'Identify' });
  return (
    <ScrollScreen>
      <EmptyState
        {...props}
        action={{ label: t('identify.queue.identifyPhoto'), onPress: openIdentify }}
      />
    </ScrollScreen>
  );
}
