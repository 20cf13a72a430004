/** Android lets the user turn off each channel separately. */
export type NotificationChannel = 'follows' | 'results';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `spoorbook://` link to open when the notification is tapped. */
  url: string;
}
