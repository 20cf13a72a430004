import request from 'supertest';
import { describe, expect, it } from 'vitest';

import { createRowAt, importRecords } from './support/downloads';
import { getExplore, setUpRecordsApp } from './support/requests';
import { MAX_EXPLORE_TAXA } from '../../src/services/records';

const testApp = setUpRecordsApp();

const WOLF = { species: 'Canis lupus' };
const ADDER = { species: 'Vipera berus' };
const EARTHWORM = { species: 'Lumbricus terrestris' };

describe('GET /explore', () => {
  it('sorts the species of the month by record count', async () => {
    await importRecords(testApp.pool, [{}, { month: 6 }, { month: '' }, WOLF, WOLF]);

    expect((await getExplore(testApp)).counts).toEqual([
      ['Canis lupus', 2],
      ['Vulpes vulpes', 1],
    ]);
  });

  it('adds up the records of several imports', async () => {
    await importRecords(testApp.pool, [{}]);
    await importRecords(testApp.pool, [{}, {}]);

    expect((await getExplore(testApp)).counts).toEqual([['Vulpes vulpes', 3]]);
  });

  it.each([
    { area: 'at the edge', lat: 52.5, lon: 13.4, inside: [52.9, 13.4], outside: [52.9, 13.9] },
    { area: 'across 180°', lat: -17, lon: 179.9, inside: [-17, -179.7], outside: [-17, -179.6] },
    { area: 'across the pole', lat: 89.8, lon: 0, inside: [89.8, 180], outside: [89.7, 180] },
  ])('counts only records inside the circle $area', async ({ lat, lon, inside, outside }) => {
    await importRecords(testApp.pool, [
      createRowAt(inside[0], inside[1]),
      createRowAt(outside[0], outside[1], WOLF),
    ]);

    expect((await getExplore(testApp, { lat, lon })).counts).toEqual([['Vulpes vulpes', 1]]);
  });

  it('reports records of the area in another month', async () => {
    await importRecords(testApp.pool, [{ month: 6 }]);

    expect(await getExplore(testApp)).toMatchObject({ taxa: [], hasAreaRecords: true });
  });

  it('reports an area without records', async () => {
    await importRecords(testApp.pool, [createRowAt(52.9, 13.9)]);

    expect(await getExplore(testApp)).toMatchObject({ taxa: [], hasAreaRecords: false });
  });

  it('credits only the data sets of the counted records', async () => {
    await importRecords(testApp.pool, [{ datasetKey: 'may' }, { datasetKey: 'june', month: 6 }]);

    expect((await getExplore(testApp)).credits).toEqual([
      { source: 'https://www.gbif.org/dataset/may', licence: 'CC BY 4.0' },
    ]);
  });

  it('truncates the list and reports the number of matching species', async () => {
    const { rows } = await testApp.pool.query(
      `SELECT scientific_name AS species FROM taxa WHERE rank = 'species' ORDER BY 1 LIMIT $1`,
      [MAX_EXPLORE_TAXA + 5],
    );
    await importRecords(testApp.pool, rows);

    const { taxa, taxonCount } = await getExplore(testApp);

    expect([taxa.length, taxonCount]).toEqual([MAX_EXPLORE_TAXA, MAX_EXPLORE_TAXA + 5]);
  });

  it.each([
    ['mammals', 'Canis lupus'],
    ['reptiles', 'Vipera berus'],
    ['other', 'Lumbricus terrestris'],
  ])('lists and counts only the group %s', async (group, expectedName) => {
    await importRecords(testApp.pool, [WOLF, ADDER, EARTHWORM]);

    expect(await getExplore(testApp, { group })).toMatchObject({
      counts: [[expectedName, 1]],
      taxonCount: 1,
    });
  });

  it('filters by group before it truncates the list', async () => {
    const { rows: commonSpecies } = await testApp.pool.query(
      `SELECT scientific_name AS species FROM taxa WHERE rank = 'species' ORDER BY 1 LIMIT $1`,
      [MAX_EXPLORE_TAXA],
    );
    await importRecords(testApp.pool, [...commonSpecies, ...commonSpecies, ADDER]);

    const { counts } = await getExplore(testApp, { group: 'reptiles' });

    expect(counts).toContainEqual(['Vipera berus', 1]);
  });

  it('reports records of the area in another group', async () => {
    await importRecords(testApp.pool, [WOLF]);

    expect(await getExplore(testApp, { group: 'birds' })).toMatchObject({
      taxa: [],
      hasAreaRecords: true,
    });
  });

  it.each([{ lat: 52.52 }, { radiusKm: 201 }, { month: 0 }, { group: 'plants' }])(
    'rejects %o',
    async (override) => {
      await request(testApp.app)
        .get('/explore')
        .query({ month: 5, lat: 52.5, lon: 13.4, radiusKm: 50, ...override })
        .expect(400);
    },
  );
});
