import type { FollowRecordsResponse } from '@spoorbook/contract';

import type { FollowBatch } from '~/lib/follow';
import type { SqlExecutor } from '~/platform/sqliteTypes';

/** Returns the batches of a Follow, newest first. */
export async function listFollowBatches(db: SqlExecutor, followId: string): Promise<FollowBatch[]> {
  const rows = await db.query<{ received_at: string; is_read: number; response_json: string }>(
    `SELECT received_at, is_read, response_json FROM follow_batches
     WHERE follow_id = ? ORDER BY cursor DESC`,
    [followId],
  );
  return rows.map((row) => ({
    receivedAt: row.received_at,
    isRead: row.is_read === 1,
    response: JSON.parse(row.response_json) as FollowRecordsResponse,
  }));
}

/** Inserts nothing if the Follow has been deleted. */
export async function insertFollowBatches(
  db: SqlExecutor,
  followId: string,
  batches: readonly FollowBatch[],
): Promise<void> {
  for (const { receivedAt, isRead, response } of batches) {
    await db.execute(
      `INSERT OR IGNORE INTO follow_batches
         (follow_id, cursor, received_at, is_read, record_count, response_json)
       SELECT id, ?, ?, ?, ?, ? FROM follows WHERE id = ?`,
      [
        response.cursor,
        receivedAt,
        Number(isRead),
        response.total,
        JSON.stringify(response),
        followId,
      ],
    );
  }
}

/** Marks the batches up to and including `cursor` as read. */
export async function markFollowBatchesRead(
  db: SqlExecutor,
  followId: string,
  cursor: string,
  now: Date,
): Promise<void> {
  await db.execute('UPDATE follow_batches SET is_read = 1 WHERE follow_id = ? AND cursor <= ?', [
    followId,
    cursor,
  ]);
  await db.execute('UPDATE follows SET last_seen_at = ? WHERE id = ?', [
    now.toISOString(),
    followId,
  ]);
}
