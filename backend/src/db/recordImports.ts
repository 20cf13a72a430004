import { type Queryable, querySingleRow } from './pool';

/** The imports with `afterKey < import_key <= lastKey`. */
export interface ImportRange {
  afterKey: number;
  lastKey: number;
  /** Index time of the import `lastKey`, or the Unix epoch if there is no import. */
  lastIndexedAt: Date;
}

/**
 * Returns the range of committed imports indexed after `since`. An import that commits later has a
 * greater key and index time, so it is outside this range and inside the next one.
 */
export function getImportRange(db: Queryable, since: Date): Promise<ImportRange> {
  return querySingleRow(
    db,
    `SELECT coalesce(max(import_key) FILTER (WHERE indexed_at <= $1), 0) AS "afterKey",
       coalesce(max(import_key), 0) AS "lastKey",
       coalesce(max(indexed_at), 'epoch') AS "lastIndexedAt"
     FROM record_imports`,
    [since],
  );
}

/**
 * Adds an import and returns its key. The transaction must hold the catalogue lock. The index time
 * is greater than every earlier one, even if the server's clock was set back.
 */
export async function addRecordImport(db: Queryable): Promise<number> {
  const { importKey } = await querySingleRow<{ importKey: number }>(
    db,
    `INSERT INTO record_imports (import_key, indexed_at)
     SELECT coalesce(max(import_key), 0) + 1,
       greatest(clock_timestamp(), max(indexed_at) + interval '1 millisecond')
     FROM record_imports
     RETURNING import_key AS "importKey"`,
  );
  return importKey;
}
