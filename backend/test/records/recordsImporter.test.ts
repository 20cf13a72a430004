import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import {
  createRowAt,
  formatDownload,
  importFile,
  importRecords,
  runFileImport,
} from './support/downloads';
import { dumpRecordTables, getExplore, getRecords, setUpRecordsApp } from './support/requests';
import { parseEventDate } from '../../src/importers/records/recordDate';

const testApp = setUpRecordsApp();

const DUPLICATE = 'duplicate or already imported';

describe('records importer', () => {
  it('rounds coordinates to the grid', async () => {
    await importRecords(testApp.pool, [createRowAt(51.5237, -0.1585), createRowAt(-16.75, 179.97)]);

    expect((await getRecords(testApp)).points).toEqual([
      { lat: -16.8, lon: -180, count: 1 },
      { lat: 51.5, lon: -0.2, count: 1 },
    ]);
  });

  it('stores no observer, locality, exact coordinate or published identifier', async () => {
    await importRecords(testApp.pool, [
      createRowAt(51.523771, 7, {
        gbifID: 987654321,
        recordedBy: 'Ada Observer',
        locality: 'Mill Lane',
      }),
    ]);

    expect(await dumpRecordTables(testApp)).not.toMatch(/Observer|Mill|523771|987654321/);
  });

  it.each([
    [{ occurrenceStatus: 'ABSENT' }, 'absence'],
    [{ individualCount: 0 }, 'absence'],
    [{ basisOfRecord: 'FOSSIL_SPECIMEN' }, 'fossil'],
    [{ basisOfRecord: 'LivingSpecimen' }, 'captive animal'],
    [{ establishmentMeans: 'MANAGED' }, 'captive animal'],
    [{ degreeOfEstablishment: 'captive' }, 'captive animal'],
    [{ locality: 'City Zoo, enclosure 4' }, 'locality is a zoo'],
    [{ decimalLatitude: '' }, 'no coordinates'],
    [{ decimalLatitude: 95 }, 'invalid coordinates'],
    [createRowAt(0, 0), 'coordinates 0, 0'],
    [{ month: 13 }, 'invalid year or month'],
    [{ license: 'CC_BY_NC_4_0' }, 'non-commercial licence (see --allow-non-commercial)'],
    [{ license: '' }, 'no open licence'],
    [{ kingdom: 'Plantae' }, 'not an animal'],
    [{ species: '', scientificName: 'Vulpes Frisch, 1775' }, 'not identified as an animal species'],
  ])('skips %o as "%s"', async (row, reason) => {
    expect(await importRecords(testApp.pool, [{}, row])).toEqual({ taken: 1, [reason]: 1 });
  });

  it.each([
    { locality: 'Captiva Island' },
    { locality: '"The Mill, 3 km north' },
    { occurrenceStatus: 'PRESENT', individualCount: 0 },
    createRowAt(0, 37),
  ])('takes %o', async (row) => {
    expect(await importRecords(testApp.pool, [row, {}])).toEqual({ taken: 2 });
  });

  it('takes non-commercial rows on request and credits their licence', async () => {
    await importRecords(testApp.pool, [{}, { license: 'CC_BY_NC_4_0' }], {
      allowNonCommercial: true,
    });

    expect((await getRecords(testApp)).credits).toMatchObject([
      { licence: 'CC BY 4.0' },
      { licence: 'CC BY-NC 4.0' },
    ]);
  });

  it('ignores the month of an eventDate that was padded to January', async () => {
    await importRecords(testApp.pool, [{ eventDate: '2020-01-01T00:00:00Z', month: '' }]);

    expect(await getRecords(testApp)).toMatchObject({ total: 1, monthCounts: Array(12).fill(0) });
  });

  it('adds a species that the catalogue lacks, under its existing family', async () => {
    await importRecords(testApp.pool, [{ family: 'Canidae', species: 'Novocyon exemplaris' }]);

    const { taxon } = (await getExplore(testApp)).taxa[0];

    const lineage = [...taxon.ancestry, taxon].map(({ scientificName }) => scientificName);
    expect(lineage.slice(-4)).toEqual(['Carnivora', 'Canidae', 'Novocyon', 'Novocyon exemplaris']);
  });

  it('keeps no row of a truncated download', async () => {
    const archive = gzipSync(formatDownload(Array(30_000).fill({})));

    const { failures } = await runFileImport(testApp.pool, archive.subarray(0, -100));

    expect(failures).toHaveLength(1);
    expect(await dumpRecordTables(testApp)).toBe('');
  });
});

describe('de-duplication', () => {
  it('changes nothing when a file is imported again', async () => {
    const download = formatDownload([{}, { gbifID: '' }]);
    await importFile(testApp.pool, download);
    const expectedDump = await dumpRecordTables(testApp);

    expect(await importFile(testApp.pool, download)).toEqual({ taken: 0, [DUPLICATE]: 2 });
    expect(await dumpRecordTables(testApp)).toBe(expectedDump);
  });

  describe.each([
    { shared: 'gbifID', rows: [{ gbifID: 7, occurrenceID: 'urn:catalog:A:1' }, { gbifID: '7.0' }] },
    {
      shared: 'occurrence URL',
      rows: [{ occurrenceID: 'http://example.org/1' }, { occurrenceID: 'https://example.org/1' }],
    },
    { shared: 'content and no id', rows: [{ gbifID: '' }, { gbifID: '' }] },
  ])('of two rows with the same $shared', ({ rows }) => {
    it('takes one from a file', async () => {
      expect(await importRecords(testApp.pool, rows)).toEqual({ taken: 1, [DUPLICATE]: 1 });
    });

    it('takes one from two files', async () => {
      await importRecords(testApp.pool, [rows[0]]);
      await importRecords(testApp.pool, [rows[1]]);

      expect((await getRecords(testApp)).total).toBe(1);
    });
  });

  it('keeps rows that share an occurrenceID that is local to a data set', async () => {
    const rows = [{ occurrenceID: 1 }, { occurrenceID: 1, datasetKey: 'other' }];

    expect(await importRecords(testApp.pool, rows)).toEqual({ taken: 2 });
  });

  it('keeps rows whose gbifIDs a spreadsheet rounded to one value', async () => {
    const rows = [{ gbifID: '4.01E+09' }, { gbifID: '4.01E+09', year: 2021 }];

    expect(await importRecords(testApp.pool, rows)).toEqual({ taken: 2 });
  });

  it('takes each row once from concurrent imports of a file', async () => {
    const download = formatDownload([{}, {}]);

    await Promise.all([importFile(testApp.pool, download), importFile(testApp.pool, download)]);

    expect((await getRecords(testApp)).total).toBe(2);
  });
});

describe('parseEventDate', () => {
  it.each([
    ['2019', { year: 2019, month: 0 }],
    ['2019-05', { year: 2019, month: 5 }],
    ['2019-05-31T23:30-08:00', { year: 2019, month: 5 }],
    ['2019-05-03/09', { year: 2019, month: 5 }],
    ['2019-05-30/2019-06-02', { year: 2019, month: 0 }],
    ['2018/2019', { year: 0, month: 0 }],
    ['01/02/2019', undefined],
    ['2019/05/03', undefined],
  ])('reads %s as %o', (text, expected) => {
    expect(parseEventDate(text)).toEqual(expected);
  });
});
