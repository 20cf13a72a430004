import type { FollowRecord, FollowRequest } from '@spoorbook/contract';

import type { FollowApi } from '~/api/followApi';

import { SAMPLE_TAXA } from './taxa';
import type { StandInTransport } from './transport';

/** The index time of the one import that the stand-in holds. */
const SAMPLE_CURSOR = '2026-01-01T00:00:00.000Z';

function listSampleRecords(follow: FollowRequest | undefined, since = ''): FollowRecord[] {
  if (follow === undefined || since >= SAMPLE_CURSOR) {
    return [];
  }
  const cell = { taxonId: follow.taxonId, lat: follow.centreLat, lon: follow.centreLon };
  return [
    { ...cell, year: 2025, month: 11, count: 2 },
    { ...cell, year: 2025, month: 6, count: 1 },
  ];
}

function countRecords(records: FollowRecord[]): number {
  return records.reduce((sum, record) => sum + record.count, 0);
}

/** Keeps follows in memory, and gives each one three new records at its centre, once. */
export function createStandInFollowApi(transport: StandInTransport): FollowApi {
  const followsById = new Map<string, FollowRequest>();
  return {
    putFollow: (followId, follow, installId) =>
      transport.sendRequest(
        'putFollow',
        { followId, ...follow, installId },
        new AbortController().signal,
        () => void followsById.set(followId, follow),
      ),
    deleteFollow: (followId, { installId, signal }) =>
      transport.sendRequest(
        'deleteFollow',
        { followId, installId },
        signal,
        () => void followsById.delete(followId),
      ),
    deleteAllFollows: ({ installId, signal }) =>
      transport.sendRequest('deleteAllFollows', { installId }, signal, () => followsById.clear()),
    getUpdates: (since, { installId, signal }) =>
      transport.sendRequest('getUpdates', { since, installId }, signal, () => ({
        updates: [...followsById].map(([followId, follow]) => ({
          followId,
          newCount: countRecords(listSampleRecords(follow, since)),
        })),
        cursor: SAMPLE_CURSOR,
      })),
    getFollowRecords: (followId, since, { installId, signal }) =>
      transport.sendRequest('getFollowRecords', { followId, since, installId }, signal, () => {
        const follow = followsById.get(followId);
        const records = listSampleRecords(follow, since);
        const total = countRecords(records);
        const taxa = SAMPLE_TAXA.filter((taxon) => taxon.id === follow?.taxonId);
        return {
          records,
          points: records.slice(0, 1).map(({ lat, lon }) => ({ lat, lon, count: total })),
          total,
          taxa: Object.fromEntries(taxa.map((taxon) => [taxon.id, taxon])),
          credits: [{ source: 'Sample records', licence: 'CC0 1.0' }],
          cursor: SAMPLE_CURSOR,
        };
      }),
  };
}
