import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { LocalNotification, NotificationChannel } from './notificationTypes';

/** Android shows the permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannels(): Promise<void> {
  const channelNames: Record<NotificationChannel, string> = {
    follows: t('follows.notificationChannel'),
    results: t('system.notifications.resultsChannel'),
  };
  for (const [channelId, name] of Object.entries(channelNames)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  await createChannels();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows nothing without the permission. */
export async function showNotification({
  id,
  channel,
  title,
  body,
  url,
}: LocalNotification): Promise<void> {
  if (!(await hasNotificationPermission())) {
    return;
  }
  await createChannels();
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
    trigger: { channelId: channel },
  });
}

export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

export function dismissAllNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
