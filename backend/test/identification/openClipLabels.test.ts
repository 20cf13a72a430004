import { describe, expect, it } from 'vitest';

import { createTaxonomy, findNode, sumValues } from './support/taxonomies';
import { createLabelSet } from '../../src/services/identification/openClip/labels';
import {
  computeOpenClipDistribution,
  createOutcomeTable,
  openClipCalibrationSchema,
} from '../../src/services/identification/openClip/openClipDistribution';

const taxonomy = createTaxonomy([
  { path: 'Carnivora/Canidae/Vulpes/vulpes', commonName: 'Red Fox', starterTier: 1 },
  { path: 'Carnivora/Canidae/Vulpes/fulva', commonName: 'red fox' },
  { path: 'Carnivora/Canidae/Vulpes/cana', commonName: 'Afghan Fox' },
  { path: 'Carnivora/Canidae/Vulpes/zerda', commonName: 'Fennec', isCommonlyObserved: true },
  { path: 'Carnivora/Felidae/Puma/concolor', commonName: 'Panther' },
  { path: 'Carnivora/Felidae/Panthera/pardus', commonName: 'Panther' },
]);
const labelSet = createLabelSet(taxonomy, '{name}');
const prompts = labelSet.labels.map(({ prompt }) => prompt);

function findLabelledTaxa(name: string) {
  return labelSet.labels
    .filter(({ prompt }) => prompt.toLowerCase() === name)
    .map(({ node }) => node?.row.scientificName);
}

/** Scores a photo that is similar to `matchingPrompt` alone. */
function scorePhoto(matchingPrompt: string | undefined, readyCount = prompts.length) {
  const similarities = Float32Array.from(prompts.slice(0, readyCount), (prompt) =>
    prompt === matchingPrompt ? 0.35 : 0.15,
  );
  const distribution = computeOpenClipDistribution(
    createOutcomeTable(labelSet, readyCount),
    openClipCalibrationSchema.parse({}),
    similarities,
  );
  return {
    ...distribution,
    getShare: (name: string) => distribution.shares[findNode(taxonomy, name).index],
  };
}

describe('open_clip labels', () => {
  it('put a shared name at the common ancestor', () => {
    expect(findLabelledTaxa('panther')).toEqual(['Felidae']);
  });

  it('leave a starter species its name when an imported species shares it', () => {
    expect(findLabelledTaxa('red fox')).toEqual(['vulpes']);
  });

  it('are ordered commonest first', () => {
    expect(prompts.filter((prompt) => /Fox|Fennec/.test(prompt))).toEqual([
      'Red Fox',
      'Fennec',
      'Afghan Fox',
    ]);
  });
});

describe('the open_clip distribution', () => {
  it('favours the species whose label matches', () => {
    expect(scorePhoto('Fennec').getShare('zerda')).toBeGreaterThan(0.99);
  });

  it('counts a person as no animal', () => {
    expect(scorePhoto('a photo of a person.').notAnimal).toBeGreaterThan(0.99);
  });

  it('sums to 1', () => {
    const { shares, notAnimal } = scorePhoto(undefined);
    expect(sumValues(shares) + notAnimal).toBeCloseTo(1, 12);
  });

  it('counts a species without a vector under the other members of its genus', () => {
    const expectedShare = sumValues(
      ['Vulpes', 'zerda', 'cana'].map(scorePhoto(undefined).getShare),
    );
    expect(scorePhoto(undefined, labelSet.requiredCount).getShare('Vulpes')).toBeCloseTo(
      expectedShare,
      6,
    );
  });
});
