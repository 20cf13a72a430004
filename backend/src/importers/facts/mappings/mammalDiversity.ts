import { describeList } from '../sentences';
import type { TraitMapping } from '../traitImporter';
import type { TraitRow } from '../traitRow';

const MAX_LISTED_COUNTRY_COUNT = 6;
const DEFINITE_ARTICLE_PATTERN = /^United |Republic|Islands$|^(Philippines|Netherlands|Bahamas)$/;

function splitList(text: string): string[] {
  return text.split(/\s*\|\s*/).filter(Boolean);
}

/** A question mark marks a doubtful occurrence. */
function listConfirmedAreas(row: TraitRow, column: string): string[] {
  return splitList(row.getText(column)).filter((area) => !/\?|^Domesticated$/i.test(area));
}

function describeRange(row: TraitRow): string | undefined {
  const countries = listConfirmedAreas(row, 'countryDistribution').map((country) =>
    DEFINITE_ARTICLE_PATTERN.test(country) ? `the ${country}` : country,
  );
  const hasShortList = countries.length > 0 && countries.length <= MAX_LISTED_COUNTRY_COUNT;
  const areas = hasShortList ? countries : listConfirmedAreas(row, 'continentDistribution');
  // Recent introductions are not listed, so the areas are not the whole range.
  return describeList('Its range includes parts of', areas);
}

export const mammalDiversityMapping: TraitMapping = {
  formatName: 'Mammal Diversity Database',
  sourceId: 'mdd',
  requiredColumns: ['sciName', 'mainCommonName', 'iucnStatus'],
  getScientificName: (row) => row.getText('sciName'),
  getCommonName: (row) => row.getText('mainCommonName'),
  getEnglishNames: (row) => [
    row.getText('mainCommonName'),
    ...splitList(row.getText('otherCommonNames')),
  ],
  getValues: (row) => ({
    status: row.getConservationCategory('iucnStatus'),
    range: describeRange(row),
  }),
};
