import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { sendPendingDeletions, useWipeStore } from '~/stores/wipe';

export function WipeStatus() {
  const { t } = useTranslation();
  const status = useWipeStore((state) => state.status);
  const retry = useAsyncAction(sendPendingDeletions);

  switch (status) {
    case 'idle':
      return null;
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('privacy.wipe.pending')}
          action={{ label: t('common.actions.retry'), onPress: retry.run }}
        />
      );
    case 'done':
      return (
        <Banner tone="success" icon="checkmark-circle-outline" message={t('privacy.wipe.done')} />
      );
  }
}
