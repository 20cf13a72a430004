import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createColourApp } from './support/colourClassifier';
import { createJpeg, getConfidence, identifyPhotos } from './support/photos';
import {
  createTaxonomy,
  findNode,
  PROPERTY_OPTIONS,
  scoredPhotosArbitrary,
} from './support/taxonomies';
import {
  applyLocationPrior,
  createAreaSurvey,
} from '../../src/services/identification/locationPrior';
import { sumSubtrees } from '../../src/services/identification/taxonomy';
import { createRowAt, importRecords } from '../records/support/downloads';

const carnivores = createTaxonomy(
  [
    'Canidae/Vulpes/fox',
    'Canidae/Canis/wolf',
    'Canidae/Canis/jackal',
    'Canidae/Canis/dog',
    'Felidae/Felis/cat',
  ].map((path) => ({ path: `Carnivora/${path}` })),
);

function adjustShares(sharesByName: Record<string, number>, countsByName: Record<string, number>) {
  const shares = Float64Array.from(
    carnivores.nodes,
    ({ row }) => sharesByName[row.scientificName] ?? 0,
  );
  const counts = Object.entries(countsByName).map(([name, recordCount]) => ({
    taxonKey: findNode(carnivores, name).row.taxonKey,
    recordCount,
  }));
  const adjusted = applyLocationPrior(
    { shares, notAnimal: 0 },
    createAreaSurvey(carnivores, counts),
  );
  return Object.fromEntries(
    Object.keys(sharesByName).map((name) => [
      name,
      adjusted.shares[findNode(carnivores, name).index],
    ]),
  );
}

describe('the location prior', () => {
  const canidSurvey = { fox: 900, wolf: 50, jackal: 10 };

  it('promotes a recorded species over an unrecorded relative', () => {
    expect(adjustShares({ fox: 0.5, dog: 0.5 }, canidSurvey).fox).toBeGreaterThan(0.8);
  });

  it('leaves an obvious pet above the species threshold', () => {
    expect(adjustShares({ dog: 0.9, wolf: 0.1 }, canidSurvey).dog).toBeGreaterThan(0.6);
  });

  it.each([
    ['are few', { fox: 20, wolf: 5, jackal: 1 }],
    ['are all of one species', { fox: 5000 }],
  ])('changes nothing where the records %s', (_description, counts) => {
    expect(adjustShares({ fox: 0.5, dog: 0.5 }, counts)).toEqual({ fox: 0.5, dog: 0.5 });
  });

  it('does not demote a family that the records do not cover', () => {
    expect(adjustShares({ fox: 0.5, cat: 0.5 }, canidSurvey)).toEqual({ fox: 0.5, cat: 0.5 });
  });

  it('keeps the total probability of the animals', () => {
    const countsArbitrary = fc.array(fc.nat(200), { minLength: 80 });
    const property = fc.property(
      scoredPhotosArbitrary,
      countsArbitrary,
      ({ taxonomy, distributions: [distribution] }, recordCounts) => {
        const counts = taxonomy.nodes.map(({ row, index }) => ({
          taxonKey: row.taxonKey,
          recordCount: recordCounts[index],
        }));
        const { shares } = applyLocationPrior(distribution, createAreaSurvey(taxonomy, counts));
        expect(sumSubtrees(taxonomy, shares)[0]).toBeCloseTo(1 - distribution.notAnimal, 12);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('uses the records near the coordinates of a request', async () => {
    const testApp = await createColourApp();
    const rows = ['Vulpes vulpes', 'Canis lupus', 'Canis aureus'].flatMap((species) =>
      Array(100).fill(createRowAt(52.5, 13.4, { species })),
    );
    await importRecords(testApp.pool, rows);
    const foxOrCoyote = [await createJpeg('magenta')];

    const nearby = await identifyPhotos(testApp, foxOrCoyote, { lat: '52.3', lon: '13.1' });
    const distant = await identifyPhotos(testApp, foxOrCoyote, { lat: '40.7', lon: '-74' });

    expect(getConfidence(nearby, 'Canis latrans')).toBeLessThan(
      getConfidence(distant, 'Canis latrans') / 2,
    );
  });
});
