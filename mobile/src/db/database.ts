import { createSerialQueue } from '~/lib/serialQueue';
import { openSqliteConnection } from '~/platform/sqlite';
import type { SqlExecutor, SqliteConnection } from '~/platform/sqliteTypes';

import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

const DATABASE_FILE_NAME = 'spoorbook.db';

/** Must not call `readDatabase` or `writeDatabase`: a nested call waits for its caller. */
export type DatabaseWork<Result> = (db: SqlExecutor) => Promise<Result>;

// All access is serialized, so a read never observes another caller's uncommitted writes.
const enqueueTask = createSerialQueue();
let connection: SqliteConnection | undefined;
let isMigrated = false;

async function getMigratedConnection(): Promise<SqliteConnection> {
  connection ??= await openSqliteConnection(DATABASE_FILE_NAME);
  if (!isMigrated) {
    await connection.execute('PRAGMA foreign_keys = ON');
    // 16 MB. With the default 2 MB, each search of a large Dex reads its index from disk again.
    await connection.execute('PRAGMA cache_size = -16000');
    await applyMigrations(connection, MIGRATIONS);
    isMigrated = true;
  }
  return connection;
}

export function readDatabase<Result>(work: DatabaseWork<Result>): Promise<Result> {
  return enqueueTask(async () => work(await getMigratedConnection()));
}

/** Runs `work` in a transaction. */
export function writeDatabase<Result>(work: DatabaseWork<Result>): Promise<Result> {
  return enqueueTask(async () => runTransaction(await getMigratedConnection(), work));
}

/** Deletes the database file. The next access creates an empty database. */
export function deleteDatabase(): Promise<void> {
  return enqueueTask(async () => {
    const openConnection = connection ?? (await openSqliteConnection(DATABASE_FILE_NAME));
    connection = undefined;
    isMigrated = false;
    await openConnection.deleteFile();
  });
}
