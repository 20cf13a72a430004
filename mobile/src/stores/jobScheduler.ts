import { readDatabase } from '~/db/database';
import { clearBackoffDelays, findEarliestAttemptTime } from '~/db/jobSchedules';
import { subscribeToForeground } from '~/platform/appState';

import { commitChange, subscribeToChanges } from './changes';
import { showErrorToast } from './errorMessages';
import { abortAllSends, sendDueJobs } from './jobSender';
import { subscribeToReconnect, useNetworkStore } from './network';

/** Sends each Job when it becomes due, while the app is open. Returns a function that stops it. */
export function startJobScheduler(): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function scheduleNextSend(): Promise<void> {
    const attemptTime = await readDatabase(findEarliestAttemptTime);
    clearTimeout(timeout);
    if (attemptTime !== undefined && useNetworkStore.getState().isOnline && !isStopped) {
      timeout = setTimeout(sendJobs, Math.max(attemptTime - Date.now(), 0));
    }
  }

  function sendJobs(): void {
    if (!isStopped) {
      sendDueJobs().then(scheduleNextSend).catch(showErrorToast);
    }
  }

  const unsubscribeFunctions = [
    subscribeToChanges(['jobs'], () => void scheduleNextSend().catch(showErrorToast)),
    subscribeToReconnect(
      () => void commitChange(['jobs'], clearBackoffDelays).then(sendJobs, showErrorToast),
    ),
    // A request on a lost connection would otherwise occupy its worker until the timeout.
    useNetworkStore.subscribe(({ isOnline }) => {
      if (!isOnline) {
        abortAllSends();
      }
    }),
    // Timers do not run while the app is suspended.
    subscribeToForeground(sendJobs),
  ];
  sendJobs();

  return () => {
    isStopped = true;
    clearTimeout(timeout);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
