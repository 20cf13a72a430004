import { describeBreeding } from '../sentences';
import type { TraitMapping } from '../traitImporter';

const MM_PER_CM = 10;

export const amnioteMapping: TraitMapping = {
  formatName: 'Amniote Life-History Database',
  sourceId: 'amniote',
  requiredColumns: ['class', 'order', 'genus', 'species', 'adult_body_mass_g', 'adult_svl_cm'],
  getScientificName: (row) => `${row.getText('genus')} ${row.getText('species')}`,
  getCommonName: (row) => row.getText('common_name'),
  getValues: (row) => {
    // For birds and mammals this column holds the body length.
    const length = row.getNumber('adult_svl_cm', MM_PER_CM);
    return {
      ...(row.isOneOf('class', 'Reptilia') ? { snoutVentLength: length } : { bodyLength: length }),
      adultWeight: row.getNumber('adult_body_mass_g'),
      // longevity_y is left out. It summarizes records too (21 years for the blackbird, whose
      // maximum is 21.8), so it is no typical lifespan.
      maxLifespan: row.getNumber('maximum_longevity_y'),
      breeding: describeBreeding({
        className: row.getText('class'),
        orderName: row.getText('order'),
        offspringCount: row.getNumber('litter_or_clutch_size_n'),
        gestationDays: row.getNumber('gestation_d'),
        incubationDays: row.getNumber('incubation_d'),
      }),
    };
  },
};
