export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The `spoorbook://` link to open when the notification is tapped. */
  url: string;
}
