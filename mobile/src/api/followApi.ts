import {
  type FollowRecordsResponse,
  followRecordsResponseSchema,
  type FollowRequest,
  type FollowUpdatesResponse,
  followUpdatesResponseSchema,
  INSTALL_ID_HEADER,
} from '@spoorbook/contract';
import { z } from 'zod';

import type { SendRequest } from './httpClient';

interface InstallOptions {
  installId: string;
  signal: AbortSignal;
}

/** `since` is the `cursor` of an earlier response. */
export interface FollowApi {
  /** Takes no signal: the backend could apply an aborted request after a later deletion. */
  putFollow(followId: string, follow: FollowRequest, installId: string): Promise<void>;
  deleteFollow(followId: string, options: InstallOptions): Promise<void>;
  deleteAllFollows(options: InstallOptions): Promise<void>;
  getUpdates(since: string | undefined, options: InstallOptions): Promise<FollowUpdatesResponse>;
  getFollowRecords(
    followId: string,
    since: string | undefined,
    options: InstallOptions,
  ): Promise<FollowRecordsResponse>;
}

/** Requiring an empty body keeps a captive portal's 200 page from counting as a confirmation. */
const emptyBodySchema = z.literal('').transform(() => undefined);

function toRequestConfig({ installId, signal }: InstallOptions) {
  return { headers: { [INSTALL_ID_HEADER]: installId }, signal };
}

function getFollowPath(followId: string): string {
  return `/follows/${encodeURIComponent(followId)}`;
}

export function createFollowApi(sendRequest: SendRequest): FollowApi {
  return {
    putFollow: (followId, follow, installId) =>
      sendRequest(
        {
          method: 'PUT',
          url: getFollowPath(followId),
          data: follow,
          headers: { [INSTALL_ID_HEADER]: installId },
        },
        emptyBodySchema,
      ),
    deleteFollow: (followId, options) =>
      sendRequest(
        { method: 'DELETE', url: getFollowPath(followId), ...toRequestConfig(options) },
        emptyBodySchema,
      ),
    deleteAllFollows: (options) =>
      sendRequest(
        { method: 'DELETE', url: '/follows', ...toRequestConfig(options) },
        emptyBodySchema,
      ),
    getUpdates: (since, options) =>
      sendRequest(
        { url: '/follows/updates', params: { since }, ...toRequestConfig(options) },
        followUpdatesResponseSchema,
      ),
    getFollowRecords: (followId, since, options) =>
      sendRequest(
        {
          url: `${getFollowPath(followId)}/records`,
          params: { since },
          ...toRequestConfig(options),
        },
        followRecordsResponseSchema,
      ),
  };
}
