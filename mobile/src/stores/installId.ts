import { randomUUID } from 'expo-crypto';

import { readDatabase, writeDatabase } from '~/db/database';
import { findTextSetting, saveSettings } from '~/db/settings';
import type { SqlExecutor } from '~/platform/sqliteTypes';

async function findOrCreateInstallId(db: SqlExecutor): Promise<string> {
  const storedId = await findTextSetting(db, 'installId');
  if (storedId !== undefined) {
    return storedId;
  }
  const installId = randomUUID();
  await saveSettings(db, { installId });
  return installId;
}

/** Returns the anonymous install ID, which is created on first use and deleted with the database. */
export function getInstallId(): Promise<string> {
  return writeDatabase(findOrCreateInstallId);
}

/** Returns the install ID, and records that the backend may hold rows for it from now on. */
export function getInstallIdForRequest(): Promise<string> {
  return writeDatabase(async (db) => {
    const sentInstallId = await findOrCreateInstallId(db);
    await saveSettings(db, { sentInstallId });
    return sentInstallId;
  });
}

/** Returns the install ID if it has ever been used in a request. */
export function findSentInstallId(): Promise<string | undefined> {
  return readDatabase((db) => findTextSetting(db, 'sentInstallId'));
}
