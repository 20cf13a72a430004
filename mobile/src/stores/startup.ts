import { startDayRolloverMonitor } from './dayRollover';
import { startFollowChecks } from './followChecks';
import { startIdentifyServices } from './identifyServices';
import { loadNetworkState, startNetworkMonitor } from './network';
import { loadPreferences } from './preferences';
import { resumeWipe, startPrivacyServices } from './wipe';

/** Opens and migrates the database, and loads the state that the other stores read. */
export async function openStorage(): Promise<void> {
  await resumeWipe();
  await Promise.all([loadPreferences(), loadNetworkState()]);
}

/** Starts the timers and listeners of the mounted app. Returns a function that stops them. */
export function startForegroundServices(): () => void {
  const stopFunctions = [
    startNetworkMonitor(),
    startIdentifyServices(),
    startDayRolloverMonitor(),
    startFollowChecks(),
    startPrivacyServices(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
