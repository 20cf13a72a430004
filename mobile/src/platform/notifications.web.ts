import type { LocalNotification } from './notificationTypes';

const shownNotifications = new Map<string, Notification>();

export async function hasNotificationPermission(): Promise<boolean> {
  return 'Notification' in window && Notification.permission === 'granted';
}

export async function requestNotificationPermission(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

/** Shows nothing without the permission. */
export async function showNotification({ id, title, body, url }: LocalNotification): Promise<void> {
  if (!(await hasNotificationPermission())) {
    return;
  }
  const notification = new Notification(title, { body, tag: id, data: { url } });
  notification.addEventListener('click', () => {
    window.focus();
    window.location.assign(url.replace('spoorbook://', '/'));
  });
  shownNotifications.set(id, notification);
}

export async function dismissNotification(id: string): Promise<void> {
  shownNotifications.get(id)?.close();
  shownNotifications.delete(id);
}

export async function dismissAllNotifications(): Promise<void> {
  await Promise.all([...shownNotifications.keys()].map(dismissNotification));
}
