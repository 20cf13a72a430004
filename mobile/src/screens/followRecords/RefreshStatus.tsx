import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { AsyncData } from '~/hooks/useAsyncData';
import { subscribeToReconnect, useNetworkStore } from '~/stores/network';

/** Explains why the newest records could not be downloaded, and retries on reconnection. */
export function RefreshStatus({ refresh: { status, retry } }: { refresh: AsyncData<void> }) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  useEffect(() => subscribeToReconnect(retry), [retry]);

  if (!isOnline) {
    return (
      <Banner
        tone="info"
        icon="cloud-offline-outline"
        message={t('follows.records.refreshOffline')}
      />
    );
  }
  return (
    status === 'error' && (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={t('follows.records.refreshFailed')}
        action={{ label: t('common.actions.retry'), onPress: retry }}
      />
    )
  );
}
