import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { type ModelStatus, watchModelStatus } from '~/stores/modelStatus';
import { useNetworkStore } from '~/stores/network';

const BANNER_STYLES = {
  offline: { tone: 'info', icon: 'cloud-offline-outline' },
  loading: { tone: 'info', icon: 'hourglass-outline' },
  unavailable: { tone: 'warning', icon: 'alert-circle-outline' },
  unreachable: { tone: 'warning', icon: 'alert-circle-outline' },
} as const;

/** Says why photos cannot be identified at the moment, if they cannot. */
export function ServiceBanner() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [modelStatus, setModelStatus] = useState<ModelStatus>('ready');

  useEffect(
    () => (isFocused && isOnline ? watchModelStatus(setModelStatus) : undefined),
    [isFocused, isOnline],
  );

  const status = isOnline ? modelStatus : 'offline';
  return status === 'ready' ? null : (
    <Banner {...BANNER_STYLES[status]} message={t(`identify.service.${status}`)} />
  );
}
