import { useCallback } from 'react';

import { type Area, DEFAULT_RADIUS_KM } from '~/lib/area';
import { loadLastArea } from '~/stores/lastArea';
import { readDevicePosition } from '~/stores/location';
import { usePreferenceStore } from '~/stores/preferences';

import { type AsyncData, useAsyncData } from './useAsyncData';

async function loadStartingArea(isLocationEnabled: boolean): Promise<Area | undefined> {
  const lastArea = await loadLastArea();
  if (lastArea !== undefined || !isLocationEnabled) {
    return lastArea;
  }
  const centre = await readDevicePosition();
  return centre === null ? undefined : { centre, radiusKm: DEFAULT_RADIUS_KM };
}

/** Loads the last area picked on a map, or else, with location on, the area around the device. */
export function useStartingArea(): AsyncData<Area | undefined> {
  const isLocationEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  return useAsyncData(
    useCallback(() => loadStartingArea(isLocationEnabled), [isLocationEnabled]),
    ['area'],
  );
}
