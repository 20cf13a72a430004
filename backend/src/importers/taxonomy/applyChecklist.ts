import { type Rank, RANKS } from '@spoorbook/contract';

import { type Catalogue, hasTsn } from './catalogue';
import { type Checklist, getLineage, listAncestry, type NameUsage } from './checklist';
import { addEnglishNames } from './commonNames';
import {
  findHigherTaxon,
  findOrAddLineage,
  findOrAddSpecies,
  isOutsideAnimalKingdom,
  type Lineage,
  normalizeLineage,
} from './lineage';
import { getEpithetStem, getGenusName, parseBinomial } from './scientificName';
import type { CatalogueTaxon } from '../../db/catalogue';
import type { ImportContext } from '../importer';
import { requireDecodedText } from '../input/text';
import { NOT_AN_ANIMAL } from '../rowCounts';

const NAME_IN_USE = 'synonym whose name belongs to another species';

interface ChecklistImport {
  checklist: Checklist;
  catalogue: Catalogue;
  /** The binomials that the checklist accepts. */
  acceptedNames: ReadonlySet<string | undefined>;
}

/** Each function that applies a row returns why it skipped the row, or undefined if it took it. */
type SkipReason = string | undefined;

/**
 * Merges two taxa that a checklist treats as one species. The starter catalogue separates some on
 * purpose, such as dog and wolf, so a starter species yields only to a new name for itself.
 */
function mergeSynonym(
  catalogue: Catalogue,
  synonym: CatalogueTaxon,
  accepted: CatalogueTaxon,
): SkipReason {
  if (!synonym.isStarter) {
    catalogue.mergeSpecies(synonym, accepted);
    return undefined;
  }
  const isRecombination =
    getEpithetStem(synonym.scientificName) === getEpithetStem(accepted.scientificName);
  if (isRecombination && !accepted.isStarter) {
    catalogue.mergeSpecies(accepted, synonym);
    return undefined;
  }
  return 'synonym that the starter catalogue keeps as a species';
}

function applySpecies({ checklist, catalogue }: ChecklistImport, usage: NameUsage): SkipReason {
  const lineage = getLineage(checklist, usage);
  const scientificName = parseBinomial(usage.name);
  if (isOutsideAnimalKingdom(lineage)) {
    return NOT_AN_ANIMAL;
  }
  if (scientificName === undefined) {
    return 'not a binomial';
  }
  const speciesWithTsn = catalogue.findById(usage.tsn);
  if (speciesWithTsn !== undefined && speciesWithTsn.rank !== 'species') {
    return 'TSN belongs to a higher taxon';
  }
  const [speciesWithName] = catalogue.listByName('species', scientificName);
  if (speciesWithTsn && speciesWithName && !hasTsn(speciesWithName)) {
    mergeSynonym(catalogue, speciesWithName, speciesWithTsn);
  }
  const species =
    catalogue.findById(usage.tsn) ?? findOrAddSpecies(catalogue, scientificName, lineage);
  if (species === undefined) {
    return 'no known ancestor above the genus';
  }
  catalogue.assignTsn(species, usage.tsn);

  const isNameFree = (catalogue.findSpecies(scientificName) ?? species) === species;
  const isRenamed = species.id === usage.tsn && species.scientificName !== scientificName;
  if (isNameFree && isRenamed && checklist.isAuthoritative && !species.isStarter) {
    const genus = findOrAddLineage(catalogue, { ...lineage, genus: getGenusName(scientificName) });
    catalogue.updateTaxon(species, { scientificName, parentKey: genus?.key ?? species.parentKey });
  } else if (isNameFree) {
    catalogue.setSynonym(scientificName, species);
  }
  addEnglishNames(catalogue, species, usage.englishNames);
  return undefined;
}

/** Any checklist may fill a gap in a lineage; only an authoritative one may replace a parent. */
function updateParent(
  { checklist, catalogue }: ChecklistImport,
  taxon: CatalogueTaxon,
  lineage: Lineage,
): void {
  const higherRanks = RANKS.slice(0, RANKS.indexOf(taxon.rank));
  const currentDepth = higherRanks.findLastIndex((rank) => catalogue.findAncestor(taxon, rank));
  const newDepth = higherRanks.findLastIndex((rank) => lineage[rank]);
  if (newDepth > currentDepth || (newDepth === currentDepth && checklist.isAuthoritative)) {
    const parentLineage = Object.fromEntries(higherRanks.map((rank) => [rank, lineage[rank]]));
    const parent = findOrAddLineage(catalogue, parentLineage);
    catalogue.updateTaxon(taxon, { parentKey: parent?.key ?? taxon.parentKey });
  }
}

function applyHigherTaxon(context: ChecklistImport, usage: NameUsage, rank: Rank): SkipReason {
  const lineage = getLineage(context.checklist, usage);
  if (isOutsideAnimalKingdom(lineage)) {
    return NOT_AN_ANIMAL;
  }
  const taxon = findHigherTaxon(context.catalogue, rank, lineage);
  if (taxon === undefined) {
    return 'higher taxon with no species, or whose species the catalogue places elsewhere';
  }
  context.catalogue.assignTsn(taxon, usage.tsn);
  if (!taxon.isStarter) {
    updateParent(context, taxon, normalizeLineage(lineage));
  }
  return undefined;
}

/** Returns the species that the accepted species or subspecies `usage` belongs to. */
function findSpeciesOfUsage({ checklist, catalogue }: ChecklistImport, usage: NameUsage) {
  const species = listAncestry(checklist, usage).find(({ rank }) => rank === 'species');
  if (isOutsideAnimalKingdom(getLineage(checklist, usage))) {
    return undefined;
  }
  return catalogue.findSpecies(usage.name) ?? catalogue.findById(species?.tsn);
}

function applySubspecies(context: ChecklistImport, usage: NameUsage): SkipReason {
  const species = findSpeciesOfUsage(context, usage);
  if (species === undefined || usage.englishNames.length === 0) {
    return 'subspecies';
  }
  for (const name of usage.englishNames) {
    context.catalogue.addVernacularName(requireDecodedText(name), species);
  }
  return undefined;
}

function applySynonym(context: ChecklistImport, usage: NameUsage): SkipReason {
  const { checklist, catalogue, acceptedNames } = context;
  const candidates = new Set(
    usage.acceptedIds
      ?.flatMap((id) => checklist.usagesById.get(id) ?? [])
      .flatMap((acceptedUsage) => findSpeciesOfUsage(context, acceptedUsage) ?? []),
  );
  const [accepted] = candidates;
  const name = parseBinomial(usage.name);
  if (name === undefined || accepted === undefined || candidates.size > 1) {
    return 'synonym without exactly one accepted animal species';
  }

  // Different authors may have given the same name to different species, so a name alone does not
  // identify a taxon that has another TSN or that the checklist also lists as accepted.
  const [taxonWithName] = catalogue.listByName('species', name);
  const isHomonym = acceptedNames.has(name) || (taxonWithName && hasTsn(taxonWithName));
  const duplicate = catalogue.findById(usage.tsn) ?? (isHomonym ? undefined : taxonWithName);
  if (duplicate?.rank === 'species' && duplicate !== accepted) {
    const isOwnName = duplicate.scientificName === name || duplicate.id === usage.tsn;
    return isOwnName ? mergeSynonym(catalogue, duplicate, accepted) : NAME_IN_USE;
  }
  if ((catalogue.findSpecies(name) ?? accepted) !== accepted) {
    return NAME_IN_USE;
  }
  catalogue.setSynonym(name, accepted);
  return undefined;
}

/** Adds the taxa, TSNs, synonyms and English names of `checklist` to the catalogue. */
export function applyChecklist(checklist: Checklist, { catalogue, counts }: ImportContext): void {
  const usages = [...checklist.usagesById.values()];
  const acceptedUsages = usages.filter((usage) => usage.acceptedIds === undefined);
  const synonyms = usages.filter((usage) => usage.acceptedIds !== undefined);
  const listAccepted = (rank: NameUsage['rank']) =>
    acceptedUsages.filter((usage) => usage.rank === rank);
  const acceptedNames = new Set(listAccepted('species').map(({ name }) => parseBinomial(name)));
  const context = { checklist, catalogue, acceptedNames };

  const applyEach = (rows: NameUsage[], applyRow: (usage: NameUsage) => SkipReason) => {
    for (const usage of rows) {
      counts.addRow(applyRow(usage), usage.name);
    }
  };
  // Higher taxa are added on demand by their descendants, so the ranks are applied bottom-up.
  applyEach(listAccepted('species'), (usage) => applySpecies(context, usage));
  for (const rank of RANKS.slice(0, -1).reverse()) {
    applyEach(listAccepted(rank), (usage) => applyHigherTaxon(context, usage, rank));
  }
  applyEach(listAccepted(undefined), () => 'intermediate or unknown rank');
  applyEach(synonyms, (usage) =>
    usage.rank === 'species'
      ? applySynonym(context, usage)
      : 'synonym of another rank than species',
  );
  applyEach(listAccepted('subspecies'), (usage) => applySubspecies(context, usage));
}
