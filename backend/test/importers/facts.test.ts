import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { getSkippedCounts, RED_FOX_ID, setUpImportFixture } from './importFixture';
import {
  formatAmniote,
  formatAmphiBio,
  formatAnAge,
  formatAvonet,
  formatEltonTraits,
  formatMammalDiversity,
} from './sampleFiles';

const { importFiles, getTaxon, getFactValues, searchTaxa } = setUpImportFixture('file');

/** Imports `content` and returns the served facts of `scientificName`. */
async function importFactValues(content: string | Buffer, scientificName = 'Vulpes vulpes') {
  await importFiles({ table: content });
  const [taxon] = await searchTaxa(scientificName);
  return getFactValues(taxon.id);
}

describe('AnAge', () => {
  it('gives weight, a record lifespan and breeding', async () => {
    expect(await importFactValues(formatAnAge({}))).toEqual({
      adultWeight: '5001',
      maxLifespan: '20.5',
      breeding: 'It has about 4 young in a litter. Pregnancy lasts about 50 days.',
    });
  });

  it('leaves out a questionable lifespan', async () => {
    const values = await importFactValues(formatAnAge({ 'Data quality': 'questionable' }));

    expect(values).not.toHaveProperty('maxLifespan');
  });
});

describe('Amniote', () => {
  it('converts cm to mm, and reads -999 and NA as missing', async () => {
    expect(await importFactValues(formatAmniote({}))).toEqual({
      bodyLength: '605',
      adultWeight: '4500',
      maxLifespan: '20',
    });
  });

  it('leaves out a snake weight that its length does not support', async () => {
    const table = formatAmniote({
      class: 'Reptilia',
      order: 'Squamata',
      genus: 'Vipera',
      species: 'berus',
      adult_body_mass_g: 30_000,
    });

    expect(await importFactValues(table, 'Vipera berus')).toEqual({
      snoutVentLength: '605',
      maxLifespan: '20',
    });
  });
});

describe('EltonTraits', () => {
  it('gives weight, diet and activity', async () => {
    expect(await importFactValues(formatEltonTraits({}))).toEqual({
      adultWeight: '5400',
      diet: 'It eats mostly mammals or birds. It also eats some fruit.',
      activity: 'It is active at twilight and at night.',
    });
  });

  it('leaves out values inferred from relatives', async () => {
    const table = formatEltonTraits({ 'Diet-Certainty': 'D1', 'BodyMass-SpecLevel': 0 });

    expect(Object.keys(await importFactValues(table))).toEqual(['activity']);
  });

  it('reads the cells after a quoted line break', async () => {
    const values = await importFactValues(formatEltonTraits({ 'Diet-Source': 'Ref_1\n' }));

    expect(values.adultWeight).toBe('5400');
  });
});

describe('AVONET', () => {
  it('gives wing length as wing length', async () => {
    expect(await importFactValues(formatAvonet({}), 'Turdus merula')).toEqual({
      wingLength: '125.5',
      adultWeight: '100',
      diet: 'It eats mostly fruit.',
      habitat: 'It lives mainly in forest.',
      migration: 'It does not usually migrate.',
    });
  });

  it('leaves out measurements borrowed from a relative', async () => {
    const table = formatAvonet({ 'Traits.inferred': 'Wing Length; Body Mass' });

    expect(Object.keys(await importFactValues(table, 'Turdus merula'))).toEqual([
      'diet',
      'habitat',
      'migration',
    ]);
  });
});

describe('AmphiBIO', () => {
  it('gives maxima from the Windows-1252 original', async () => {
    const table = Buffer.from(formatAmphiBio({ OBS: 'See Núñez' }), 'latin1');

    expect(await importFactValues(table, 'Bufo bufo')).toEqual({
      maxBodyLength: '140',
      maxWeight: '160',
      maxLifespan: '35',
      habitat: 'It can be found on the ground.',
    });
  });
});

describe('AviList', () => {
  const createWorkbook = (category: string) =>
    writeExcelFile([
      ['Taxon_rank', 'Scientific_name', 'English_name_AviList', 'Range', 'IUCN_Red_List_Category'],
      ['species', 'Turdus merula', 'Eurasian Blackbird', 'Europe to Türkiye', category],
      ['subspecies', 'Turdus merula azorensis', null, 'Azores', null],
    ]).toBuffer();

  it('gives status and range from the XLSX original', async () => {
    expect(await importFactValues(await createWorkbook('CR (PE)'), 'Turdus merula')).toEqual({
      status: 'It is listed as Critically Endangered on the IUCN Red List.',
      range: 'Its range is as follows: Europe to Türkiye.',
    });
  });

  it('gives no status for NE', async () => {
    const values = await importFactValues(await createWorkbook('NE'), 'Turdus merula');

    expect(values).not.toHaveProperty('status');
  });
});

describe('Mammal Diversity Database', () => {
  beforeEach(async () => {
    await importFiles({ table: formatMammalDiversity({}) });
  });

  it('sets the category on the taxon and as a fact with its licence', async () => {
    const { taxon, facts } = await getTaxon(RED_FOX_ID);

    expect(taxon.conservationCategory).toBe('VU');
    expect(facts[0]).toMatchObject({
      topic: 'status',
      source: taxon.statusSource,
      licence: 'CC BY 4.0',
    });
  });

  it('lists only confirmed countries', async () => {
    const { range } = await getFactValues(RED_FOX_ID);

    expect(range).toBe('Its range includes parts of the United Kingdom and France.');
  });

  it("makes its English names searchable and keeps the starter's name", async () => {
    expect(await searchTaxa('reynard')).toMatchObject([{ commonName: 'Red Fox' }]);
  });
});

describe('all sources', () => {
  it('keeps fact ids when a new release changes the values', async () => {
    await importFiles({ table: formatAnAge({}) });
    const { facts: oldFacts } = await getTaxon(RED_FOX_ID);

    await importFiles({ table: formatAnAge({ 'Adult weight (g)': 6000 }) });

    const { facts } = await getTaxon(RED_FOX_ID);
    expect(facts).toEqual([{ ...oldFacts[0], value: '6000' }, ...oldFacts.slice(1)]);
  });

  it('removes a status that a new release withdraws', async () => {
    await importFiles({ table: formatMammalDiversity({}) });

    await importFiles({
      table: formatMammalDiversity({
        iucnStatus: '',
        countryDistribution: '',
        continentDistribution: '',
      }),
    });

    const { taxon } = await getTaxon(RED_FOX_ID);
    expect(taxon).toMatchObject({ conservationCategory: null, statusSource: null });
  });

  it('serves only the preferred source of a topic, whatever the import order', async () => {
    await importFiles({ table: formatEltonTraits({}) });
    await importFiles({ table: formatAnAge({}) });

    const { facts } = await getTaxon(RED_FOX_ID);
    expect(facts.filter(({ kind }) => kind === 'weight')).toMatchObject([
      { value: '5400', unit: 'g' },
    ]);
  });

  it("prefers the row of the accepted name to a synonym's", async () => {
    const table = formatAnAge(
      { Genus: 'Felis', Species: 'domesticus', 'Adult weight (g)': 1 },
      { Genus: 'Felis', Species: 'catus', 'Adult weight (g)': 4000 },
    );

    expect(await importFactValues(table, 'Felis catus')).toMatchObject({ adultWeight: '4000' });
  });

  it('matches a former genus when epithet and common name agree', async () => {
    const values = await importFactValues(
      formatAnAge({ Genus: 'Canis', 'Common name': 'Red fox' }),
    );

    expect(values.maxLifespan).toBe('20.5');
  });

  it('does not match by common name alone', async () => {
    const report = await importFiles({
      table: formatAnAge({ Species: 'alia', 'Common name': 'Red fox' }),
    });

    expect(getSkippedCounts(report)).toEqual({ 'species not in the catalogue': 1 });
  });
});
