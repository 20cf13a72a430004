import type { Area } from '~/lib/area';
import { loadLastArea, loadStartingArea } from '~/stores/lastArea';
import { usePreferenceStore } from '~/stores/preferences';

import { type AsyncData, useAsyncData } from './useAsyncData';

/** Loads the starting area, and again when it or the location setting changes. */
export function useStartingArea(): AsyncData<Area | undefined> {
  const isLocationEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  return useAsyncData(isLocationEnabled ? loadStartingArea : loadLastArea, ['area']);
}
