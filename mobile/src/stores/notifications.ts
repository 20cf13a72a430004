import { t } from 'i18next';

import { hasNotificationPermission, requestNotificationPermission } from '~/platform/notifications';

import { requestConfirmation } from './dialog';
import { showPermissionSettings } from './permissionSettings';
import { updatePreferences, usePreferenceStore } from './preferences';
import { showToast } from './toast';

/** The preference stays off, and a toast says why, if the permission is denied. */
export async function setNotificationsEnabled(isRequested: boolean): Promise<void> {
  const notificationsEnabled = isRequested && (await requestNotificationPermission());
  await updatePreferences({ notificationsEnabled });
  if (isRequested && !notificationsEnabled) {
    showToast({
      message: t('more.settings.notificationsBlocked'),
      action: { label: t('identify.openSettings'), onPress: showPermissionSettings },
    });
  }
}

/** Turns the preference off if the permission has been revoked in the system settings. */
export async function reconcileNotificationPreference(): Promise<void> {
  if (usePreferenceStore.getState().notificationsEnabled && !(await hasNotificationPermission())) {
    await updatePreferences({ notificationsEnabled: false });
  }
}

/** Asks whether to turn notifications on, before the system prompt, which appears only once. */
export async function offerNotifications(): Promise<void> {
  if (usePreferenceStore.getState().notificationsEnabled) {
    return;
  }
  const isAccepted = await requestConfirmation({
    title: t('follows.create.notifyTitle'),
    message: t('follows.create.notifyMessage'),
    confirmLabel: t('follows.create.notifyConfirm'),
    cancelLabel: t('follows.create.notifyDecline'),
  });
  if (isAccepted) {
    await setNotificationsEnabled(true);
  }
}
