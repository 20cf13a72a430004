import type { DatasetCredit } from '@spoorbook/contract';

import type { Queryable } from './pool';

export const MAX_NAMED_CREDITS = 200;

/**
 * Returns the credits of `datasetKeys` in the given order. Data sets after the first
 * MAX_NAMED_CREDITS are counted in one credit for each licence.
 */
export async function listDatasetCredits(
  db: Queryable,
  datasetKeys: readonly number[],
): Promise<DatasetCredit[]> {
  const { rows } = await db.query<DatasetCredit>(
    `SELECT licence,
       CASE WHEN count(*) = 1 THEN min(source) ELSE count(*) || ' more data sets' END AS source
     FROM unnest($1::integer[]) WITH ORDINALITY AS requested (dataset_key, position)
     JOIN datasets USING (dataset_key)
     GROUP BY least(position, $2 + 1), licence
     ORDER BY min(position)`,
    [datasetKeys, MAX_NAMED_CREDITS],
  );
  return rows;
}
