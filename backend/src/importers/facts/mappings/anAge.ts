import { describeBreeding } from '../sentences';
import type { TraitMapping } from '../traitImporter';
import type { TraitRow } from '../traitRow';

/** Other groups have many atypical weights: 26 kg for the Atlantic salmon, 31 kg for the black mamba. */
function hasTypicalWeight(row: TraitRow): boolean {
  return row.isOneOf('Class', 'Mammalia', 'Aves', 'Reptilia') && !row.isOneOf('Order', 'Squamata');
}

export const anAgeMapping: TraitMapping = {
  formatName: 'AnAge',
  sourceId: 'anage',
  requiredColumns: [
    'Class',
    'Order',
    'Genus',
    'Species',
    'Maximum longevity (yrs)',
    'Data quality',
  ],
  getScientificName: (row) => `${row.getText('Genus')} ${row.getText('Species')}`,
  getCommonName: (row) => row.getText('Common name'),
  getValues: (row) => ({
    adultWeight: hasTypicalWeight(row) ? row.getNumber('Adult weight (g)') : undefined,
    maxLifespan: row.isOneOf('Data quality', 'acceptable', 'high')
      ? row.getNumber('Maximum longevity (yrs)')
      : undefined,
    breeding: describeBreeding({
      className: row.getCategory('Class'),
      orderName: row.getCategory('Order'),
      offspringCount: row.getNumber('Litter/Clutch size'),
      gestationDays: row.getNumber('Gestation/Incubation (days)'),
      incubationDays: row.isOneOf('Class', 'Aves')
        ? row.getNumber('Gestation/Incubation (days)')
        : undefined,
    }),
  }),
};
