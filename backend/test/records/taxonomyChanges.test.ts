import { describe, expect, it } from 'vitest';

import { importRecords } from './support/downloads';
import { Install } from './support/install';
import {
  findTaxonId,
  getExplore,
  getRecords,
  RED_FOX_ID,
  setUpRecordsApp,
} from './support/requests';
import { runTransaction } from '../../src/db/pool';
import { MIN_STORED_MAP_RECORD_COUNT } from '../../src/db/recordMaps';
import { Catalogue } from '../../src/importers/taxonomy/catalogue';

const testApp = setUpRecordsApp();

async function changeCatalogue(applyChange: (catalogue: Catalogue) => void): Promise<void> {
  await runTransaction(testApp.pool, async (client) => {
    const catalogue = await Catalogue.load(client);
    applyChange(catalogue);
    await catalogue.save(client);
  });
}

/** Imports one red fox, and `recordCount` records of a new `species` in the cat family. */
async function importNewCat(species: string, recordCount: number): Promise<string> {
  await importRecords(testApp.pool, [
    {},
    ...Array(recordCount).fill({ family: 'Felidae', species }),
  ]);
  return findTaxonId(testApp, species);
}

function mergeIntoRedFox(taxonId: string): Promise<void> {
  return changeCatalogue((catalogue) =>
    catalogue.mergeSpecies(catalogue.findById(taxonId), catalogue.findById(RED_FOX_ID)),
  );
}

function getTotals(...scientificNames: string[]): Promise<number[]> {
  return Promise.all(
    scientificNames.map(
      async (name) => (await getRecords(testApp, await findTaxonId(testApp, name))).total,
    ),
  );
}

describe('a merge of two species', () => {
  it.each([
    [2, 'Felis rara'],
    [MIN_STORED_MAP_RECORD_COUNT, 'Felis frequens'],
  ])('moves %i records between maps', async (recordCount, species) => {
    await mergeIntoRedFox(await importNewCat(species, recordCount));

    expect(await getTotals('Vulpes vulpes', 'Carnivora', 'Felidae')).toEqual([
      recordCount + 1,
      recordCount + 1,
      0,
    ]);
  });

  it('lists one species in Explore', async () => {
    await mergeIntoRedFox(await importNewCat('Felis explorata', 2));

    expect(await getExplore(testApp)).toMatchObject({
      counts: [['Vulpes vulpes', 3]],
      taxonCount: 1,
    });
  });

  it('moves follows, and makes no record new', async () => {
    const install = new Install(testApp);
    const taxonId = await importNewCat('Felis secuta', 2);
    await install.addFollow({ taxonId });

    await mergeIntoRedFox(taxonId);
    await importRecords(testApp.pool, [{}]);

    expect(await install.getNewCounts()).toEqual([1]);
  });
});

describe('a change of parent', () => {
  it('moves the records between the stored maps of the ancestors', async () => {
    await importNewCat('Novofelis mobilis', MIN_STORED_MAP_RECORD_COUNT);

    await changeCatalogue((catalogue) => {
      const [genus] = catalogue.listByName('genus', 'Novofelis');
      const [family] = catalogue.listByName('family', 'Canidae');
      catalogue.updateTaxon(genus, { parentKey: family.key });
    });

    expect(await getTotals('Canidae', 'Felidae')).toEqual([MIN_STORED_MAP_RECORD_COUNT + 1, 0]);
  });
});
