import { randomUUID } from 'node:crypto';

import { INSTALL_ID_HEADER } from '@spoorbook/contract';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  formatTable,
  getSkippedCounts,
  listFailureMessages,
  RED_FOX_ID,
  setUpImportFixture,
} from './importFixture';
import {
  formatAnAge,
  formatArchiveDescriptor,
  formatChecklist,
  formatItisUnits,
} from './sampleFiles';

const { getApp, attemptImport, importFiles, getTaxon, getFactValues, searchTaxa, hashTables } =
  setUpImportFixture('test');

const importChecklist = (...rows: object[]) => importFiles({ checklist: formatChecklist(...rows) });

async function listAncestorNames(taxonId: string): Promise<string[]> {
  const { taxon } = await getTaxon(taxonId);
  return taxon.ancestry.map(({ scientificName }) => scientificName);
}

describe('Darwin Core checklist', () => {
  it('adds a species with its TSN, its English name and the ancestors of the main ranks', async () => {
    await importChecklist(
      {
        taxonID: 'ITIS:9000003',
        scientificName: 'Novus albus (Smith, 1900)',
        parentNameUsageID: 'genus',
        vernacularName: 'white newcomer',
      },
      { taxonID: 'genus', scientificName: 'Novus', taxonRank: 'genus', parentNameUsageID: 'tribe' },
      {
        taxonID: 'tribe',
        scientificName: 'Novini',
        taxonRank: 'tribe',
        parentNameUsageID: 'ITIS:9000001',
      },
      {
        taxonID: 'ITIS:9000001',
        scientificName: 'Novidae',
        taxonRank: 'family',
        vernacularName: 'wapiti',
      },
    );

    expect((await getTaxon('9000003')).taxon).toMatchObject({
      scientificName: 'Novus albus',
      commonName: 'White Newcomer',
      formerIds: [],
      ancestry: [
        { scientificName: 'Animalia' },
        { id: '9000001', commonName: null },
        { id: 'sb-genus-novus' },
      ],
    });
  });

  it('never takes a bare number for a TSN', async () => {
    await importChecklist({ taxonID: '9000001', scientificName: 'Vulpes nova' });

    expect(await searchTaxa('Vulpes nova')).toMatchObject([{ id: 'sb-species-vulpes-nova' }]);
  });

  it("keeps the starter's English name and lineage", async () => {
    const responseBefore = await getTaxon(RED_FOX_ID);

    await importChecklist(
      { taxonID: `ITIS:${RED_FOX_ID}`, scientificName: 'Vulpes vulpes', vernacularName: 'tod' },
      { taxonID: 'genus', scientificName: 'Vulpes', taxonRank: 'genus', family: 'Felidae' },
    );

    expect(await getTaxon(RED_FOX_ID)).toEqual(responseBefore);
  });

  it.each([
    ['Actinopterygii', 'Percopsiformes', 'Teleostei'],
    ['Actinopterygii', 'Amiiformes', 'Actinopterygii'],
    ['Euchelicerata', 'Amblypygi', 'Arachnida'],
    ['Maxillopoda', 'Kentrogonida', 'Thecostraca'],
    ['Maxillopoda', 'Calanoida', 'Maxillopoda'],
    ['Squamata', '', 'Reptilia'],
  ])('places class %s, order "%s" in class %s', async (className, order, expectedClassName) => {
    await importChecklist({
      taxonID: 'ITIS:9000001',
      scientificName: 'Novus albus',
      class: className,
      order,
    });

    const { taxon } = await getTaxon('9000001');
    expect(taxon.ancestry.find(({ rank }) => rank === 'class')?.scientificName).toBe(
      expectedClassName,
    );
  });

  it('keeps genera of one name in different classes apart', async () => {
    await importChecklist({
      taxonID: 'ITIS:9000001',
      scientificName: 'Vulpes alata',
      class: 'Insecta',
    });

    expect(await listAncestorNames('9000001')).toEqual([
      'Animalia',
      'Arthropoda',
      'Insecta',
      'Vulpes',
    ]);
  });

  it.each([
    ['Plantae', 'not an animal'],
    ['', 'no known ancestor above the genus'],
  ])('does not add a mulberry of kingdom "%s" to the gannets', async (kingdom, expectedReason) => {
    const report = await importChecklist({
      taxonID: '1',
      scientificName: 'Morus alba',
      kingdom,
      family: 'Moraceae',
    });

    expect(getSkippedCounts(report)).toEqual({ [expectedReason]: 1 });
  });

  it('rejects a cycle of parents', async () => {
    const report = await attemptImport({
      checklist: formatChecklist(
        { taxonID: '1', scientificName: 'Novus albus', parentNameUsageID: '2' },
        { taxonID: '2', scientificName: 'Novus', taxonRank: 'genus', parentNameUsageID: '1' },
      ),
    });

    expect(listFailureMessages(report)).toEqual(['the parents of Novus albus (1) form a cycle']);
  });

  it("takes only English names from an archive's vernacular extension", async () => {
    await importFiles({
      'meta.xml': formatArchiveDescriptor(
        {
          rowType: 'Taxon',
          location: 'taxa.csv',
          terms: ['scientificName', 'taxonRank', 'kingdom'],
        },
        { rowType: 'VernacularName', location: 'names.csv', terms: ['vernacularName', 'language'] },
      ),
      'taxa.csv': '7,Vulpes nova,species,Animalia\n',
      'names.csv': '7,renard neuf,fr\n7,new fox,en\n',
    });

    expect(await searchTaxa('Vulpes nova')).toMatchObject([{ commonName: 'New Fox' }]);
  });
});

describe('ITIS dump', () => {
  const dump = {
    taxonomic_units: formatItisUnits(
      { tsn: 9000001, name: 'Novidae', rankId: 140 },
      { tsn: 9000002, name: 'Novus albus', parentTsn: 9000001 },
      { tsn: 9000003, name: 'Vetus albus', usage: 'invalid' },
      { tsn: 9000004, name: 'Bellis perennis', usage: 'accepted', kingdomId: 3 },
    ),
    synonym_links: '9000003|9000002|01/01/2000\n',
    vernaculars: Buffer.from(
      "9000002|nouveau|French|N||1\n9000002|Rüppell's newcomer|English|N||2\n",
      'latin1',
    ),
  };

  it('finds a species by its synonym, with its Latin-1 English name', async () => {
    await importFiles(dump);

    expect(await searchTaxa('Vetus albus')).toMatchObject([
      { id: '9000002', commonName: "Rüppell's Newcomer" },
    ]);
  });

  it('skips other kingdoms', async () => {
    expect(getSkippedCounts(await importFiles(dump))).toEqual({ 'not an animal': 1 });
  });

  it('renames and moves an imported species that has its TSN', async () => {
    await importChecklist({ taxonID: 'ITIS:9000002', scientificName: 'Vulpes alba' });

    await importFiles(dump);

    expect(await listAncestorNames('9000002')).toEqual(['Animalia', 'Novidae', 'Novus']);
    expect(await searchTaxa('Vulpes alba')).toMatchObject([{ scientificName: 'Novus albus' }]);
  });

  it('changes nothing when repeated together with a checklist that disagrees', async () => {
    const files = {
      ...dump,
      checklist: formatChecklist({ taxonID: 'ITIS:9000003', scientificName: 'Vetus albus' }),
    };
    await importFiles(files);
    const hashesBefore = await hashTables();

    await importFiles(files);

    expect(await hashTables()).toEqual(hashesBefore);
  });

  it('does not merge two starter species', async () => {
    const [dog] = await searchTaxa('Canis familiaris');
    const [wolf] = await searchTaxa('Canis lupus');

    await importFiles({
      taxonomic_units: formatItisUnits(
        { tsn: wolf.id, name: 'Canis lupus' },
        { tsn: 9000001, name: 'Canis familiaris', usage: 'invalid' },
      ),
      synonym_links: `9000001|${wolf.id}|\n`,
    });

    expect((await getTaxon(dog.id)).taxon.commonName).toBe('Dog');
  });
});

describe('ids', () => {
  const PROVISIONAL_ID = 'sb-species-vulpes-prisca';
  const installId = randomUUID();
  const followId = randomUUID();

  const importRecord = (gbifID: number, species: string) =>
    importFiles({
      records: formatTable([
        {
          gbifID,
          datasetKey: 'survey',
          kingdom: 'Animalia',
          species,
          decimalLatitude: 50.1,
          decimalLongitude: 8.7,
          year: 2020,
          month: 5,
          basisOfRecord: 'HUMAN_OBSERVATION',
          license: 'CC0_1_0',
        },
      ]),
    });
  const mergeIntoRedFox = () =>
    importChecklist(
      { taxonID: 'accepted', scientificName: 'Vulpes vulpes' },
      { taxonID: 'ITIS:9000001', scientificName: 'Vulpes prisca', acceptedNameUsageID: 'accepted' },
    );

  beforeEach(async () => {
    await importChecklist({ taxonID: '1', scientificName: 'Vulpes prisca' });
  });

  it('makes a gained TSN the id, and keeps the former id', async () => {
    await importChecklist({ taxonID: 'ITIS:9000001', scientificName: 'Vulpes prisca' });

    expect((await getTaxon(PROVISIONAL_ID)).taxon).toMatchObject({
      id: '9000001',
      formerIds: [PROVISIONAL_ID],
    });
  });

  it('resolves every former id after a merge', async () => {
    await importChecklist({ taxonID: 'ITIS:9000001', scientificName: 'Vulpes prisca' });

    await mergeIntoRedFox();

    expect((await getTaxon(PROVISIONAL_ID)).taxon).toMatchObject({
      id: RED_FOX_ID,
      formerIds: ['9000001', PROVISIONAL_ID],
    });
  });

  it("makes the TSN of a starter's synonym resolve to the starter species", async () => {
    await importChecklist({ taxonID: 'ITIS:9000002', scientificName: 'Felis domesticus' });

    expect((await getTaxon('9000002')).taxon.scientificName).toBe('Felis catus');
  });

  it('keeps facts in a merge', async () => {
    await getApp().pool.query('DELETE FROM facts');
    await importFiles({ traits: formatAnAge({ Species: 'prisca' }) });

    await mergeIntoRedFox();

    expect(await getFactValues(RED_FOX_ID)).toMatchObject({ maxLifespan: '20.5' });
  });

  it('keeps records in a merge', async () => {
    await importRecord(1, 'Vulpes prisca');
    await importRecord(2, 'Vulpes vulpes');

    await mergeIntoRedFox();

    const response = await request(getApp().app).get(`/taxa/${RED_FOX_ID}/records`);
    expect(response.body.total).toBe(2);
  });

  it('keeps follows in a merge', async () => {
    await request(getApp().app)
      .put(`/follows/${followId}`)
      .set(INSTALL_ID_HEADER, installId)
      .send({ taxonId: PROVISIONAL_ID, centreLat: 50.1, centreLon: 8.7, radiusKm: 10 });

    await mergeIntoRedFox();
    await importRecord(1, 'Vulpes vulpes');

    const response = await request(getApp().app)
      .get('/follows/updates')
      .set(INSTALL_ID_HEADER, installId);
    expect(response.body.updates).toEqual([{ followId, newCount: 1 }]);
  });
});
