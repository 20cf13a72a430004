import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { LocalNotification } from './notificationTypes';

const CHANNEL_ID = 'follows';

/** Android shows the permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('follows.notificationChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows nothing without the permission. */
export async function showNotification({ id, title, body, url }: LocalNotification): Promise<void> {
  if (!(await hasNotificationPermission())) {
    return;
  }
  await createChannel();
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url } },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

export function dismissAllNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
