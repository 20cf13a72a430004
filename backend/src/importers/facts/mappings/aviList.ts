import type { TraitMapping } from '../traitImporter';

/** AviList gives the range of a species that has subspecies only under those subspecies. */
function describeRange(range: string): string | undefined {
  if (range === '') {
    return undefined;
  }
  const clause = range.replace(/\.$/, '');
  return clause.startsWith('breeds ')
    ? `Its range is as follows: ${clause}.`
    : `Its range is ${clause}.`;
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
    status: row.getConservationCategory('IUCN_Red_List_Category'),
    range: describeRange(row.getText('Range')),
  }),
};
