import { t } from 'i18next';

import { readDatabase, writeDatabase } from '~/db/database';
import { insertFollowBatches } from '~/db/followBatches';
import {
  findFollow,
  listFollows,
  requeueRejectedFollows,
  setFollowCursor,
  setFollowSyncState,
} from '~/db/follows';
import { findTextSetting, getPreferences, saveSettings } from '~/db/settings';
import { throwIfAborted } from '~/lib/abort';
import { type Follow, getEarliestCursor, isCheckDue } from '~/lib/follow';
import { getDisplayName } from '~/lib/taxon';
import { showNotification } from '~/platform/notifications';

import { getApiClients } from './apiClients';
import { commitChange } from './changes';
import { logUnexpectedError } from './errorMessages';
import { enqueueFollowTask, sendFollowChanges } from './followSync';
import { getInstallIdForRequest } from './installId';
import { useNetworkStore } from './network';
import { startRetryLoop } from './retryLoop';

export function getLastFollowCheckTime(): Promise<string | undefined> {
  return readDatabase((db) => findTextSetting(db, 'followsCheckedAt'));
}

/**
 * Stores the records after the cursor of `follow` and returns their count. The batch and the new
 * cursor commit together, so each record is counted exactly once.
 */
async function downloadNewRecords(follow: Follow, signal: AbortSignal): Promise<number> {
  throwIfAborted(signal);
  const options = { installId: await getInstallIdForRequest(), signal };
  const since = follow.cursor ?? undefined;
  const response = await getApiClients().follow.getFollowRecords(follow.id, since, options);
  throwIfAborted(signal);
  await commitChange(['follows'], async (db) => {
    if (response.total > 0) {
      const receivedAt = new Date().toISOString();
      await insertFollowBatches(db, follow.id, [{ receivedAt, isRead: false, response }]);
    }
    await setFollowCursor(db, follow.id, response.cursor);
  });
  return response.total;
}

async function notifyAboutUnreadRecords(followId: string, signal: AbortSignal): Promise<void> {
  const { notificationsEnabled } = await readDatabase(getPreferences);
  const follow = await readDatabase((db) => findFollow(db, followId));
  if (!notificationsEnabled || !follow?.unreadCount || signal.aborted) {
    return;
  }
  await showNotification({
    id: followId,
    channel: 'follows',
    title: getDisplayName(follow.taxon),
    body: t('follows.notificationBody', { count: follow.unreadCount }),
    url: `spoorbook://follow/${followId}`,
  });
}

async function downloadUpdates(signal: AbortSignal): Promise<void> {
  const follows = (await readDatabase(listFollows)).filter(
    (follow) => follow.syncState === 'synced',
  );
  if (signal.aborted || follows.length === 0) {
    return;
  }
  const { updates, cursor } = await getApiClients().follow.getUpdates(getEarliestCursor(follows), {
    installId: await getInstallIdForRequest(),
    signal,
  });
  for (const follow of follows) {
    throwIfAborted(signal);
    const update = updates.find(({ followId }) => followId === follow.id);
    if (update === undefined) {
      // The backend has lost the follow, for example after its database was restored.
      await commitChange(['follows'], (db) => setFollowSyncState(db, follow.id, 'pending'));
    } else if (update.newCount === 0) {
      await writeDatabase((db) => setFollowCursor(db, follow.id, cursor));
    } else if ((await downloadNewRecords(follow, signal)) > 0) {
      await notifyAboutUnreadRecords(follow.id, signal).catch(logUnexpectedError);
    }
  }
  throwIfAborted(signal);
  await commitChange(['follows'], (db) =>
    saveSettings(db, { followsCheckedAt: new Date().toISOString() }),
  );
}

async function runCheck(signal: AbortSignal): Promise<void> {
  await writeDatabase(requeueRejectedFollows);
  await sendFollowChanges(signal);
  await downloadUpdates(signal);
}

/** Checks every Follow for new records, whenever the last check was. */
export function checkFollowsNow(): Promise<void> {
  return enqueueFollowTask(runCheck);
}

/**
 * Sends unsent changes, then checks for new records if 12 hours have passed since the last
 * successful check. Never rejects: after a failure, the check is still due.
 */
export async function checkFollowsIfDue(): Promise<void> {
  if (!useNetworkStore.getState().isOnline) {
    return;
  }
  await enqueueFollowTask(async (signal) => {
    const isDue = isCheckDue(await getLastFollowCheckTime(), new Date());
    await (isDue ? runCheck(signal) : sendFollowChanges(signal));
  }).catch(logUnexpectedError);
}

export function startFollowChecks(): () => void {
  return startRetryLoop(checkFollowsIfDue);
}

/** Downloads the new records of the Follow that is on screen, without a notification. */
export function refreshFollow(followId: string): Promise<void> {
  return enqueueFollowTask(async (signal) => {
    const follow = await readDatabase((db) => findFollow(db, followId));
    if (follow?.syncState === 'synced') {
      await downloadNewRecords(follow, signal);
    }
  });
}
