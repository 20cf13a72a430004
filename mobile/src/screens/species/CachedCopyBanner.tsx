import { formatDistanceToNow, parseISO } from 'date-fns';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { subscribeToReconnect, useNetworkStore } from '~/stores/network';

interface CachedCopyBannerProps {
  subject: 'page' | 'map';
  fetchedAt: string;
  /** Also called when the device reconnects. */
  onRetry: () => void;
}

export function CachedCopyBanner({ subject, fetchedAt, onRetry }: CachedCopyBannerProps) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  useEffect(() => subscribeToReconnect(onRetry), [onRetry]);
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(`species.cachedCopy.${subject}`, {
        reason: t(`common.errors.${isOnline ? 'serviceDown' : 'offline'}.title`),
        age: formatDistanceToNow(parseISO(fetchedAt)),
      })}
      action={isOnline ? { label: t('common.actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
