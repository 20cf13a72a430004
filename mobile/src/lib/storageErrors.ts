/** Another browser tab holds the database, which only one tab can open. */
export class DatabaseLockedError extends Error {}

/** Matches the out-of-space errors of SQLite, Android, iOS and the browser's file system. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|QuotaExceeded/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
