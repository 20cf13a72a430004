import type { Rank, Taxon, TaxonSummary } from '@spoorbook/contract';

export function getDisplayName(taxon: TaxonSummary): string {
  return taxon.commonName ?? taxon.scientificName;
}

export function hasItalicScientificName({ rank }: TaxonSummary): boolean {
  return rank === 'species' || rank === 'genus';
}

/** Returns `taxon` itself or its ancestor at `rank`. */
export function findTaxonAtRank(taxon: Taxon, rank: Rank): TaxonSummary | undefined {
  return [...taxon.ancestry, taxon].find((member) => member.rank === rank);
}
