import { MAX_FOLLOWS_PER_INSTALL } from '@spoorbook/contract';

import type { Follow, FollowSummary, FollowSyncState } from '~/lib/follow';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { parseTaxonJson, resolveTaxonId } from './taxa';

export type FollowInsertResult = 'inserted' | 'duplicate' | 'limitReached';

/** Returns every Follow, newest first. */
export async function listFollows(db: SqlExecutor): Promise<FollowSummary[]> {
  const rows = await db.query<Omit<FollowSummary, 'taxon'> & { taxonJson: string }>(
    `SELECT follows.id, taxon_id AS taxonId, centre_lat AS centreLat, centre_lon AS centreLon,
       radius_km AS radiusKm, cursor, last_seen_at AS lastSeenAt, created_at AS createdAt,
       sync_state AS syncState, taxon_json AS taxonJson,
       (SELECT coalesce(sum(record_count), 0) FROM follow_batches
        WHERE follow_id = follows.id AND NOT is_read) AS unreadCount
     FROM follows JOIN taxa ON taxa.id = taxon_id
     ORDER BY created_at DESC, follows.id`,
  );
  return rows.map(({ taxonJson, ...follow }) => ({ ...follow, taxon: parseTaxonJson(taxonJson) }));
}

export async function findFollow(
  db: SqlExecutor,
  followId: string,
): Promise<FollowSummary | undefined> {
  return (await listFollows(db)).find((follow) => follow.id === followId);
}

/** Inserts `follow` as pending, unless one with its id, or with its taxon and area, exists. */
export async function insertFollow(db: SqlExecutor, follow: Follow): Promise<FollowInsertResult> {
  const { id, centreLat, centreLon, radiusKm, cursor, lastSeenAt, createdAt } = follow;
  const taxonId = await resolveTaxonId(db, follow.taxonId);
  const duplicates = await db.query(
    `SELECT id FROM follows
     WHERE id = ? OR (taxon_id, centre_lat, centre_lon, radius_km) = (?, ?, ?, ?)`,
    [id, taxonId, centreLat, centreLon, radiusKm],
  );
  if (duplicates.length > 0) {
    return 'duplicate';
  }
  if ((await db.query('SELECT id FROM follows')).length >= MAX_FOLLOWS_PER_INSTALL) {
    return 'limitReached';
  }
  await db.execute(
    `INSERT INTO follows
       (id, taxon_id, centre_lat, centre_lon, radius_km, cursor, last_seen_at, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, taxonId, centreLat, centreLon, radiusKm, cursor, lastSeenAt, createdAt],
  );
  await clearFollowDeletion(db, id);
  return 'inserted';
}

export async function setFollowSyncState(
  db: SqlExecutor,
  followId: string,
  syncState: FollowSyncState,
): Promise<void> {
  await db.execute('UPDATE follows SET sync_state = ? WHERE id = ?', [syncState, followId]);
}

export async function requeueRejectedFollows(db: SqlExecutor): Promise<void> {
  await db.execute("UPDATE follows SET sync_state = 'pending' WHERE sync_state = 'rejected'");
}

export async function setFollowCursor(
  db: SqlExecutor,
  followId: string,
  cursor: string,
): Promise<void> {
  await db.execute('UPDATE follows SET cursor = ? WHERE id = ?', [cursor, followId]);
}

/** Deletes the Follow and its batches, and records that the backend must delete it too. */
export async function deleteFollowRow(db: SqlExecutor, followId: string): Promise<void> {
  await db.execute('DELETE FROM follows WHERE id = ?', [followId]);
  await db.execute('INSERT OR IGNORE INTO follow_deletions (follow_id) VALUES (?)', [followId]);
}

export async function listDeletedFollowIds(db: SqlExecutor): Promise<string[]> {
  const rows = await db.query<{ follow_id: string }>('SELECT follow_id FROM follow_deletions');
  return rows.map((row) => row.follow_id);
}

export async function clearFollowDeletion(db: SqlExecutor, followId: string): Promise<void> {
  await db.execute('DELETE FROM follow_deletions WHERE follow_id = ?', [followId]);
}
