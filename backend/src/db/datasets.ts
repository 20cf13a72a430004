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

export interface Dataset extends DatasetCredit {
  key: number;
  externalId: string;
}

export async function listDatasets(db: Queryable): Promise<Dataset[]> {
  const { rows } = await db.query<Dataset>(
    `SELECT dataset_key AS key, external_id AS "externalId", licence, source
     FROM datasets ORDER BY dataset_key`,
  );
  return rows;
}

export async function upsertDatasets(db: Queryable, datasets: readonly Dataset[]): Promise<void> {
  await db.query(
    `INSERT INTO datasets (dataset_key, external_id, licence, source)
     SELECT * FROM json_to_recordset($1) AS (key integer, "externalId" text, licence text, source text)
     ON CONFLICT (dataset_key) DO UPDATE SET source = excluded.source
     WHERE datasets.source <> excluded.source`,
    [JSON.stringify(datasets)],
  );
}
