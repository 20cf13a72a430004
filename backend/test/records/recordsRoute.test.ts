import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRowAt, type DownloadRow, importRecords } from './support/downloads';
import {
  findTaxonId,
  getRecords,
  KINGDOM_ID,
  RED_FOX_ID,
  setUpRecordsApp,
} from './support/requests';
import { MAX_NAMED_CREDITS } from '../../src/db/datasets';
import { MAX_MAP_POINTS } from '../../src/db/mapCoarsening';
import { MIN_STORED_MAP_RECORD_COUNT } from '../../src/db/recordMaps';

const testApp = setUpRecordsApp();

const DATED_ROWS = [
  { year: 1999, month: 1 },
  { year: 2010, month: 5 },
  createRowAt(48.1, 11.6, { year: 2020, month: 5 }),
  { year: 2020, month: '' },
  { year: '', month: '' },
];

/** Returns rows in `count` different cells. */
function createScatteredRows(count: number): DownloadRow[] {
  return Array.from({ length: count }, (_, index) =>
    createRowAt(40 + Math.floor(index / 100) / 10, 1 + (index % 100) / 10),
  );
}

describe.each([
  { storage: 'aggregated during the request', copyCount: 1 },
  { storage: 'with a stored map', copyCount: MIN_STORED_MAP_RECORD_COUNT / DATED_ROWS.length },
])('GET /taxa/{id}/records of a taxon $storage', ({ copyCount }) => {
  beforeEach(async () => {
    await importRecords(testApp.pool, Array(copyCount).fill(DATED_ROWS).flat());
  });

  it('counts all records by cell', async () => {
    expect(await getRecords(testApp)).toMatchObject({
      points: [
        { lat: 48.1, lon: 11.6, count: copyCount },
        { lat: 52.5, lon: 13.4, count: 4 * copyCount },
      ],
      total: 5 * copyCount,
      cellSizeDegrees: 0.1,
    });
  });

  it.each([
    [{ year_from: 2010 }, 3],
    [{ year_to: 2010 }, 2],
    [{ year_from: 2000, year_to: 2020, months: '1,5' }, 2],
  ])('applies the inclusive filter %o and excludes unknown dates', async (query, expectedCount) => {
    const { points, total } = await getRecords(testApp, RED_FOX_ID, query);

    expect(total).toBe(expectedCount * copyCount);
    expect(points.reduce((sum, { count }) => sum + count, 0)).toBe(total);
  });

  it('applies only the year filter to monthCounts, and no filter to yearRange', async () => {
    expect(await getRecords(testApp, RED_FOX_ID, { year_from: 2000, months: '7' })).toMatchObject({
      monthCounts: [0, 0, 0, 0, 2 * copyCount, 0, 0, 0, 0, 0, 0, 0],
      yearRange: { from: 1999, to: 2020 },
    });
  });

  it('includes a later import of a sibling species in the ancestors only', async () => {
    await importRecords(testApp.pool, [{ species: 'Vulpes lagopus' }]);

    const taxonIds = [RED_FOX_ID, await findTaxonId(testApp, 'Vulpes'), KINGDOM_ID];
    const responses = await Promise.all(taxonIds.map((id) => getRecords(testApp, id)));

    expect(responses.map(({ total }) => total - 5 * copyCount)).toEqual([0, 1, 1]);
  });

  it('includes a later import of the same species', async () => {
    await importRecords(testApp.pool, [{ datasetKey: 'second' }]);

    const { total, credits } = await getRecords(testApp);

    expect([total, credits.length]).toEqual([5 * copyCount + 1, 2]);
  });
});

describe('GET /taxa/{id}/records', () => {
  it('returns an empty map for a taxon without records', async () => {
    expect(await getRecords(testApp)).toEqual({
      points: [],
      total: 0,
      cellSizeDegrees: 0.1,
      monthCounts: Array(12).fill(0),
      yearRange: null,
      credits: [],
    });
  });

  it.each([MAX_MAP_POINTS, MIN_STORED_MAP_RECORD_COUNT])(
    'coarsens %i cells and keeps a distant record',
    async (cellCount) => {
      await importRecords(testApp.pool, [
        ...createScatteredRows(cellCount),
        createRowAt(-35.3, 149.1),
      ]);

      const { points, cellSizeDegrees } = await getRecords(testApp, KINGDOM_ID);

      expect(cellSizeDegrees).toBeGreaterThan(0.1);
      expect(points.length).toBeLessThanOrEqual(MAX_MAP_POINTS);
      expect(points.reduce((sum, { count }) => sum + count, 0)).toBe(cellCount + 1);
      expect(points).toContainEqual({
        lat: expect.closeTo(-35.3, 0),
        lon: expect.closeTo(149.1, 0),
        count: 1,
      });
    },
  );

  it('summarises the data sets past the limit of named credits', async () => {
    const rows = Array.from({ length: MAX_NAMED_CREDITS + 3 }, (_, index) => ({
      datasetKey: `key-${index}`,
    }));
    await importRecords(testApp.pool, rows);

    const { credits } = await getRecords(testApp);

    expect(credits.slice(MAX_NAMED_CREDITS)).toEqual([
      { source: '3 more data sets', licence: 'CC BY 4.0' },
    ]);
  });

  it.each(['months=13', 'months=May', 'year_from=2020&year_to=2010'])(
    'rejects %s',
    async (query) => {
      await request(testApp.app).get(`/taxa/${RED_FOX_ID}/records?${query}`).expect(400);
    },
  );

  it('returns 404 for an unknown taxon', async () => {
    await request(testApp.app).get('/taxa/1/records').expect(404);
  });
});
