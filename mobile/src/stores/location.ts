import type { Position } from '@spoorbook/contract';

import { clearUnsentPositions } from '~/db/jobs';
import { saveSettings } from '~/db/settings';
import {
  hasLocationPermission,
  readCoarsePosition,
  requestLocationPermission,
} from '~/platform/location';

import { commitChange } from './changes';
import { loadPreferences, usePreferenceStore } from './preferences';

/** Resolves to the new setting, which is false if the user denies the permission. */
export async function setLocationEnabled(isEnabled: boolean): Promise<boolean> {
  const locationEnabled = isEnabled && (await requestLocationPermission());
  await commitChange(['jobs'], async (db) => {
    await saveSettings(db, { locationEnabled });
    if (!locationEnabled) {
      await clearUnsentPositions(db);
    }
  });
  await loadPreferences();
  return locationEnabled;
}

/** Returns the setting, after turning it off if the permission has been revoked. Never prompts. */
export async function verifyLocationEnabled(): Promise<boolean> {
  if (!usePreferenceStore.getState().locationEnabled) {
    return false;
  }
  return (await hasLocationPermission()) || setLocationEnabled(false);
}

/** Returns the device's position on the 0.1° grid, or null if location is off or unavailable. */
export async function readDevicePosition(): Promise<Position | null> {
  return (await verifyLocationEnabled()) ? readCoarsePosition() : null;
}
