import { hasNotificationPermission, requestNotificationPermission } from '~/platform/notifications';

import { updatePreferences, usePreferenceStore } from './preferences';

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
