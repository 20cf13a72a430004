import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '~/hooks/useAsyncAction';

import { Banner } from './ui/Banner';

/** Tells the user that a form shows the changes of an earlier visit. */
export function DraftBanner({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const { t } = useTranslation();
  const discarding = useAsyncAction(onDiscard);
  return (
    <Banner
      tone="info"
      icon="create-outline"
      message={t('dex.draft.restored')}
      action={{ label: t('dex.draft.discard'), onPress: discarding.run }}
    />
  );
}
