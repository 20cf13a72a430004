import { readDatabase } from '~/db/database';
import { findTextSetting, saveSettings } from '~/db/settings';
import { type Area, areaSchema } from '~/lib/area';

import { commitChange } from './changes';

/** Returns the area that the user last picked on a map, if any. */
export async function loadLastArea(): Promise<Area | undefined> {
  const areaJson = await readDatabase((db) => findTextSetting(db, 'lastArea'));
  return areaJson === undefined ? undefined : areaSchema.parse(JSON.parse(areaJson));
}

export function saveLastArea(area: Area): Promise<void> {
  return commitChange(['area'], (db) => saveSettings(db, { lastArea: JSON.stringify(area) }));
}
