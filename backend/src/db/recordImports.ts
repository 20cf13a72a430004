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
