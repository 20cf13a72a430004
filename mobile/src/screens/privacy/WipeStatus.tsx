import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useTransferStore } from '~/stores/transfer';
import { clearWipeConfirmation, sendPendingDeletions, useWipeStore } from '~/stores/wipe';

export function WipeStatus() {
  const { t } = useTranslation();
  const status = useWipeStore((state) => state.status);
  const isTransferRunning = useTransferStore((state) => state.status === 'running');
  const retry = useAsyncAction(sendPendingDeletions);

  // The confirmation stops being true once the user restores, or leaves and makes new data.
  useEffect(() => clearWipeConfirmation, [isTransferRunning]);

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
