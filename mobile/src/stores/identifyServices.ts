import { subscribeToForeground } from '~/platform/appState';

import { showErrorToast } from './errorMessages';
import { startJobScheduler } from './jobScheduler';
import { verifyLocationEnabled } from './location';
import { sweepPhotoStore } from './photos';

function checkLocationPermission(): void {
  verifyLocationEnabled().catch(showErrorToast);
}

/** Sweeps the photo store, then runs the queue and watches the location permission until stopped. */
export function startIdentifyServices(): () => void {
  sweepPhotoStore().catch(showErrorToast);
  checkLocationPermission();
  const stopFunctions = [startJobScheduler(), subscribeToForeground(checkLocationPermission)];
  return () => stopFunctions.forEach((stop) => stop());
}
