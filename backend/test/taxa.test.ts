import { taxonResponseSchema, taxonSearchResponseSchema } from '@spoorbook/contract';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestApp, type TestApp } from './support/testApp';
import { runTransaction } from '../src/db/pool';
import { Catalogue } from '../src/importers/taxonomy/catalogue';

const IMPORTED_SPECIES = [
  { scientificName: 'Novus rarus', commonName: 'Rüppell’s Quoz', isCommonlyObserved: false },
  {
    scientificName: 'Novus vulgaris',
    commonName: 'Lesser Long-eared Quoz',
    isCommonlyObserved: true,
  },
  { scientificName: 'Novus piscis', commonName: 'Robin', isCommonlyObserved: false },
];

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
  await runTransaction(testApp.pool, async (client) => {
    const catalogue = await Catalogue.load(client);
    const [parent] = catalogue.listByName('kingdom', 'Animalia');
    for (const species of IMPORTED_SPECIES) {
      catalogue.updateTaxon(catalogue.addTaxon({ ...species, rank: 'species', parent }), species);
    }
    catalogue.addVernacularName('Fire Fox', catalogue.listByName('species', 'Ailurus fulgens')[0]);
    await catalogue.save(client);
  });
});
afterAll(() => testApp.close());

async function searchCommonNames(q: string) {
  const response = await request(testApp.app).get('/taxa').query({ q }).expect(200);
  return taxonSearchResponseSchema.parse(response.body).taxa.map(({ commonName }) => commonName);
}

describe('GET /taxa/{id}', () => {
  it('returns the taxon with its ancestry and sourced facts', async () => {
    const response = await request(testApp.app).get('/taxa/180604').expect(200);

    const { taxon, facts } = taxonResponseSchema.parse(response.body);
    expect(taxon.ancestry.map(({ scientificName }) => scientificName)).toEqual([
      'Animalia',
      'Chordata',
      'Mammalia',
      'Carnivora',
      'Canidae',
      'Vulpes',
    ]);
    expect(facts).toContainEqual(
      expect.objectContaining({ kind: 'lifespan', unit: 'years', licence: 'CC BY 3.0' }),
    );
  });

  it.each([
    ['1', 404, 'taxon_not_found'],
    ['fox', 400, 'invalid_request'],
  ])('answers the id %s with %i', async (taxonId, expectedStatus, expectedCode) => {
    const response = await request(testApp.app).get(`/taxa/${taxonId}`).expect(expectedStatus);

    expect(response.body.error.code).toBe(expectedCode);
  });
});

describe('GET /taxa?q=', () => {
  it.each([
    ['RED  FOX', 'Red Fox'],
    ['fox', 'Red Fox'],
    ['red foxes', 'Red Fox'],
    ['fox, red', 'Red Fox'],
    ['vulpes vul', 'Red Fox'],
    ['Vulpes vulpes', 'Red Fox'],
    ['Felis domesticus', 'Cat'],
    ['gray wolf', 'Grey Wolf'],
    ['ring tailed lemur', 'Ring-tailed Lemur'],
    ['honeybee', 'Western Honey Bee'],
    ['ruppells quoz', 'Rüppell’s Quoz'],
    ['tiger', 'Tiger'],
  ])('lists first for "%s" the %s', async (query, expectedName) => {
    expect((await searchCommonNames(query))[0]).toBe(expectedName);
  });

  it('finds part of a compound word', async () => {
    expect(await searchCommonNames('pecker')).toContain('Downy Woodpecker');
  });

  it('lists well-known species before an obscure exact match', async () => {
    const names = await searchCommonNames('robin');

    expect(names.slice(0, 2).sort()).toEqual(['American Robin', 'European Robin']);
    expect(names).toContain('Robin');
  });

  it('lists matches of the displayed name before matches of a vernacular', async () => {
    const names = await searchCommonNames('fox');

    expect(names.filter((name) => name === 'Red Panda' || name === 'Fennec Fox')).toEqual([
      'Fennec Fox',
      'Red Panda',
    ]);
  });

  it('lists commonly observed species before other imported ones', async () => {
    expect(await searchCommonNames('quoz')).toEqual(['Lesser Long-eared Quoz', 'Rüppell’s Quoz']);
  });

  it.each(['%', '_', 'f_x', 'red%', '\\', '-', "'; --"])('treats %s as text', async (query) => {
    expect(await searchCommonNames(query)).toEqual([]);
  });

  it('returns at most 30 taxa', async () => {
    expect(await searchCommonNames('a')).toHaveLength(30);
  });

  it('rejects an empty query', async () => {
    const response = await request(testApp.app).get('/taxa?q=%20').expect(400);

    expect(response.body.error.message).toBe('q: must not be empty');
  });
});
