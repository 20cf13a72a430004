import { describeBreeding } from '../sentences';
import type { TraitMapping, TraitValues } from '../traitImporter';
import type { TraitRow } from '../traitRow';

const MM_PER_CM = 10;
const DAYS_PER_YEAR = 365;
const MIN_REPTILE_RECORD_YEARS = 5;

/** Plausible ranges of weight divided by length cubed, in g/cm³. */
const BIRD_OR_MAMMAL_BUILD = { min: 0.0002, max: 0.2 };
const LIZARD_BUILD = { min: 0.01, max: 0.1 };

function getMeasurements(row: TraitRow): TraitValues {
  const weight = row.getNumber('adult_body_mass_g');
  const length = row.getNumber('adult_svl_cm', MM_PER_CM);
  const build = weight && length ? weight / (length / MM_PER_CM) ** 3 : undefined;
  const hasBuild = ({ min, max }: typeof LIZARD_BUILD) =>
    build !== undefined && build >= min && build <= max;

  if (row.isOneOf('class', 'Reptilia')) {
    // Many lizard and snake weights are far too high, such as 31 kg for the black mamba, so one is
    // kept only if the length supports it.
    const isWeightPlausible = !row.isOneOf('order', 'Squamata') || hasBuild(LIZARD_BUILD);
    return { snoutVentLength: length, adultWeight: isWeightPlausible ? weight : undefined };
  }
  // For birds and mammals adult_svl_cm holds the body length.
  const isPlausible = build === undefined || hasBuild(BIRD_OR_MAMMAL_BUILD);
  return isPlausible ? { bodyLength: length, adultWeight: weight } : {};
}

/** Rejects records that rest on a few short-lived captives, such as 1.3 years for the smooth snake. */
function getMaxLifespan(row: TraitRow): number | undefined {
  const years = row.getNumber('maximum_longevity_y');
  const maturityYears = row.getNumber('female_maturity_d', 1 / DAYS_PER_YEAR) ?? 0;
  const classMinYears = row.isOneOf('class', 'Reptilia') ? MIN_REPTILE_RECORD_YEARS : 0;
  return years && years >= Math.max(2 * maturityYears, classMinYears) ? years : undefined;
}

export const amnioteMapping: TraitMapping = {
  formatName: 'Amniote Life-History Database',
  sourceId: 'amniote',
  requiredColumns: ['class', 'order', 'genus', 'species', 'adult_body_mass_g', 'adult_svl_cm'],
  getScientificName: (row) => `${row.getText('genus')} ${row.getText('species')}`,
  getCommonName: (row) => row.getText('common_name'),
  // longevity_y is left out. It summarizes records too (21.1 years for the blackbird, whose maximum
  // is 21.8), so it is no typical lifespan.
  getValues: (row) => ({
    ...getMeasurements(row),
    maxLifespan: getMaxLifespan(row),
    breeding: describeBreeding({
      className: row.getCategory('class'),
      orderName: row.getCategory('order'),
      offspringCount: row.getNumber('litter_or_clutch_size_n'),
      gestationDays: row.getNumber('gestation_d'),
      incubationDays: row.getNumber('incubation_d'),
    }),
  }),
};
