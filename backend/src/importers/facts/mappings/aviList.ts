import type { TraitMapping } from '../traitImporter';
import type { TraitRow } from '../traitRow';

/** AviList gives the range of a species that has subspecies only under those subspecies. */
function describeRange(range: string): string | undefined {
  return range === '' ? undefined : `Its range is as follows: ${range.replace(/\.$/, '')}.`;
}

/** AviList also gives NE to species that the Red List does cover, such as the great tit. */
function getStatus(row: TraitRow) {
  const category = row.getConservationCategory('IUCN_Red_List_Category');
  return category === 'NE' ? undefined : category;
}

export const aviListMapping: TraitMapping = {
  formatName: 'AviList',
  sourceId: 'avilist',
  requiredColumns: ['Taxon_rank', 'Scientific_name', 'English_name_AviList'],
  getScientificName: (row) => row.getText('Scientific_name'),
  getCommonName: (row) => row.getText('English_name_AviList'),
  getEnglishNames: (row) => [
    row.getText('English_name_AviList'),
    row.getText('English_name_Clements_v2024'),
    row.getText('English_name_BirdLife_v9'),
  ],
  getSkipReason: (row) => (row.isOneOf('Taxon_rank', 'species') ? undefined : 'not a species'),
  getValues: (row) => ({
    status: getStatus(row),
    range: describeRange(row.getText('Range')),
  }),
};
