import type { FollowApi } from '~/api/followApi';

import type { StandInTransport } from './transport';

const SAMPLE_CURSOR = '2026-01-01T00:00:00.000Z';

export function createStandInFollowApi(transport: StandInTransport): FollowApi {
  return {
    putFollow: (followId, follow, { installId, signal }) =>
      transport.sendRequest(
        'putFollow',
        { followId, ...follow, installId },
        signal,
        () => undefined,
      ),
    deleteFollow: (followId, { installId, signal }) =>
      transport.sendRequest('deleteFollow', { followId, installId }, signal, () => undefined),
    deleteAllFollows: ({ installId, signal }) =>
      transport.sendRequest('deleteAllFollows', { installId }, signal, () => undefined),
    getUpdates: (since, { installId, signal }) =>
      transport.sendRequest('getUpdates', { since, installId }, signal, () => ({
        updates: [],
        cursor: SAMPLE_CURSOR,
      })),
    getFollowRecords: (followId, since, { installId, signal }) =>
      transport.sendRequest('getFollowRecords', { followId, since, installId }, signal, () => ({
        records: [],
        points: [],
        total: 0,
        taxa: {},
        credits: [],
        cursor: SAMPLE_CURSOR,
      })),
  };
}
