import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';

import type { ImageFile } from '~/lib/photo';
import { createSerialQueue } from '~/lib/serialQueue';

import { subscribeToForeground } from './appState';
import type { ShareListener } from './sharedFileTypes';

/** One share raises several events. Each waits until the share has been imported and cleared. */
const enqueueDelivery = createSerialQueue();

async function resolveFiles(payloads: SharePayload[]): Promise<ImageFile[]> {
  if (payloads.some(({ shareType }) => shareType === 'url')) {
    // Resolving a link would request it. Only iOS mixes links with files, which are local there.
    return payloads
      .filter(({ shareType }) => shareType === 'image' || shareType === 'file')
      .map(({ value }) => ({ uri: value }));
  }
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName }) =>
    contentUri
      ? // Android returns "file:/path".
        { uri: contentUri.replace(/^file:\/+/, 'file:///'), name: originalName ?? undefined }
      : [],
  );
}

function joinValues(payloads: SharePayload[]): string {
  return payloads.map(({ value }) => value).join('\n');
}

async function deliverPendingShare({ onShare }: ShareListener): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) {
    return;
  }
  try {
    await onShare(await resolveFiles(payloads));
  } finally {
    // Clearing deletes the shared files, including those of a share that has arrived meanwhile.
    if (joinValues(getSharedPayloads()) === joinValues(payloads)) {
      clearSharedPayloads();
    }
  }
}

/** Delivers each share from another app exactly once, including the one that launched the app. */
export function subscribeToSharedFiles(listener: ShareListener): () => void {
  const checkForShare = () =>
    void enqueueDelivery(() => deliverPendingShare(listener)).catch(listener.onError);
  const linkSubscription = addEventListener('url', checkForShare);
  const unsubscribeFromForeground = subscribeToForeground(checkForShare);
  checkForShare();
  return () => {
    linkSubscription.remove();
    unsubscribeFromForeground();
  };
}
