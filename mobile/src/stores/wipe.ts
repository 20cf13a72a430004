import { z } from 'zod';
import { create } from 'zustand';

import { deleteDatabase } from '~/db/database';
import { deleteArchiveFiles } from '~/platform/archiveFiles';
import { clearCaches } from '~/platform/caches';
import { dismissAllNotifications } from '~/platform/notifications';
import { createWipeMarker, deleteWipeMarker, listWipeMarkers } from '~/platform/wipeMarkers';

import { getApiClients } from './apiClients';
import { dismissNewBadges } from './badges';
import { DATA_TOPICS, publishChange } from './changes';
import { answerConfirmation } from './dialog';
import { logUnexpectedError } from './errorMessages';
import { enqueueFollowTask } from './followSync';
import { findSentInstallId } from './installId';
import { useNetworkStore } from './network';
import { sweepPhotoStore } from './photos';
import { loadPreferences } from './preferences';
import { startRetryLoop } from './retryLoop';
import { useToastStore } from './toast';
import { resetTransfer } from './transfer';
import { dismissRejections } from './tray';
import { abortWorkInFlight } from './wipeSignal';

// Each of these markers exists until its phase of a wipe is complete. Every other marker is an old
// install ID whose rows the backend must delete.
const DATABASE_MARKER = 'database';
const FILES_MARKER = 'files';

/** `pending`: the device is wiped, and the backend has not yet confirmed its own deletion. */
export const useWipeStore = create<{ status: 'idle' | 'pending' | 'done' }>(() => ({
  status: 'idle',
}));

async function listPendingInstallIds(): Promise<string[]> {
  return (await listWipeMarkers()).filter((name) => z.uuid().safeParse(name).success);
}

async function loadPendingStatus(): Promise<void> {
  if ((await listPendingInstallIds()).length > 0) {
    useWipeStore.setState({ status: 'pending' });
  }
}

function clearTransientState(): void {
  // Drops the toast without running its Undo or expiry callback.
  useToastStore.setState({ toast: null });
  dismissNewBadges();
  dismissRejections();
  answerConfirmation(false);
}

async function wipeDatabase(): Promise<void> {
  await createWipeMarker(FILES_MARKER);
  await resetTransfer();
  // Keeps a request from using the install ID for the first time after it has been read here.
  abortWorkInFlight();
  const sentInstallId = await findSentInstallId();
  if (sentInstallId !== undefined) {
    await createWipeMarker(sentInstallId);
  }
  clearTransientState();
  // In the same tick as the deletion, so that work with the next signal sees only the new database.
  abortWorkInFlight();
  await deleteDatabase();
}

/** Keeps the photos that the new database references, so it is safe to run at a later launch. */
async function wipeFiles(): Promise<void> {
  await sweepPhotoStore();
  await deleteArchiveFiles();
  await clearCaches();
  await dismissAllNotifications();
  await deleteWipeMarker(FILES_MARKER);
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
    if (installIds.length > 0 && !signal.aborted) {
      const isComplete = (await listWipeMarkers()).length === 0;
      useWipeStore.setState({ status: isComplete ? 'done' : 'idle' });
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
  await createWipeMarker(DATABASE_MARKER);
  // After a reported failure the user can save new data, which the next launch must not delete.
  await wipeDatabase().finally(() => deleteWipeMarker(DATABASE_MARKER));
  publishChange(DATA_TOPICS);
  await loadPreferences();
  await loadPendingStatus();
  await wipeFiles();
  if (useWipeStore.getState().status === 'idle') {
    useWipeStore.setState({ status: 'done' });
  }
  void sendPendingDeletionsIfOnline();
}

/** Finishes a wipe that was interrupted. Must complete before anything else reads the database. */
export async function resumeWipe(): Promise<void> {
  if ((await listWipeMarkers()).includes(DATABASE_MARKER)) {
    await wipeDatabase();
    await deleteWipeMarker(DATABASE_MARKER);
  }
  if ((await listWipeMarkers()).includes(FILES_MARKER)) {
    // A file that cannot be deleted must not keep the app from starting.
    await wipeFiles().catch(logUnexpectedError);
  }
  await loadPendingStatus();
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
