import { z } from 'zod';
import { create } from 'zustand';

import { deleteDatabase } from '~/db/database';
import { deleteArchiveFiles } from '~/platform/archiveFiles';
import { clearCaches } from '~/platform/caches';
import { dismissAllNotifications } from '~/platform/notifications';
import { deletePhotoFile, listPhotoFileNames } from '~/platform/photoFiles';
import { createWipeMarker, deleteWipeMarker, listWipeMarkers } from '~/platform/wipeMarkers';

import { getApiClients } from './apiClients';
import { useNewBadgeStore } from './badges';
import { DATA_TOPICS, publishChange } from './changes';
import { answerConfirmation } from './dialog';
import { enqueueFollowTask, logUnexpectedError } from './followSync';
import { findSentInstallId } from './installId';
import { useNetworkStore } from './network';
import { withPhotoStoreLock } from './photos';
import { loadPreferences } from './preferences';
import { startRetryLoop } from './retryLoop';
import { useToastStore } from './toast';
import { resetTransfer } from './transfer';
import { dismissRejections } from './tray';
import { abortWorkInFlight } from './wipeSignal';

/** Exists while the device is being wiped. Every other marker is an install ID to delete. */
const DEVICE_MARKER = 'device';

/** `pending`: the device is wiped, and the backend has not yet confirmed its own deletion. */
export const useWipeStore = create<{ status: 'idle' | 'pending' | 'done' }>(() => ({
  status: 'idle',
}));

async function listPendingInstallIds(): Promise<string[]> {
  return (await listWipeMarkers()).filter((name) => z.uuid().safeParse(name).success);
}

function clearTransientState(): void {
  // Drops the toast without running its Undo or expiry callback.
  useToastStore.setState({ toast: null });
  useNewBadgeStore.setState({ codes: [] });
  dismissRejections();
  answerConfirmation(false);
}

async function deleteAllPhotoFiles(): Promise<void> {
  for (const fileName of await listPhotoFileNames()) {
    await deletePhotoFile(fileName);
  }
}

/** Every step is idempotent, so an interrupted wipe runs again from the start. */
async function wipeDevice(): Promise<void> {
  // No request can use the install ID for the first time after it has been read here.
  abortWorkInFlight();
  const sentInstallId = await findSentInstallId();
  if (sentInstallId !== undefined) {
    await createWipeMarker(sentInstallId);
  }
  await resetTransfer();
  clearTransientState();
  // In the same tick as the deletion, so that work with the next signal sees only the new database.
  abortWorkInFlight();
  await deleteDatabase();
  await loadPreferences();
  publishChange(DATA_TOPICS);

  await withPhotoStoreLock(deleteAllPhotoFiles);
  await deleteArchiveFiles();
  await clearCaches();
  await dismissAllNotifications();
  await deleteWipeMarker(DEVICE_MARKER);
}

/** Asks the backend to delete the rows of each old install ID. */
export function sendPendingDeletions(): Promise<void> {
  // The queue makes the deletion wait for a follow that was being sent when the wipe began.
  return enqueueFollowTask(async (signal) => {
    const installIds = await listPendingInstallIds();
    for (const installId of installIds) {
      await getApiClients().follow.deleteAllFollows({ installId, signal });
      await deleteWipeMarker(installId);
    }
    if (installIds.length > 0 && (await listWipeMarkers()).length === 0) {
      useWipeStore.setState({ status: 'done' });
    }
  });
}

async function sendPendingDeletionsIfOnline(): Promise<void> {
  if (useWipeStore.getState().status === 'pending' && useNetworkStore.getState().isOnline) {
    await sendPendingDeletions().catch(logUnexpectedError);
  }
}

/** Resolves once the device is wiped. `useWipeStore` tells when the backend has confirmed. */
export async function deleteEverything(): Promise<void> {
  useWipeStore.setState({ status: 'idle' });
  await createWipeMarker(DEVICE_MARKER);
  await wipeDevice();
  const isPending = (await listPendingInstallIds()).length > 0;
  useWipeStore.setState({ status: isPending ? 'pending' : 'done' });
  void sendPendingDeletionsIfOnline();
}

/** Finishes a wipe that was interrupted. Must complete before anything else reads the database. */
export async function resumeWipe(): Promise<void> {
  if ((await listWipeMarkers()).includes(DEVICE_MARKER)) {
    await wipeDevice();
  }
  if ((await listPendingInstallIds()).length > 0) {
    useWipeStore.setState({ status: 'pending' });
  }
}

export function clearWipeConfirmation(): void {
  if (useWipeStore.getState().status === 'done') {
    useWipeStore.setState({ status: 'idle' });
  }
}

/** Deletes the export file of the previous run, and retries pending deletions until stopped. */
export function startPrivacyServices(): () => void {
  deleteArchiveFiles().catch(logUnexpectedError);
  return startRetryLoop(sendPendingDeletionsIfOnline);
}
