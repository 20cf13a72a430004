import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { RED_FOX_ID, setUpImportFixture } from './importFixture';
import { formatAnAge, formatChecklist } from './sampleFiles';
import { getCatalogueState, lockCatalogue } from '../../src/db/catalogue';
import { runTransaction } from '../../src/db/pool';
import { loadStarterCatalogue } from '../../src/importers/starter/loadStarterCatalogue';
import { STARTER_DIRECTORY } from '../../src/importers/starter/starterFiles';

const { getApp, writeFiles, importFiles, getTaxon, getFactValues, searchTaxa, hashTables } =
  setUpImportFixture('test');

/** Copies the starter catalogue, with `rows` in place of the row of `scientificName`. */
async function createRelease(scientificName: string, ...rows: string[]): Promise<string> {
  const directory = await writeFiles({});
  await cp(STARTER_DIRECTORY, directory, { recursive: true });
  const filePath = path.join(directory, 'species/mammals.csv');
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  const newLines = lines.flatMap((line) => (line.startsWith(`${scientificName},`) ? rows : line));
  await writeFile(filePath, newLines.join('\n'));
  return directory;
}

async function loadRelease(scientificName: string, ...rows: string[]): Promise<void> {
  await loadStarterCatalogue(getApp().pool, await createRelease(scientificName, ...rows));
}

describe('starter facts', () => {
  it('give the red fox a size, weight, lifespan, diet and status', async () => {
    const { taxon, facts } = await getTaxon(RED_FOX_ID);

    expect(facts.map(({ topic }) => topic)).toEqual(
      expect.arrayContaining(['bodyLength', 'adultWeight', 'maxLifespan', 'diet', 'status']),
    );
    expect(taxon.conservationCategory).toBe('LC');
  });

  it('give at least 300 species all five', async () => {
    const { rowCount } = await getApp().pool.query(
      `SELECT FROM facts GROUP BY taxon_key
       HAVING array_agg(coalesce(unit, topic)) @> '{mm,g,years,diet,status}'`,
    );

    expect(rowCount).toBeGreaterThanOrEqual(300);
  });

  it('are updated, not duplicated, by an import of their source', async () => {
    const listFactIds = async () => (await getTaxon(RED_FOX_ID)).facts.map(({ id }) => id);
    const idsBefore = await listFactIds();

    await importFiles({ traits: formatAnAge({}) });

    expect(await listFactIds()).toEqual(idsBefore);
  });
});

describe('loading', () => {
  it('does not wait for a running import when the catalogue is unchanged', async () => {
    const { pool } = getApp();
    const hashesBefore = await hashTables();

    await runTransaction(pool, async (client) => {
      await lockCatalogue(client);
      await loadStarterCatalogue(pool);
    });

    expect(await hashTables()).toEqual(hashesBefore);
  });

  it('applies a release once when two instances start together', async () => {
    const { pool } = getApp();
    const { revision } = await getCatalogueState(pool);
    const directory = await createRelease('Vulpes vulpes', `Vulpes vulpes,${RED_FOX_ID},Fox,1,`);

    await Promise.all([
      loadStarterCatalogue(pool, directory),
      loadStarterCatalogue(pool, directory),
    ]);

    expect(await getCatalogueState(pool)).toMatchObject({ revision: revision + 1 });
    expect((await getTaxon(RED_FOX_ID)).taxon.commonName).toBe('Fox');
  });
});

describe('a later release', () => {
  it('renames a species and keeps its id', async () => {
    await loadRelease('Vulpes vulpes', `Canis vulpes,${RED_FOX_ID},Red Fox,1,`);

    const { taxon } = await getTaxon(RED_FOX_ID);
    expect([taxon.ancestry.at(-1)?.scientificName, taxon.scientificName]).toEqual([
      'Canis',
      'Canis vulpes',
    ]);
  });

  it('corrects a TSN and keeps the former one', async () => {
    await loadRelease('Vulpes vulpes', 'Vulpes vulpes,9000001,Red Fox,1,');

    expect((await getTaxon(RED_FOX_ID)).taxon).toMatchObject({
      id: '9000001',
      formerIds: [RED_FOX_ID],
    });
  });

  it('absorbs an imported species that it lists as a synonym', async () => {
    await importFiles({
      checklist: formatChecklist({ taxonID: 'ITIS:9000001', scientificName: 'Putorius furo' }),
    });

    await loadRelease('Mustela furo', 'Mustela furo,,Ferret,1,Putorius furo');

    expect((await getTaxon('sb-species-mustela-furo')).taxon).toMatchObject({
      id: '9000001',
      scientificName: 'Mustela furo',
      formerIds: ['sb-species-mustela-furo'],
    });
  });

  it('splits a former synonym off as a species', async () => {
    await loadRelease('Felis catus', 'Felis catus,183798,Cat,1,', 'Felis domesticus,,Other Cat,3,');

    expect((await getTaxon('sb-species-felis-domesticus')).taxon.commonName).toBe('Other Cat');
    expect((await getTaxon('183798')).taxon.commonName).toBe('Cat');
  });

  it('keeps a removed species resolvable', async () => {
    const [ferret] = await searchTaxa('Mustela furo');

    await loadRelease('Mustela furo');

    expect((await getTaxon(ferret.id)).taxon.commonName).toBe('Ferret');
  });

  it('does not overwrite imported facts', async () => {
    await importFiles({ traits: formatAnAge({}) });

    await loadRelease('Mustela furo');

    expect(await getFactValues(RED_FOX_ID)).toMatchObject({ maxLifespan: '20.5' });
  });
});
