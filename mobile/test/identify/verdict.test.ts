import { array, assert, integer, property } from 'fast-check';

import { formatConfidence } from '~/i18n/formatConfidence';
import { getVerdict, toPercent } from '~/lib/verdict';

import { createIdentifyResponse } from '../../../dev/stand-ins/identifyApi';
import {
  ANIMALIA,
  ARCTIC_FOX,
  BADGER,
  CANIDAE,
  COYOTE,
  FENNEC_FOX,
  GREY_HERON,
  GREY_WOLF,
  MAMMALIA,
  RED_FOX,
  SAMPLE_TAXA,
  SPRING_PEEPER,
} from '../../../dev/stand-ins/taxa';
import { requireValue } from '../support/requireValue';

function summarizeVerdict(...photos: Parameters<typeof createIdentifyResponse>) {
  const { kind, answer, alternatives, hasDisagreement } = getVerdict(
    createIdentifyResponse(...photos),
  );
  return {
    kind,
    answer: answer && `${answer.taxon.scientificName} ${toPercent(answer.confidence)}`,
    alternatives: alternatives.map(
      ({ taxon, confidence }) => `${taxon.commonName} ${toPercent(confidence)}`,
    ),
    hasDisagreement,
  };
}

describe('answer', () => {
  it('is a species at exactly 0.60', () => {
    expect(summarizeVerdict([[RED_FOX, 0.6]])).toMatchObject({
      kind: 'species',
      answer: 'Vulpes vulpes 60',
    });
  });

  it('is the genus when the species is just under 0.60', () => {
    expect(
      summarizeVerdict([
        [RED_FOX, 0.59],
        [ARCTIC_FOX, 0.3],
      ]),
    ).toMatchObject({ kind: 'higherRank', answer: 'Vulpes 89' });
  });

  it('counts 0.5 + 0.2 + 0.1 as 0.80', () => {
    expect(
      summarizeVerdict([
        [RED_FOX, 0.5],
        [ARCTIC_FOX, 0.2],
        [FENNEC_FOX, 0.1],
      ]).answer,
    ).toBe('Vulpes 80');
  });

  it('adds the share of a higher-rank candidate to its listed species', () => {
    expect(
      summarizeVerdict([
        [CANIDAE, 0.5],
        [RED_FOX, 0.35],
      ]).answer,
    ).toBe('Canidae 85');
  });

  it('can be a class', () => {
    expect(
      summarizeVerdict([
        [MAMMALIA, 0.5],
        [RED_FOX, 0.4],
      ]).answer,
    ).toBe('Mammalia 90');
  });

  it('is never a phylum or a kingdom', () => {
    expect(
      summarizeVerdict([
        [RED_FOX, 0.5],
        [GREY_HERON, 0.5],
      ]),
    ).toMatchObject({ kind: 'unidentified', answer: null });
  });

  it('is "no animal" when that is likelier than any animal', () => {
    expect(summarizeVerdict([[RED_FOX, 0.4]]).kind).toBe('noAnimal');
  });

  it('is not "no animal" when some animal is likelier', () => {
    expect(
      summarizeVerdict([
        [ANIMALIA, 0.3],
        [RED_FOX, 0.3],
      ]).kind,
    ).toBe('unidentified');
  });
});

describe('alternatives', () => {
  it('are the five likeliest species after the answer', () => {
    const { alternatives } = summarizeVerdict([
      [RED_FOX, 0.6],
      [CANIDAE, 0.15],
      [GREY_HERON, 0.01],
      [BADGER, 0.02],
      [GREY_WOLF, 0.03],
      [FENNEC_FOX, 0.04],
      [ARCTIC_FOX, 0.05],
      [COYOTE, 0.06],
    ]);
    expect(alternatives).toEqual([
      'Coyote 6',
      'Arctic Fox 5',
      'Fennec Fox 4',
      'Grey Wolf 3',
      'European Badger 2',
    ]);
  });

  it('include the likeliest species when there is no species answer', () => {
    expect(
      summarizeVerdict([
        [RED_FOX, 0.4],
        [SPRING_PEEPER, 0.3],
      ]).alternatives,
    ).toEqual(['Red Fox 40', 'Spring Peeper 30']);
  });
});

describe('several photos', () => {
  it('count an absent taxon as zero in the average', () => {
    expect(summarizeVerdict([[RED_FOX, 0.9]], [[RED_FOX, 0.9]], [[CANIDAE, 0.9]]).answer).toBe(
      'Vulpes vulpes 60',
    );
  });

  it('disagree when each is confident of another species', () => {
    expect(summarizeVerdict([[RED_FOX, 0.9]], [[COYOTE, 0.7]]).hasDisagreement).toBe(true);
  });

  it('disagree when a species is outside the family of another photo', () => {
    expect(summarizeVerdict([[BADGER, 0.9]], [[CANIDAE, 0.9]]).hasDisagreement).toBe(true);
  });

  it('agree when one is only less specific', () => {
    expect(summarizeVerdict([[RED_FOX, 0.9]], [[CANIDAE, 0.9]]).hasDisagreement).toBe(false);
  });

  it('agree when only one is confident', () => {
    expect(summarizeVerdict([[RED_FOX, 0.9]], [[GREY_HERON, 0.55]]).hasDisagreement).toBe(false);
  });

  it('give the verdict of one photo when they are all equal', () => {
    const length = SAMPLE_TAXA.length;
    const exponents = array(integer({ min: 0, max: 30 }), { minLength: length, maxLength: length });
    assert(
      property(exponents, (values) => {
        const total = values.reduce((sum, value) => sum + 2 ** value, 0);
        const scores = SAMPLE_TAXA.map((taxon, index): [typeof taxon, number] => [
          taxon,
          2 ** requireValue(values[index]) / total,
        ]);
        expect(summarizeVerdict(scores, scores)).toEqual(summarizeVerdict(scores));
      }),
      { seed: 1 },
    );
  });
});

describe('formatConfidence', () => {
  it('adds words without changing the number', () => {
    expect(formatConfidence(0.82, 'percentage')).toEqual({ percent: '82%' });
    expect(formatConfidence(0.82, 'percentageWithWords')).toEqual({
      percent: '82%',
      words: 'Likely',
    });
  });

  it('does not show a possible species as 0%', () => {
    expect(formatConfidence(0.001, 'percentage').percent).toBe('<1%');
  });
});
