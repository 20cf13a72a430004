import { startIdentifyServices } from './identifyServices';
import { loadNetworkState, startNetworkMonitor } from './network';
import { loadPreferences } from './preferences';

/** Opens and migrates the database, and loads the state that the other stores read. */
export async function openStorage(): Promise<void> {
  await Promise.all([loadPreferences(), loadNetworkState()]);
}

/** Starts the timers and listeners of the mounted app. Returns a function that stops them. */
export function startForegroundServices(): () => void {
  const stopFunctions = [startNetworkMonitor(), startIdentifyServices()];
  return () => stopFunctions.forEach((stop) => stop());
}
