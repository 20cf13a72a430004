import { subscribeToForeground } from '~/platform/appState';

import { subscribeToReconnect } from './network';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Calls `task` now, every minute, on reconnection and on return to the foreground. `task` must not
 * reject. Returns a function that stops the loop.
 */
export function startRetryLoop(task: () => Promise<void>): () => void {
  const runTask = () => void task();
  const interval = setInterval(runTask, RETRY_INTERVAL_MS);
  const unsubscribeFunctions = [subscribeToReconnect(runTask), subscribeToForeground(runTask)];
  runTask();
  return () => {
    clearInterval(interval);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
