import type { Readiness } from '@spoorbook/contract';

import { getApiClients } from './apiClients';

const POLL_INTERVALS_MS = { loading: 3000, unavailable: 30_000, unreachable: 30_000 };

export type ModelStatus = Readiness | 'unreachable';

/** Reports the status of the backend's model until it is ready. Returns a function that stops. */
export function watchModelStatus(listener: (status: ModelStatus) => void): () => void {
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function pollStatus(): Promise<void> {
    const health = await getApiClients()
      .identify.getHealth(controller.signal)
      .catch(() => undefined);
    if (controller.signal.aborted) {
      return;
    }
    const status = health?.identify ?? 'unreachable';
    listener(status);
    if (status !== 'ready') {
      timeout = setTimeout(() => void pollStatus(), POLL_INTERVALS_MS[status]);
    }
  }

  void pollStatus();
  return () => {
    controller.abort();
    clearTimeout(timeout);
  };
}
