import { create } from 'zustand';

import { readDatabase, writeDatabase } from '~/db/database';
import { getPreferences, saveSettings } from '~/db/settings';
import { type Preferences, preferencesSchema } from '~/lib/preferences';

export const usePreferenceStore = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  usePreferenceStore.setState(await readDatabase(getPreferences));
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  await writeDatabase((db) => saveSettings(db, changes));
  await loadPreferences();
}
