import type { TraitMapping } from '../traitImporter';

const INFERRED_MASS_SOURCES = [
  'Inferred',
  'DataFromSplit',
  'EltonTraits_GenAvg',
  'EltonTraits_Model',
];

const HABITAT_SENTENCES = {
  Forest: 'It lives mainly in forest.',
  Woodland: 'It lives mainly in open woodland.',
  Shrubland: 'It lives mainly in scrub and bushy country.',
  Grassland: 'It lives mainly in grassland.',
  Desert: 'It lives mainly in deserts and other dry country.',
  Rock: 'It lives mainly in rocky places.',
  Wetland: 'It lives mainly in wetlands, such as lakes and marshes.',
  Riverine: 'It lives mainly along rivers and streams.',
  Coastal: 'It lives mainly along coasts.',
  Marine: 'It lives mainly at sea.',
  'Human Modified': 'It lives mainly in places shaped by people, such as towns, gardens and farms.',
};

const DIET_SENTENCES = {
  Invertivore: 'It eats mostly insects and other invertebrates.',
  Vertivore: 'It eats mostly land vertebrates, such as mammals, birds or reptiles.',
  'Aquatic predator': 'It eats mostly fish or other water animals.',
  Scavenger: 'It eats mostly carrion.',
  Frugivore: 'It eats mostly fruit.',
  Granivore: 'It eats mostly seeds or nuts.',
  Nectarivore: 'It eats mostly nectar.',
  'Herbivore terrestrial': 'It eats mostly leaves and other parts of land plants.',
  'Herbivore aquatic': 'It eats mostly water plants.',
  Omnivore: 'It eats several kinds of food, and none makes up most of its diet.',
};

const MIGRATION_SENTENCES: Record<number, string> = {
  1: 'It does not usually migrate.',
  2: 'It is partly migratory: some birds migrate, or move only short distances.',
  3: 'It is migratory: most birds travel long distances each year.',
};

/** Covers the BirdLife sheet, alone or in the published workbook. */
export const avonetMapping: TraitMapping = {
  formatName: 'AVONET',
  sourceId: 'avonet',
  requiredColumns: ['Species1', 'Wing.Length', 'Mass', 'Mass.Source', 'Traits.inferred'],
  getScientificName: (row) => row.getText('Species1'),
  getValues: (row) => {
    const inferredTraits = row.getText('Traits.inferred');
    const isWeightInferred =
      /mass/i.test(inferredTraits) || row.isOneOf('Mass.Source', ...INFERRED_MASS_SOURCES);
    return {
      wingLength: /wing\slength/i.test(inferredTraits) ? undefined : row.getNumber('Wing.Length'),
      adultWeight: isWeightInferred ? undefined : row.getNumber('Mass'),
      diet: row.getPhrase('Trophic.Niche', DIET_SENTENCES),
      habitat: row.getPhrase('Habitat', HABITAT_SENTENCES),
      migration: MIGRATION_SENTENCES[row.getNumber('Migration') ?? 0],
    };
  },
};
