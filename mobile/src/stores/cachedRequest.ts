import { type DatabaseWork, readDatabase } from '~/db/database';
import { RequestError } from '~/lib/requestError';
import { isDiskFullError } from '~/lib/storageErrors';

import { useNetworkStore } from './network';
import { getWipeSignal } from './wipeSignal';

type Fetched<Response> = Response & { fetchedAt: string };

export type CacheableResponse<Response> = Fetched<Response> & {
  /** True when the data is the copy stored at `fetchedAt`, and not a new response. */
  isCached: boolean;
};

interface CachedRequest<Response> {
  sendRequest: () => Promise<Response>;
  saveCopy: (response: Fetched<Response>) => Promise<void>;
  findCopy: DatabaseWork<Fetched<Response> | undefined>;
}

/** Calls `sendRequest`, or rejects at once if the device is offline. */
export async function sendIfOnline<Response>(
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  if (!useNetworkStore.getState().isOnline) {
    throw new RequestError({ reason: 'network', message: 'The device is offline' });
  }
  return sendRequest();
}

async function fetchAndCache<Response>({
  sendRequest,
  saveCopy,
}: CachedRequest<Response>): Promise<Fetched<Response>> {
  const wipeSignal = getWipeSignal();
  const response = { ...(await sendIfOnline(sendRequest)), fetchedAt: new Date().toISOString() };
  if (!wipeSignal.aborted) {
    await saveCopy(response).catch((error: unknown) => {
      // The response is still usable when there is no space to cache it.
      if (!isDiskFullError(error)) {
        throw error;
      }
    });
  }
  return response;
}

/**
 * Sends the request and caches its response. If the request fails, returns the cached copy, or
 * rejects with the request's error when there is none.
 */
export async function sendCachedRequest<Response>(
  request: CachedRequest<Response>,
): Promise<CacheableResponse<Response>> {
  try {
    return { ...(await fetchAndCache(request)), isCached: false };
  } catch (error) {
    const copy = await readDatabase(request.findCopy);
    if (copy === undefined) {
      throw error;
    }
    return { ...copy, isCached: true };
  }
}
