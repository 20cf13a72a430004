import { exploreResponseSchema, recordsResponseSchema } from '@spoorbook/contract';
import request from 'supertest';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { createTestApp, type TestApp } from '../../support/testApp';

export const RED_FOX_ID = '180604';
export const KINGDOM_ID = '202423';

const RECORD_TABLES = [
  'record_imports',
  'datasets',
  'record_identifiers',
  'record_blocks',
  'recorded_taxa',
  'record_tiles',
  'record_map_months',
  'record_maps',
  'follows',
];

/** Returns an app that is ready in the file's tests. Each test starts with no records or follows. */
export function setUpRecordsApp(): TestApp {
  // beforeAll assigns the properties.
  const testApp = {} as TestApp;
  beforeAll(async () => {
    Object.assign(testApp, await createTestApp());
  });
  afterEach(() => testApp.pool.query(RECORD_TABLES.map((name) => `DELETE FROM ${name};`).join('')));
  afterAll(() => testApp.close());
  return testApp;
}

/** Returns every row of the record and follow tables as text. */
export async function dumpRecordTables({ pool }: TestApp): Promise<string> {
  const queries = RECORD_TABLES.map((name) => `SELECT ${name}::text AS text FROM ${name}`);
  const { rows } = await pool.query(`${queries.join(' UNION ALL ')} ORDER BY text`);
  return rows.map((row) => row.text).join('\n');
}

export async function findTaxonId({ pool }: TestApp, scientificName: string): Promise<string> {
  const { rows } = await pool.query('SELECT id FROM taxa WHERE scientific_name = $1', [
    scientificName,
  ]);
  return rows[0].id;
}

export async function getRecords({ app }: TestApp, taxonId = RED_FOX_ID, query = {}) {
  const response = await request(app).get(`/taxa/${taxonId}/records`).query(query).expect(200);
  return recordsResponseSchema.parse(response.body);
}

/** The default query is Berlin in May. `counts` has the names and counts of `taxa`. */
export async function getExplore({ app }: TestApp, query = {}) {
  const response = await request(app)
    .get('/explore')
    .query({ month: 5, lat: 52.5, lon: 13.4, radiusKm: 50, ...query })
    .expect(200);
  const body = exploreResponseSchema.parse(response.body);
  const counts = body.taxa.map(({ taxon, recordCount }) => [taxon.scientificName, recordCount]);
  return { ...body, counts };
}
