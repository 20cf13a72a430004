import type { RecordsResponse } from '@spoorbook/contract';

import type { SqlExecutor } from '~/platform/sqliteTypes';

interface FetchedRecords extends RecordsResponse {
  /** ISO 8601 instant at which the backend returned the records. */
  fetchedAt: string;
}

export async function findFetchedRecords(
  db: SqlExecutor,
  taxonId: string,
): Promise<FetchedRecords | undefined> {
  const [row] = await db.query<{ records_json: string; records_fetched_at: string }>(
    'SELECT records_json, records_fetched_at FROM taxa WHERE id = ? AND records_json IS NOT NULL',
    [taxonId],
  );
  return (
    row && {
      ...(JSON.parse(row.records_json) as RecordsResponse),
      fetchedAt: row.records_fetched_at,
    }
  );
}

/** Does nothing unless the taxon `taxonId` is cached. */
export async function saveFetchedRecords(
  db: SqlExecutor,
  taxonId: string,
  { fetchedAt, ...records }: FetchedRecords,
): Promise<void> {
  await db.execute('UPDATE taxa SET records_json = ?, records_fetched_at = ? WHERE id = ?', [
    JSON.stringify(records),
    fetchedAt,
    taxonId,
  ]);
}
