import { readDatabase } from '~/db/database';
import { findTextSetting, saveSettings } from '~/db/settings';
import { type Area, areaSchema, DEFAULT_RADIUS_KM } from '~/lib/area';

import { commitChange } from './changes';
import { readDevicePosition } from './location';

/** Returns the area that the user last picked on a map, if any. */
export async function loadLastArea(): Promise<Area | undefined> {
  const areaJson = await readDatabase((db) => findTextSetting(db, 'lastArea'));
  return areaJson === undefined ? undefined : areaSchema.parse(JSON.parse(areaJson));
}

/** Returns the last area picked, or else, with location on, the area around the device. */
export async function loadStartingArea(): Promise<Area | undefined> {
  const lastArea = await loadLastArea();
  if (lastArea !== undefined) {
    return lastArea;
  }
  const centre = await readDevicePosition();
  return centre === null ? undefined : { centre, radiusKm: DEFAULT_RADIUS_KM };
}

export function saveLastArea(area: Area): Promise<void> {
  return commitChange(['area'], (db) => saveSettings(db, { lastArea: JSON.stringify(area) }));
}
