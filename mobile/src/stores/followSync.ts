import { readDatabase, writeDatabase } from '~/db/database';
import {
  clearFollowDeletion,
  listDeletedFollowIds,
  listFollows,
  setFollowSyncState,
} from '~/db/follows';
import { throwIfAborted } from '~/lib/abort';
import type { Follow, FollowSyncState } from '~/lib/follow';
import { RequestError } from '~/lib/requestError';
import { createSerialQueue } from '~/lib/serialQueue';

import { getApiClients } from './apiClients';
import { commitChange } from './changes';
import { logUnexpectedError } from './errorMessages';
import { getInstallIdForRequest } from './installId';
import { useNetworkStore } from './network';
import { getWipeSignal } from './wipeSignal';

/** Invalid follow, unknown taxon and follow limit reached. */
const REJECTION_STATUSES = [400, 404, 409];

const enqueueTask = createSerialQueue();

/**
 * Runs `task` after every earlier task that calls the FollowApi, so that requests reach the backend
 * in order. An error is dropped if `signal` has aborted, because the task's data no longer exists.
 */
export function enqueueFollowTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
  return enqueueTask(async () => {
    const signal = getWipeSignal();
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  });
}

async function sendFollow(follow: Follow, installId: string): Promise<FollowSyncState> {
  const { id, taxonId, centreLat, centreLon, radiusKm } = follow;
  try {
    await getApiClients().follow.putFollow(
      id,
      { taxonId, centreLat, centreLon, radiusKm },
      installId,
    );
    return 'synced';
  } catch (error) {
    if (error instanceof RequestError && REJECTION_STATUSES.includes(error.failure.status ?? 0)) {
      return 'rejected';
    }
    throw error;
  }
}

/** Sends unsent changes. Deletions go first, because they free capacity under the follow limit. */
export async function sendFollowChanges(signal: AbortSignal): Promise<void> {
  const deletedIds = await readDatabase(listDeletedFollowIds);
  const follows = await readDatabase(listFollows);
  const unsentFollows = follows.filter((follow) => follow.syncState === 'pending');
  if (signal.aborted || deletedIds.length + unsentFollows.length === 0) {
    return;
  }
  const installId = await getInstallIdForRequest();
  for (const followId of deletedIds) {
    await getApiClients().follow.deleteFollow(followId, { installId, signal });
    await writeDatabase((db) => clearFollowDeletion(db, followId));
  }
  for (const follow of unsentFollows) {
    throwIfAborted(signal);
    const syncState = await sendFollow(follow, installId);
    throwIfAborted(signal);
    await commitChange(['follows'], (db) => setFollowSyncState(db, follow.id, syncState));
  }
}

/** Sends unsent changes if the device is online. Never rejects: they stay queued on failure. */
export async function syncFollows(): Promise<void> {
  if (useNetworkStore.getState().isOnline) {
    await enqueueFollowTask(sendFollowChanges).catch(logUnexpectedError);
  }
}
