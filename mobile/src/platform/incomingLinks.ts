import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import { z } from 'zod';

const linkDataSchema = z.object({ url: z.string() });

function findUrl(data: unknown): string | undefined {
  return linkDataSchema.safeParse(data).data?.url;
}

function findNotificationUrl(response: NotificationResponse | null): string | undefined {
  return findUrl(response?.notification.request.content.data);
}

/** Android can mount the app again in the same process, which must not replay a link. */
function clearPendingLink(): void {
  clearInitialURL();
  clearLastNotificationResponse();
}

function takePendingLink(): string | undefined {
  const url = findNotificationUrl(getLastNotificationResponse()) ?? getLinkingURL();
  clearPendingLink();
  return url ?? undefined;
}

/** Returns the URL of the link, notification or quick action that launched the app. */
export function takeLaunchLink(): string | undefined {
  return takePendingLink() ?? findUrl(QuickActions.initial?.params);
}

/** Calls `listener` with the URL of each link, notification and quick action that is opened. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  const deliverLink = (url: string | undefined) => {
    clearPendingLink();
    if (url !== undefined) {
      listener(url);
    }
  };
  const subscriptions = [
    addEventListener('url', ({ url }) => deliverLink(url)),
    addNotificationResponseReceivedListener((response) =>
      deliverLink(findNotificationUrl(response)),
    ),
    QuickActions.addListener(({ params }) => deliverLink(findUrl(params))),
  ];
  // An App Intent opens its link shortly after the launch, so it can precede the subscription.
  deliverLink(takePendingLink());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
