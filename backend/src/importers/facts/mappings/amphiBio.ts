import { describeList, formatCount, joinSentences } from '../sentences';
import type { TraitMapping } from '../traitImporter';
import type { TraitRow } from '../traitRow';

const FOODS = {
  Arthro: 'insects or other arthropods',
  Vert: 'small vertebrates',
  Leaves: 'leaves',
  Flowers: 'flowers',
  Seeds: 'seeds',
  Fruits: 'fruit',
};
const HABITATS = {
  Ter: 'on the ground',
  Aqu: 'in water',
  Arb: 'up in vegetation',
  Fos: 'underground',
};
const ACTIVE_TIMES = { Diu: 'by day', Crepu: 'at twilight', Noc: 'at night' };
const DEVELOPMENT_SENTENCES = {
  Lar: 'Its young start life as tadpoles or larvae.',
  Dir: 'Its eggs hatch into small versions of the adult.',
  Viv: 'It can give birth to live young.',
};

function describeBreeding(row: TraitRow): string | undefined {
  const maxCount = row.getNumber('Litter_size_max_n') ?? 0;
  return joinSentences(
    maxCount >= 2
      ? `It has up to about ${formatCount(maxCount)} eggs or young at a time.`
      : undefined,
    ...row.listFlaggedPhrases(DEVELOPMENT_SENTENCES),
  );
}

export const amphiBioMapping: TraitMapping = {
  formatName: 'AmphiBIO',
  sourceId: 'amphibio',
  requiredColumns: ['Species', 'Body_mass_g', 'Body_size_mm', 'Longevity_max_y'],
  getScientificName: (row) => row.getText('Species'),
  // The publisher defines all three measurements as maxima.
  getValues: (row) => ({
    maxBodyLength: row.getNumber('Body_size_mm'),
    maxWeight: row.getNumber('Body_mass_g'),
    maxLifespan: row.getNumber('Longevity_max_y'),
    diet: describeList('Its food includes', row.listFlaggedPhrases(FOODS)),
    habitat: describeList('It can be found', row.listFlaggedPhrases(HABITATS)),
    activity: describeList('It is active', row.listFlaggedPhrases(ACTIVE_TIMES)),
    breeding: describeBreeding(row),
  }),
};
