import { t } from 'i18next';

import { hasNotificationPermission, requestNotificationPermission } from '~/platform/notifications';

import { requestConfirmation } from './dialog';
import { updatePreferences, usePreferenceStore } from './preferences';
import { showToast } from './toast';

/** Resolves to the new value of the preference, which stays off if the permission is denied. */
export async function setNotificationsEnabled(isRequested: boolean): Promise<boolean> {
  const notificationsEnabled = isRequested && (await requestNotificationPermission());
  await updatePreferences({ notificationsEnabled });
  return notificationsEnabled;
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
  if (isAccepted && !(await setNotificationsEnabled(true))) {
    showToast({ message: t('more.settings.notificationsBlocked') });
  }
}
