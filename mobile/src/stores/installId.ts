import { randomUUID } from 'expo-crypto';

import { writeDatabase } from '~/db/database';
import { findTextSetting, saveSettings } from '~/db/settings';

/** Returns the anonymous install ID, which is created on first use and deleted with the database. */
export function getInstallId(): Promise<string> {
  return writeDatabase(async (db) => {
    const storedId = await findTextSetting(db, 'installId');
    if (storedId !== undefined) {
      return storedId;
    }
    const installId = randomUUID();
    await saveSettings(db, { installId });
    return installId;
  });
}
