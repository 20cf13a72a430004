import {
  followRecordsResponseSchema,
  followRequestSchema,
  type RecordPoint,
  type Taxon,
} from '@spoorbook/contract';
import { z } from 'zod';

const CHECK_INTERVAL_MS = 12 * 60 * 60 * 1000;

export const followSchema = followRequestSchema.extend({
  id: z.uuid(),
  /** The backend cursor up to which records have been received. Null before the first check. */
  cursor: followRecordsResponseSchema.shape.cursor.nullable(),
  lastSeenAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Follow = z.infer<typeof followSchema>;

/** `pending`: not yet sent to the backend. `rejected`: the backend refused it. */
export type FollowSyncState = 'pending' | 'synced' | 'rejected';

export interface FollowSummary extends Follow {
  taxon: Taxon;
  syncState: FollowSyncState;
  unreadCount: number;
}

/** The records that one request returned for a Follow. Batches of a Follow do not overlap. */
export const followBatchSchema = z.object({
  receivedAt: z.iso.datetime(),
  isRead: z.boolean(),
  response: followRecordsResponseSchema,
});
export type FollowBatch = z.infer<typeof followBatchSchema>;

export function isCheckDue(lastCheckedAt: string | undefined, now: Date): boolean {
  if (lastCheckedAt === undefined) {
    return true;
  }
  const elapsedMs = now.getTime() - Date.parse(lastCheckedAt);
  // `elapsedMs` is negative after the clock has been set back.
  return elapsedMs < 0 || elapsedMs >= CHECK_INTERVAL_MS;
}

/** Returns a `since` value that skips no record of any of `follows`. */
export function getEarliestCursor(follows: readonly Follow[]): string | undefined {
  const cursors = follows.map((follow) => follow.cursor);
  if (!cursors.every((cursor) => cursor !== null)) {
    return undefined;
  }
  return cursors.sort((left, right) => Date.parse(left) - Date.parse(right))[0];
}

/** Returns one point for each position in `batches`, with the counts summed. */
export function mergeBatchPoints(batches: readonly FollowBatch[]): RecordPoint[] {
  const pointsByPosition = new Map<string, RecordPoint>();
  for (const point of batches.flatMap((batch) => batch.response.points)) {
    const positionKey = `${point.lat},${point.lon}`;
    const previousCount = pointsByPosition.get(positionKey)?.count ?? 0;
    pointsByPosition.set(positionKey, { ...point, count: previousCount + point.count });
  }
  return [...pointsByPosition.values()];
}
