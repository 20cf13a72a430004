import { describe, expect, it } from 'vitest';

import { createColourApp } from './support/colourClassifier';
import {
  createJpeg,
  getConfidence,
  getTopName,
  identifyPhotos,
  POLL_OPTIONS,
} from './support/photos';
import type { TestApp } from '../support/testApp';

async function identifyColour(testApp: TestApp, colour: string) {
  return identifyPhotos(testApp, [await createJpeg(colour)]);
}

describe('a classifier profile', () => {
  it('answers the photos in upload order', async () => {
    const response = await identifyPhotos(await createColourApp(), [
      await createJpeg('blue'),
      await createJpeg('red'),
    ]);
    expect([getTopName(response, 0), getTopName(response, 1)]).toEqual([
      'Canis latrans',
      'Vulpes vulpes',
    ]);
  });

  it('counts a class without a taxon as no animal', async () => {
    const { photos } = await identifyColour(await createColourApp(), 'lime');
    expect(photos[0].notAnimal).toBeGreaterThan(0.99);
  });

  it.each([
    ['a synonym to its species', 'Felidae,Uncia,Uncia uncia,', 'Panthera uncia'],
    ['an unlisted species to its nearest listed ancestor', 'Canidae,Cuon,Cuon alpinus,', 'Canidae'],
    ['a wholly unlisted lineage to the kingdom', 'Milnesiidae,,,', 'Animalia'],
    ['a family to its typical member', 'Corvidae,,,Garrulus glandarius', 'Garrulus glandarius'],
  ])('resolves %s', async (_description, redClass, expectedName) => {
    expect(getTopName(await identifyColour(await createColourApp({ redClass }), 'red'))).toBe(
      expectedName,
    );
  });

  it('reads a channels-last graph that outputs probabilities', async () => {
    const expected = await identifyColour(await createColourApp(), '#806040');
    const actual = await identifyColour(
      await createColourApp({ layout: 'nhwc', output: 'probabilities' }),
      '#806040',
    );
    expect(getConfidence(actual, 'Vulpes vulpes')).toBeCloseTo(
      getConfidence(expected, 'Vulpes vulpes'),
      4,
    );
  });

  it('trusts a species less when its logit stands out less, although the softmax is certain', async () => {
    const testApp = await createColourApp({
      profileOverrides: { calibration: { logitScale: 10, standardScoreWeight: 1 } },
    });
    expect(
      getConfidence(await identifyColour(testApp, '#ff1000'), 'Vulpes vulpes'),
    ).toBeGreaterThan(0.9);
    expect(getConfidence(await identifyColour(testApp, '#ff4000'), 'Vulpes vulpes')).toBeLessThan(
      0.3,
    );
  });

  it('names a species that is added to the catalogue, without a restart', async () => {
    const testApp = await createColourApp({ redClass: 'Canidae,Vulpes,Vulpes cana,' });
    await testApp.pool.query(`
      INSERT INTO taxa (id, parent_key, rank, scientific_name, common_name)
      SELECT 'sb-vulpes-cana', taxon_key, 'species', 'Vulpes cana', 'Blanford''s Fox'
      FROM taxa WHERE scientific_name = 'Vulpes';
      UPDATE catalogue_state SET revision = revision + 1`);
    await expect
      .poll(async () => getTopName(await identifyColour(testApp, 'red')), POLL_OPTIONS)
      .toBe('Vulpes cana');
  });
});
