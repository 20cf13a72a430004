import { execFile } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { pack } from 'tar-stream';
import { describe, expect, it } from 'vitest';

import {
  getSkippedCounts,
  listFailureMessages,
  RED_FOX_ID,
  setUpImportFixture,
} from './importFixture';
import {
  formatAmniote,
  formatAnAge,
  formatChecklist,
  formatEltonTraits,
  formatItisUnits,
} from './sampleFiles';
import { REPOSITORY_DIRECTORY } from '../../../dev/environment';
import { runImport } from '../../src/importers/runImport';

const { getApp, writeFiles, attemptImport, importFiles, serveFiles, getFactValues, hashTables } =
  setUpImportFixture('file');

const TABLE = formatAnAge({});

async function createTarball(memberPath: string, content: string): Promise<Buffer> {
  const archive = pack();
  archive.entry({ name: memberPath }, content);
  archive.finalize();
  return gzipSync(await buffer(archive));
}

function runCommand(scriptName: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `backend/src/cli/${scriptName}.ts`, ...commandArguments],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, DATABASE_URL: getApp().settings.DATABASE_URL },
    },
  );
}

describe('file forms', () => {
  it.each<[string, () => string | Uint8Array | Promise<Buffer>]>([
    ['gzip', () => gzipSync(TABLE)],
    ['ZIP', () => zipSync({ 'a/table': Buffer.from(TABLE), '__MACOSX/._a': Buffer.from([0]) })],
    ['gzipped tar', () => createTarball('a/table', TABLE)],
    ['UTF-16 with a byte order mark', () => Buffer.from(`\uFEFF${TABLE}`, 'utf16le')],
    ['title rows, empty rows and CRLF', () => `Export\n\n${TABLE}\n`.replaceAll('\n', '\r\n')],
    ['semicolons and decimal commas', () => TABLE.replaceAll('\t', ';').replaceAll('.', ',')],
    ['upper case', () => TABLE.toUpperCase()],
  ])('reads %s from the content alone', async (_form, createContent) => {
    await importFiles({ download: await createContent() });

    expect(await getFactValues(RED_FOX_ID)).toMatchObject({ maxLifespan: '20.5' });
  });

  it('skips and reports a row with more fields than the header', async () => {
    const report = await importFiles({ table: TABLE.replace(/\n$/, '\textra\n') });

    expect(getSkippedCounts(report)).toEqual({ 'more fields than the header': 1 });
  });
});

describe('failures', () => {
  const createRowsWithLion = (lion: object) =>
    formatAnAge({}, { Genus: 'Panthera', Species: 'leo', ...lion });

  it.each<[string, string | Uint8Array, RegExp]>([
    [
      'an invalid number',
      createRowsWithLion({ 'Adult weight (g)': '190 kg' }),
      /Panthera leo: "190 kg" in column Adult weight/,
    ],
    [
      'a missing column',
      TABLE.replace('Adult weight', 'Weight'),
      /column Adult weight \(g\) is missing/,
    ],
    [
      'an unmatched quote',
      createRowsWithLion({}).replace('Panthera', '"Panthera'),
      /row 3 has an unmatched quote/,
    ],
    ['a truncated last row', createRowsWithLion({}).slice(0, -15), /may be truncated/],
    ['a truncated gzip stream', gzipSync(TABLE).subarray(0, -12), /unexpected end of file/],
    ['an unknown format', 'colour,size\nred,4\n', /no supported format/],
  ])('names %s and changes nothing', async (_defect, content, expectedMessage) => {
    const hashesBefore = await hashTables();

    const report = await attemptImport({ table: content });

    expect(listFailureMessages(report)).toEqual([expect.stringMatching(expectedMessage)]);
    expect(await hashTables()).toEqual(hashesBefore);
  });

  it('does not resolve names against the taxa of a failed file', async () => {
    const checklist = formatChecklist(
      { taxonID: 'a', scientificName: 'Vulpes prima' },
      { taxonID: 'b', scientificName: 'Vulpes secunda', vernacularName: 'Rüppell fox' },
    );

    const report = await attemptImport({
      checklist: Buffer.from(checklist, 'latin1'),
      traits: formatAnAge({ Species: 'prima' }),
    });

    expect(listFailureMessages(report)).toEqual([
      expect.stringContaining('save the file as UTF-8'),
    ]);
    expect(getSkippedCounts(report)).toEqual({ 'species not in the catalogue': 1 });
  });

  it('imports the other locations when a download fails', async () => {
    const { url } = await serveFiles({ table: TABLE });

    const report = await runImport(getApp().pool, [`${url}/missing`, `${url}/table`]);

    expect(listFailureMessages(report)).toEqual(['the server responded with status 404']);
    expect(await getFactValues(RED_FOX_ID)).toMatchObject({ maxLifespan: '20.5' });
  });
});

describe('several files', () => {
  const files = {
    'a-traits': formatAnAge({ Species: 'nova' }),
    'b-checklist': formatChecklist({ taxonID: 'ITIS:9000001', scientificName: 'Vulpes nova' }),
  };

  it('imports taxonomy before the files that refer to it', async () => {
    await importFiles(files);

    expect(await getFactValues('9000001')).toMatchObject({ maxLifespan: '20.5' });
  });

  it('changes nothing when repeated', async () => {
    await importFiles(files);
    const hashesBefore = await hashTables();

    await importFiles(files);

    expect(await hashTables()).toEqual(hashesBefore);
  });

  it('adds a species once when two imports run concurrently', async () => {
    await Promise.all([importFiles(files), importFiles(files)]);

    const { rowCount } = await getApp().pool.query(
      `SELECT FROM taxa WHERE scientific_name = 'Vulpes nova'`,
    );
    expect(rowCount).toBe(1);
  });
});

describe('commands', () => {
  it('data:import prints the counts and the reasons', async () => {
    const directory = await writeFiles({ table: formatAnAge({}, { Species: 'nova' }) });

    const { stdout } = await runCommand('importData', directory);

    expect(stdout).toContain('(AnAge): 1 rows taken, 1 skipped');
    expect(stdout).toContain('1 species not in the catalogue, such as Vulpes nova');
  });

  it('data:import exits with status 1 for a missing path', async () => {
    await expect(runCommand('importData', 'missing.csv')).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('missing.csv: FAILED, ENOENT'),
    });
  });

  it('data:fetch imports every source from a mirror', async () => {
    const units = formatItisUnits({ tsn: 9000001, name: 'Vulpes nova' });
    const { url } = await serveFiles({
      'itisMySQLTables.tar.gz': await createTarball('itisMySQL010125/taxonomic_units', units),
      'dataset.zip': zipSync({ 'anage_data.txt': Buffer.from(formatAnAge({ Species: 'nova' })) }),
      'Amniote_Database_Aug_2015.csv': formatAmniote({ species: 'nova' }),
      'BirdFuncDat.txt': formatEltonTraits({ Scientific: 'Turdus merula' }),
      'MamFuncDat.txt': formatEltonTraits({ Scientific: 'Vulpes nova' }),
    });

    await runCommand('fetchData', '--mirror', url);

    expect(await getFactValues('9000001')).toMatchObject({
      maxLifespan: '20.5',
      bodyLength: '605',
      adultWeight: '5400',
    });
  });
});
