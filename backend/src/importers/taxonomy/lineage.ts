import { type Rank, RANKS } from '@spoorbook/contract';

import type { Catalogue } from './catalogue';
import { getGenusName, parseBinomial, parseUninomial } from './scientificName';
import type { CatalogueTaxon } from '../../db/catalogue';
import type { Row, Table } from '../tables/table';

const RANKS_ABOVE_GENUS = ['kingdom', 'phylum', 'class', 'order', 'family'] as const;
const ANIMAL_KINGDOM_NAMES = ['Animalia', 'Metazoa'];
const REPTILE_ORDERS = ['Squamata', 'Testudines', 'Crocodylia', 'Sphenodontia'];
const NON_TELEOST_ORDERS = /^(Acipenser|Polypter|Ami|Lepisoste|Semionot)iformes$/;
const BARNACLE_ORDERS = /^(Sessilia|Pedunculata|(Lepad|Scalpell|Ibl)iformes|A?[kK]entrogonida)$/;

/** The names of a species' ancestors, by rank. */
export type Lineage = Partial<Record<Rank, string>>;

/** Creates a reader of the Darwin Core columns kingdom, phylum, class, order and family. */
export function createLineageReader(table: Table): (row: Row) => Lineage {
  const readers = RANKS_ABOVE_GENUS.map((rank) => [rank, table.createColumnReader(rank)] as const);
  return (row) =>
    Object.fromEntries(readers.map(([rank, read]) => [rank, parseUninomial(read(row))]));
}

/** Replaces classes of other classifications with those that the starter catalogue uses. */
function getStarterClassName({ class: className, order = '' }: Lineage): string | undefined {
  switch (className) {
    case 'Actinopterygii':
    case 'Actinopteri':
      return NON_TELEOST_ORDERS.test(order) ? 'Actinopterygii' : 'Teleostei';
    case 'Elasmobranchii':
    case 'Holocephali':
      return 'Chondrichthyes';
    case 'Euchelicerata':
      return order.startsWith('Xiphosur') ? 'Merostomata' : 'Arachnida';
    case 'Maxillopoda':
    case 'Hexanauplia':
      return BARNACLE_ORDERS.test(order) ? 'Thecostraca' : className;
    default:
      return className;
  }
}

/** Translates `lineage` to the classification of the starter catalogue. */
export function normalizeLineage(lineage: Lineage): Lineage {
  // GBIF ranks the reptile orders as classes.
  if (lineage.class !== undefined && REPTILE_ORDERS.includes(lineage.class)) {
    return { ...lineage, class: 'Reptilia', order: lineage.class };
  }
  return { ...lineage, class: getStarterClassName(lineage) };
}

/** Whether `taxon` only shares its name with the taxon that `lineage` describes. */
function isHomonym(catalogue: Catalogue, taxon: CatalogueTaxon, lineage: Lineage): boolean {
  return (['phylum', 'class'] as const).some((rank) => {
    const [expectedAncestor] = catalogue.listByName(rank, lineage[rank] ?? '');
    const ancestor = catalogue.findAncestor(taxon, rank);
    return expectedAncestor?.isStarter && ancestor?.isStarter && ancestor !== expectedAncestor;
  });
}

/** Finds the higher taxon that `lineage` names at `rank`. */
export function findHigherTaxon(
  catalogue: Catalogue,
  rank: Rank,
  lineage: Lineage,
): CatalogueTaxon | undefined {
  const taxa = catalogue.listByName(rank, lineage[rank] ?? '');
  return rank === 'genus'
    ? taxa.find((taxon) => !isHomonym(catalogue, taxon, normalizeLineage(lineage)))
    : taxa[0];
}

/**
 * Returns the lowest taxon of `sourceLineage`, adding those below the lowest one that exists.
 * Existing taxa keep their parents. Returns undefined if no taxon of the lineage exists.
 */
export function findOrAddLineage(
  catalogue: Catalogue,
  sourceLineage: Lineage,
): CatalogueTaxon | undefined {
  const lineage = normalizeLineage(sourceLineage);
  const ranks = RANKS.filter((rank) => rank !== 'species' && lineage[rank] !== undefined);
  const findOrAdd = (index: number): CatalogueTaxon | undefined => {
    const rank = ranks[index];
    if (rank === undefined) {
      return undefined;
    }
    const taxon = findHigherTaxon(catalogue, rank, lineage);
    if (taxon !== undefined) {
      return taxon;
    }
    const parent = findOrAdd(index - 1);
    return parent && catalogue.addTaxon({ rank, scientificName: lineage[rank] ?? '', parent });
  };
  return findOrAdd(ranks.length - 1);
}

export function isOutsideAnimalKingdom({ kingdom }: Lineage): boolean {
  return kingdom !== undefined && !ANIMAL_KINGDOM_NAMES.includes(kingdom);
}

/** A known genus is not enough to place a species: Morus is both the gannets and the mulberries. */
function hasKnownAncestor(catalogue: Catalogue, lineage: Lineage): boolean {
  return RANKS_ABOVE_GENUS.some((rank) => findHigherTaxon(catalogue, rank, lineage));
}

/**
 * Resolves `name` to a species, which is added with `lineage` if the catalogue lacks it. Returns
 * undefined if `name` is not a species name or `lineage` is not that of an animal.
 */
export function findOrAddSpecies(
  catalogue: Catalogue,
  name: string,
  lineage: Lineage,
): CatalogueTaxon | undefined {
  const scientificName = parseBinomial(name);
  if (scientificName === undefined || isOutsideAnimalKingdom(lineage)) {
    return undefined;
  }
  const species = catalogue.findSpecies(name);
  if (species !== undefined || !hasKnownAncestor(catalogue, lineage)) {
    return species;
  }
  const parent = findOrAddLineage(catalogue, { ...lineage, genus: getGenusName(scientificName) });
  return parent && catalogue.addTaxon({ rank: 'species', scientificName, parent });
}
