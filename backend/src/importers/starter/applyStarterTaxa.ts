import type { StarterTaxon } from './starterFiles';
import type { CatalogueTaxon } from '../../db/catalogue';
import type { Catalogue } from '../taxonomy/catalogue';

/**
 * Returns the existing taxa that `starter` describes. A taxon that carries another starter row's
 * name belongs to that row, even if it still has the TSN or a synonym of `starter`.
 */
function listExistingTaxa(
  catalogue: Catalogue,
  starter: StarterTaxon,
  starterNames: ReadonlySet<string>,
): CatalogueTaxon[] {
  const { rank, scientificName, tsn, synonyms } = starter;
  const homonyms = catalogue.listByName(rank, scientificName);
  const taxa = [
    homonyms.find((taxon) => taxon.id === tsn || taxon.isStarter) ?? homonyms[0],
    catalogue.findById(tsn),
    ...synonyms.flatMap((synonym) => catalogue.listByName(rank, synonym)),
  ].filter((taxon): taxon is CatalogueTaxon => taxon?.rank === rank);
  return [...new Set(taxa)].filter(
    (taxon) => taxon.scientificName === scientificName || !starterNames.has(taxon.scientificName),
  );
}

function requireParent(catalogue: Catalogue, starter: StarterTaxon): CatalogueTaxon | undefined {
  if (starter.parent === undefined) {
    return undefined;
  }
  const { rank, scientificName } = starter.parent;
  const parent = catalogue.listByName(rank, scientificName).find((taxon) => taxon.isStarter);
  if (parent === undefined) {
    throw new Error(
      `The ${rank} ${scientificName} of ${starter.scientificName} has no starter row`,
    );
  }
  return parent;
}

function applyStarterTaxon(
  catalogue: Catalogue,
  starter: StarterTaxon,
  existingTaxa: CatalogueTaxon[],
): CatalogueTaxon {
  const { rank, scientificName, commonName, memberName, starterTier } = starter;
  const parent = requireParent(catalogue, starter);
  const taxon = existingTaxa[0] ?? catalogue.addTaxon({ rank, scientificName, parent });
  if (rank === 'species') {
    existingTaxa.slice(1).forEach((duplicate) => catalogue.mergeSpecies(duplicate, taxon));
  }
  if (starter.tsn !== undefined) {
    catalogue.replaceId(taxon, starter.tsn);
  }
  catalogue.updateTaxon(taxon, {
    scientificName,
    commonName,
    memberName,
    starterTier,
    parentKey: parent?.key ?? null,
    isStarter: true,
  });
  starter.synonyms.forEach((synonym) => catalogue.setSynonym(synonym, taxon));
  return taxon;
}

/** Makes the catalogue agree with `starterTaxa`. Taxa that are no longer listed stay resolvable. */
export function applyStarterTaxa(catalogue: Catalogue, starterTaxa: StarterTaxon[]): void {
  const starterNames = new Set(starterTaxa.map((starter) => starter.scientificName));
  const listedTaxa = new Set<CatalogueTaxon>();
  for (const starter of starterTaxa) {
    const existingTaxa = listExistingTaxa(catalogue, starter, starterNames);
    listedTaxa.add(applyStarterTaxon(catalogue, starter, existingTaxa));
  }
  for (const taxon of catalogue.listTaxa()) {
    if (taxon.isStarter && !listedTaxa.has(taxon)) {
      catalogue.updateTaxon(taxon, { isStarter: false, starterTier: null });
    }
  }
}
