import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useAsyncData } from '~/hooks/useAsyncData';
import { refreshFollow } from '~/stores/followChecks';
import { subscribeToReconnect, useNetworkStore } from '~/stores/network';

/** Downloads the Follow's newest records on mount, and shows a banner if that fails. */
export function RefreshStatus({ followId }: { followId: string }) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const { status, retry } = useAsyncData(useCallback(() => refreshFollow(followId), [followId]));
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
