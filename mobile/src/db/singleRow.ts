import type { SqlExecutor, SqlValue } from '~/platform/sqliteTypes';

/** Runs a query that always returns one row, such as an aggregate. */
export async function querySingleRow<Row>(
  db: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await db.query<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row but received none from: ${sql}`);
  }
  return row;
}
