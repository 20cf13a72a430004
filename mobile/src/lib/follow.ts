import {
  type DatasetCredit,
  type FollowRecord,
  followRecordsResponseSchema,
  followRequestSchema,
  type RecordPoint,
  type Taxon,
} from '@spoorbook/contract';
import { format } from 'date-fns';
import { z } from 'zod';

import type { Area } from './area';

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

export function getFollowArea({ centreLat, centreLon, radiusKm }: Follow): Area {
  return { centre: { lat: centreLat, lon: centreLon }, radiusKm };
}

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

export function countBatchRecords(batches: readonly FollowBatch[]): number {
  return batches.reduce((sum, batch) => sum + batch.response.total, 0);
}

/** Returns each distinct credit of `batches` once. */
export function listBatchCredits(batches: readonly FollowBatch[]): DatasetCredit[] {
  const credits = batches.flatMap((batch) => batch.response.credits);
  return [...new Map(credits.map((credit) => [credit.source + credit.licence, credit])).values()];
}

/** Returns "May 2026", "2026" or, for an undated record, undefined. */
export function formatRecordDate({ year, month }: FollowRecord): string | undefined {
  if (year === null) {
    return undefined;
  }
  return month === null ? String(year) : format(new Date(year, month - 1), 'MMMM yyyy');
}
