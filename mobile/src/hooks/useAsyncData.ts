import { useCallback, useEffect, useState } from 'react';

import { type DataTopic, useRevision } from '~/stores/changes';

type AsyncState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; error: unknown; data?: undefined }
  | { status: 'success'; data: Data };

export type AsyncData<Data> = AsyncState<Data> & {
  /** True while the state still belongs to a previous `load` function. */
  isStale: boolean;
  retry: () => void;
};

/**
 * Calls `load`, and again when its identity or one of `topics` changes. The previous data stays
 * available during a reload. `load` must be a module-level function or wrapped in `useCallback`.
 */
export function useAsyncData<Data>(
  load: (signal: AbortSignal) => Promise<Data>,
  topics: readonly DataTopic[] = [],
): AsyncData<Data> {
  const revision = useRevision(topics);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ state: AsyncState<Data>; load: typeof load }>();

  useEffect(() => {
    const controller = new AbortController();
    const storeState = (state: AsyncState<Data>) => {
      if (!controller.signal.aborted) {
        setResult({ state, load });
      }
    };
    load(controller.signal).then(
      (data) => storeState({ status: 'success', data }),
      (error: unknown) => storeState({ status: 'error', error }),
    );
    return () => controller.abort();
  }, [load, revision, retryCount]);

  const retry = useCallback(() => {
    setResult(undefined);
    setRetryCount((count) => count + 1);
  }, []);

  if (result === undefined) {
    return { status: 'loading', isStale: false, retry };
  }
  return { ...result.state, isStale: result.load !== load, retry };
}
