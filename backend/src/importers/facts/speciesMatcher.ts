import { normalizeSearchText } from '@spoorbook/contract';

import type { CatalogueTaxon } from '../../db/catalogue';
import type { Catalogue } from '../taxonomy/catalogue';
import { getEpithetStem, parseBinomial } from '../taxonomy/scientificName';

export interface SpeciesMatch {
  species: CatalogueTaxon;
  /** 0 for the accepted name, 1 for its epithet in another genus, 2 for any other synonym. */
  nameDistance: number;
}

function getRecombinationKey(binomial: string, commonName: string): string {
  return `${getEpithetStem(binomial)} ${normalizeSearchText(commonName)}`;
}

function getNameDistance(binomial: string, { scientificName }: CatalogueTaxon): number {
  if (binomial === scientificName) {
    return 0;
  }
  return getEpithetStem(binomial) === getEpithetStem(scientificName) ? 1 : 2;
}

/**
 * Creates a resolver for the names in a trait table. Many species have moved to another genus since
 * publication, so a name that is no known synonym matches if epithet and common name both agree.
 */
export function createSpeciesMatcher(catalogue: Catalogue) {
  const speciesByRecombinationKey = new Map<string, CatalogueTaxon>();
  for (const taxon of catalogue.listTaxa()) {
    if (taxon.rank === 'species' && taxon.commonName !== null) {
      const key = getRecombinationKey(taxon.scientificName, taxon.commonName);
      if (taxon.isStarter || !speciesByRecombinationKey.has(key)) {
        speciesByRecombinationKey.set(key, taxon);
      }
    }
  }
  return (name: string, commonName: string): SpeciesMatch | undefined => {
    const binomial = parseBinomial(name.toLowerCase());
    if (binomial === undefined) {
      return undefined;
    }
    const species =
      catalogue.findSpecies(name) ??
      speciesByRecombinationKey.get(getRecombinationKey(binomial, commonName));
    return species && { species, nameDistance: getNameDistance(binomial, species) };
  };
}
