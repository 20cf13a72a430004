import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DatabaseLockedError } from '~/lib/storageErrors';

import type { SqliteConnection } from './sqliteTypes';

/** After a reload, the previous page can hold the lock for a short time. */
const LOCK_TIMEOUT_MS = 2000;

let hasTabLock = false;

/** Acquires a Web Lock that this tab holds until it closes. */
function acquireTabLock(lockName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(lockName, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseLockedError(`Another tab holds the lock ${lockName}`)));
  });
}

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  if (!hasTabLock) {
    await acquireTabLock(fileName);
    hasTabLock = true;
    // Asks the browser not to evict the Dex under storage pressure.
    void navigator.storage.persist();
  }
  const database = await openDatabaseAsync(fileName);
  return {
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    execute: async (sql, parameters = []) => {
      const { changes } = await database.runAsync(sql, parameters);
      return changes;
    },
    deleteFile: async () => {
      await database.closeAsync();
      await deleteDatabaseAsync(fileName);
    },
  };
}
