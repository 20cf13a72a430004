import { describe, expect, it } from 'vitest';

import { createRowAt, formatDownload, importFile, importRecords } from './support/downloads';
import { Install } from './support/install';
import { findTaxonId, RED_FOX_ID, setUpRecordsApp } from './support/requests';
import { MAX_FOLLOW_RECORD_GROUPS } from '../../src/db/followRecords';

const testApp = setUpRecordsApp();
const install = new Install(testApp);

/** Runs `work` while an import of one record has taken its index time but has not committed. */
async function runDuringImport<Result>(work: () => Promise<Result>): Promise<Result> {
  const blocker = await testApp.pool.connect();
  await blocker.query('BEGIN; LOCK TABLE record_tiles IN SHARE MODE');
  const pendingImport = importRecords(testApp.pool, [{}]);
  try {
    const countWaiters = async () =>
      (
        await blocker.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        )
      ).rowCount;
    await expect.poll(countWaiters, { timeout: 30_000 }).toBe(1);
    return await work();
  } finally {
    await blocker.query('COMMIT');
    blocker.release();
    await pendingImport;
  }
}

describe('GET /follows/updates', () => {
  it('counts only records of the taxon inside the circle, whatever their date', async () => {
    await install.addFollow();
    await importRecords(testApp.pool, [
      { year: 1950 },
      createRowAt(52.9, 13.4),
      createRowAt(52.9, 13.9),
      { species: 'Canis lupus' },
    ]);

    expect(await install.getNewCounts()).toEqual([2]);
  });

  it('counts records across the 180° meridian', async () => {
    await install.addFollow({ centreLat: 66, centreLon: -179.9 });
    await importRecords(testApp.pool, [createRowAt(66, 179.2), createRowAt(66, 178.5)]);

    expect(await install.getNewCounts()).toEqual([1]);
  });

  it('includes the species of a followed genus', async () => {
    await install.addFollow({ taxonId: await findTaxonId(testApp, 'Vulpes') });
    await importRecords(testApp.pool, [
      {},
      { species: 'Vulpes lagopus' },
      { species: 'Canis lupus' },
    ]);

    expect(await install.getNewCounts()).toEqual([2]);
  });

  it('excludes records indexed before the follow was created', async () => {
    await importRecords(testApp.pool, [{}]);
    await install.addFollow();

    expect(await install.getNewCounts('2000-01-01T00:00:00Z')).toEqual([0]);
  });

  it('reports each record once to a client that passes the cursor', async () => {
    await install.addFollow();
    await importRecords(testApp.pool, [{}]);
    const { cursor } = await install.getUpdates();
    await importRecords(testApp.pool, [{}, {}]);

    expect(await install.getNewCounts(cursor)).toEqual([2]);
  });

  it('reports nothing after a file is imported again', async () => {
    const download = formatDownload([{}]);
    await install.addFollow();
    await importFile(testApp.pool, download);
    const { cursor } = await install.getUpdates();
    await importFile(testApp.pool, download);

    expect(await install.getUpdates(cursor)).toMatchObject({ updates: [{ newCount: 0 }], cursor });
  });

  it('reports an import that was uncommitted during the previous check', async () => {
    await install.addFollow();

    const { updates, cursor } = await runDuringImport(() => install.getUpdates());

    expect(updates).toMatchObject([{ newCount: 0 }]);
    expect(await install.getNewCounts(cursor)).toEqual([1]);
  });

  it('reports an import that was uncommitted when the follow was created', async () => {
    await runDuringImport(() => install.addFollow());

    expect(await install.getNewCounts()).toEqual([1]);
  });

  it('reports an import after the server clock was set back', async () => {
    await install.addFollow();
    await importRecords(testApp.pool, [{}]);
    await testApp.pool.query(`UPDATE record_imports SET indexed_at = now() + interval '1 day'`);
    const { cursor } = await install.getUpdates();
    await importRecords(testApp.pool, [{}]);

    expect(await install.getNewCounts(cursor)).toEqual([1]);
  });
});

describe('GET /follows/{id}/records', () => {
  it('groups the new records, the most recent first', async () => {
    const followId = await install.addFollow();
    await importRecords(testApp.pool, [
      { year: '', month: '' },
      {},
      {},
      createRowAt(52.6, 13.4, { year: 2024 }),
    ]);

    const fox = { taxonId: RED_FOX_ID, lat: 52.5, lon: 13.4 };
    expect(await install.getNewRecords(followId)).toMatchObject({
      records: [
        { ...fox, lat: 52.6, year: 2024, month: 5, count: 1 },
        { ...fox, year: 2020, month: 5, count: 2 },
        { ...fox, year: null, month: null, count: 1 },
      ],
      points: [
        { lat: 52.5, lon: 13.4, count: 3 },
        { lat: 52.6, lon: 13.4, count: 1 },
      ],
      total: 4,
      taxa: { [RED_FOX_ID]: { scientificName: 'Vulpes vulpes' } },
      credits: [{ licence: 'CC BY 4.0' }],
    });
  });

  it('returns no records after its own cursor', async () => {
    const followId = await install.addFollow();
    await importRecords(testApp.pool, [{}]);
    const { cursor } = await install.getNewRecords(followId);

    expect(await install.getNewRecords(followId, cursor)).toMatchObject({ records: [], total: 0 });
  });

  it('truncates the list but not the points', async () => {
    const recordCount = MAX_FOLLOW_RECORD_GROUPS + 5;
    const followId = await install.addFollow();
    await importRecords(
      testApp.pool,
      Array.from({ length: recordCount }, (_, index) => ({ year: 2020 - index })),
    );

    const { records, points } = await install.getNewRecords(followId);

    expect(records).toHaveLength(MAX_FOLLOW_RECORD_GROUPS);
    expect(points).toMatchObject([{ count: recordCount }]);
  });
});
