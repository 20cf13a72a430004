import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getRealDataPath, hasRealData } from '../../../dev/environment';
import { type ImportReport, runImport } from '../../src/importers/runImport';
import { formatStarterFacts } from '../../src/importers/starter/formatStarterFacts';
import { STARTER_DIRECTORY } from '../../src/importers/starter/starterFiles';
import { createTestContext, type TestContext } from '../support/testContext';

describe.skipIf(!hasRealData())('published data (needs REAL_DATA_DIRECTORY)', () => {
  let context: TestContext;
  let report: ImportReport;

  beforeAll(async () => {
    context = await createTestContext();
    const directories = ['data/taxonomy', 'data/traits', 'data/status'];
    report = await runImport(context.pool, directories.map(getRealDataPath));
  });
  afterAll(() => context.close());

  it('imports without a failure', () => {
    expect(report.failures).toEqual([]);
  });

  it.each([
    ['taxonomy/Taxon.tsv.gz', /^\w+:/gm],
    ['taxonomy/commonly-observed.txt', /^\w/gm],
    ['status/avilist_2025.tsv.gz', /^\d+\t/gm],
    ['traits/anage_data.txt', /^\d+\t/gm],
    ['traits/Amniote_Database_Aug_2015.csv', /^(Aves|Mammalia|Reptilia),/gm],
    ['traits/MamFuncDat.txt', /^\d+\t/gm],
    ['traits/AVONET1_BirdLife.csv', /^([\d.]+|NA),/gm],
    ['traits/AmphiBIO_v1.csv', /^Anf\d+,/gm],
  ])('accounts for every row of %s', async (relativePath, rowStartPattern) => {
    const bytes = await readFile(getRealDataPath(`data/${relativePath}`));
    const text = (relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();

    const [{ counts }] = report.importedFiles.filter(({ fileName }) =>
      fileName.endsWith(relativePath),
    );

    expect(counts.takenCount + counts.skippedCount).toBe(text.match(rowStartPattern)?.length);
  });

  it('resolves the TSN of every species in the checklist', async () => {
    const text = gunzipSync(
      await readFile(getRealDataPath('data/taxonomy/Taxon.tsv.gz')),
    ).toString();
    const tsns = [...text.matchAll(/^ITIS:(\d+)\t.*\tspecies\t/gm)].map(([, tsn]) => tsn);

    const { rows } = await context.pool.query(
      'SELECT unnest($1::text[]) EXCEPT SELECT id FROM taxa EXCEPT SELECT alias_id FROM taxon_aliases',
      [tsns],
    );

    expect(tsns.length).toBeGreaterThan(100_000);
    expect(rows).toEqual([]);
  });

  it('reproduces the starter facts', async () => {
    const committedText = await readFile(path.join(STARTER_DIRECTORY, 'facts.csv'), 'utf8');

    expect((await formatStarterFacts(context.pool)).split('\n')).toEqual(committedText.split('\n'));
  });
});
