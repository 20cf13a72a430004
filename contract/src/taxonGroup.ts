import type { Taxon } from './taxon';

export const TAXON_GROUPS = [
  'birds',
  'mammals',
  'reptiles',
  'amphibians',
  'fish',
  'insects',
  'arachnids',
  'molluscs',
  'crustaceans',
  'other',
] as const;
export type TaxonGroup = (typeof TAXON_GROUPS)[number];

/** Checklists disagree on some class names, so a group lists each name in use. */
export const ANCESTOR_NAMES_BY_GROUP: Record<TaxonGroup, string[]> = {
  birds: ['Aves'],
  mammals: ['Mammalia'],
  reptiles: ['Reptilia', 'Squamata', 'Testudines', 'Crocodylia'],
  amphibians: ['Amphibia'],
  fish: [
    'Teleostei',
    'Actinopterygii',
    'Chondrichthyes',
    'Elasmobranchii',
    'Chondrostei',
    'Holostei',
    'Cladistei',
    'Dipnoi',
    'Coelacanthi',
    'Myxini',
    'Petromyzonti',
    'Cephalaspidomorphi',
  ],
  insects: ['Insecta'],
  arachnids: ['Arachnida', 'Euchelicerata'],
  molluscs: ['Mollusca'],
  crustaceans: [
    'Malacostraca',
    'Thecostraca',
    'Maxillopoda',
    'Branchiopoda',
    'Ostracoda',
    'Copepoda',
  ],
  other: [],
};

export function getTaxonGroup(taxon: Taxon): TaxonGroup {
  const lineageNames = [...taxon.ancestry, taxon].map((member) => member.scientificName);
  const matchingGroup = TAXON_GROUPS.find((group) =>
    ANCESTOR_NAMES_BY_GROUP[group].some((name) => lineageNames.includes(name)),
  );
  return matchingGroup ?? 'other';
}
