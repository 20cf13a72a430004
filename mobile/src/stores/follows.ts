import { MAX_FOLLOWS_PER_INSTALL, roundToGrid, type Taxon } from '@spoorbook/contract';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { readDatabase } from '~/db/database';
import { insertFollowBatches, listFollowBatches, markFollowBatchesRead } from '~/db/followBatches';
import {
  deleteFollowRow,
  findFollow,
  type FollowInsertResult,
  insertFollow,
  listFollows,
} from '~/db/follows';
import { saveTaxon } from '~/db/taxa';
import type { Area } from '~/lib/area';
import { type FollowBatch, followSchema, type FollowSummary } from '~/lib/follow';
import { getDisplayName } from '~/lib/taxon';
import { dismissNotification } from '~/platform/notifications';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { commitChange } from './changes';
import { showErrorToast } from './errorMessages';
import { syncFollows } from './followSync';
import { showToast } from './toast';

export interface FollowDetails {
  follow: FollowSummary;
  batches: FollowBatch[];
}

async function findFollowDetails(
  db: SqlExecutor,
  followId: string,
): Promise<FollowDetails | undefined> {
  const follow = await findFollow(db, followId);
  return follow && { follow, batches: await listFollowBatches(db, followId) };
}

export function loadFollows(): Promise<FollowSummary[]> {
  return readDatabase(listFollows);
}

export function loadFollowDetails(followId: string): Promise<FollowDetails | undefined> {
  return readDatabase((db) => findFollowDetails(db, followId));
}

export async function loadUnreadRecordCount(): Promise<number> {
  return (await loadFollows()).reduce((sum, follow) => sum + follow.unreadCount, 0);
}

/** Saves a Follow on the device. It is sent to the backend without blocking the caller. */
export async function createFollow(taxon: Taxon, area: Area): Promise<FollowInsertResult> {
  const centre = roundToGrid(area.centre);
  const follow = followSchema.parse({
    id: randomUUID(),
    taxonId: taxon.id,
    centreLat: centre.lat,
    centreLon: centre.lon,
    radiusKm: area.radiusKm,
    cursor: null,
    lastSeenAt: null,
    createdAt: new Date().toISOString(),
  });
  const result = await commitChange(['follows'], async (db) => {
    await saveTaxon(db, taxon);
    return insertFollow(db, follow);
  });
  void syncFollows();
  return result;
}

async function undoFollowDeletion({ follow, batches }: FollowDetails): Promise<void> {
  const result = await commitChange(['follows'], async (db) => {
    const insertResult = await insertFollow(db, follow);
    await insertFollowBatches(db, follow.id, batches);
    return insertResult;
  });
  if (result === 'limitReached') {
    showToast({ tone: 'error', message: t('follows.limit', { limit: MAX_FOLLOWS_PER_INSTALL }) });
  }
  await syncFollows();
}

/** Deletes a Follow and offers Undo. */
export async function deleteFollow(followId: string): Promise<void> {
  const details = await commitChange(['follows'], async (db) => {
    const deletedDetails = await findFollowDetails(db, followId);
    await deleteFollowRow(db, followId);
    return deletedDetails;
  });
  if (details === undefined) {
    return;
  }
  showToast({
    message: t('follows.deleted', { name: getDisplayName(details.follow.taxon) }),
    action: {
      label: t('common.actions.undo'),
      onPress: () => void undoFollowDeletion(details).catch(showErrorToast),
    },
    // A follow that the backend has deleted restarts from the present, so the request waits for Undo.
    onExpire: () => void syncFollows(),
  });
  await dismissNotification(followId);
}

/** Marks the records up to and including the batch with `cursor` as read. */
export async function markFollowRead(followId: string, cursor: string): Promise<void> {
  await commitChange(['follows'], (db) => markFollowBatchesRead(db, followId, cursor, new Date()));
  await dismissNotification(followId);
}
