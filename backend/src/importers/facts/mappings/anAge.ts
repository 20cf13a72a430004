import { describeBreeding } from '../sentences';
import type { TraitMapping } from '../traitImporter';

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
    // The weights of fish are far above those of typical adults: 26 kg for the Atlantic salmon.
    adultWeight: row.isOneOf('Class', 'Mammalia', 'Aves', 'Reptilia', 'Amphibia')
      ? row.getNumber('Adult weight (g)')
      : undefined,
    maxLifespan: row.isOneOf('Data quality', 'acceptable', 'high')
      ? row.getNumber('Maximum longevity (yrs)')
      : undefined,
    breeding: describeBreeding({
      className: row.getText('Class'),
      orderName: row.getText('Order'),
      offspringCount: row.getNumber('Litter/Clutch size'),
      gestationDays: row.getNumber('Gestation/Incubation (days)'),
      incubationDays: row.isOneOf('Class', 'Aves')
        ? row.getNumber('Gestation/Incubation (days)')
        : undefined,
    }),
  }),
};
