import type { Catalogue } from './catalogue';
import type { CatalogueTaxon } from '../../db/catalogue';
import { requireDecodedText } from '../input/text';

const MAX_NAME_LENGTH = 120;

function toTitleCase(name: string): string {
  return name.replace(/(^| (?!(?:of|the|and|in|de|del) ))\p{Ll}/gu, (start) => start.toUpperCase());
}

/** Makes `names` searchable. The first becomes the common name of a species that has none. */
export function addEnglishNames(
  catalogue: Catalogue,
  species: CatalogueTaxon,
  names: readonly string[],
): void {
  for (const name of names.map(requireDecodedText)) {
    if (name !== '' && name !== species.scientificName && name.length <= MAX_NAME_LENGTH) {
      if (species.commonName === null) {
        catalogue.updateTaxon(species, { commonName: toTitleCase(name) });
      } else {
        catalogue.addVernacularName(name, species);
      }
    }
  }
}
