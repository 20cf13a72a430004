import { createSerialQueue } from '~/lib/serialQueue';
import { scheduleBackgroundTask } from '~/platform/backgroundTask';
import { cacheAppForOfflineUse } from '~/platform/offlineCache';

import { startDayRolloverMonitor } from './dayRollover';
import { logUnexpectedError } from './errorMessages';
import { startFollowChecks } from './followChecks';
import { startIdentifyServices } from './identifyServices';
import { loadNetworkState, startNetworkMonitor } from './network';
import { loadPreferences } from './preferences';
import { startWidgetUpdates } from './widgets';
import { resumeWipe, startPrivacyServices } from './wipe';

/** The app and a headless task can start together, and only one of them may resume a wipe. */
const enqueueWipeResumption = createSerialQueue();

/** Opens and migrates the database, and loads the state that the other stores read. */
export async function openStorage(): Promise<void> {
  await enqueueWipeResumption(resumeWipe);
  await Promise.all([loadPreferences(), loadNetworkState()]);
}

/** Starts the timers and listeners of the mounted app. Returns a function that stops them. */
export function startForegroundServices(): () => void {
  scheduleBackgroundTask().catch(logUnexpectedError);
  cacheAppForOfflineUse().catch(logUnexpectedError);
  const stopFunctions = [
    startNetworkMonitor(),
    startIdentifyServices(),
    startDayRolloverMonitor(),
    startFollowChecks(),
    startPrivacyServices(),
    startWidgetUpdates(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
