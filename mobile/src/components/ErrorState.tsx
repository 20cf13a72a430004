import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorCategory, getErrorCategory } from '~/stores/errorMessages';
import { subscribeToReconnect, useNetworkStore } from '~/stores/network';

import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';

const CATEGORY_ICONS: Record<ErrorCategory, IconName> = {
  offline: 'cloud-offline-outline',
  serviceDown: 'alert-circle-outline',
  notFound: 'help-circle-outline',
  diskFull: 'file-tray-full-outline',
  unexpected: 'alert-circle-outline',
};

/** Explains `error`. It also calls `onRetry` when the device reconnects. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const category = getErrorCategory(error, isOnline);
  useEffect(() => subscribeToReconnect(onRetry), [onRetry]);
  return (
    <EmptyState
      icon={CATEGORY_ICONS[category]}
      title={t(`common.errors.${category}.title`)}
      hint={t(`common.errors.${category}.hint`)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
