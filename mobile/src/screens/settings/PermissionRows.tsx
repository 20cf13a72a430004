import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/components/ui/MenuRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useLocationToggle } from '~/hooks/useLocationToggle';
import { subscribeToForeground } from '~/platform/appState';
import { showErrorToast } from '~/stores/errorMessages';
import { reconcileNotificationPreference, setNotificationsEnabled } from '~/stores/notifications';
import { usePreferenceStore } from '~/stores/preferences';

export function LocationRow() {
  const { t } = useTranslation();
  const { isEnabled, toggle } = useLocationToggle();
  return (
    <SwitchRow
      icon="location-outline"
      label={t('more.settings.location')}
      caption={t('more.settings.locationCaption')}
      value={isEnabled}
      onChange={toggle}
    />
  );
}

export function NotificationRow() {
  const { t } = useTranslation();
  const isEnabled = usePreferenceStore((preferences) => preferences.notificationsEnabled);
  const change = useAsyncAction(setNotificationsEnabled);

  useEffect(() => {
    const checkPermission = () => void reconcileNotificationPreference().catch(showErrorToast);
    checkPermission();
    return subscribeToForeground(checkPermission);
  }, []);

  return (
    <SwitchRow
      icon="notifications-outline"
      label={t('more.settings.notifications')}
      caption={t('more.settings.notificationsCaption')}
      value={isEnabled}
      onChange={change.run}
    />
  );
}
