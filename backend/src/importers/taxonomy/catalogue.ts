import type { Rank } from '@spoorbook/contract';
import type pg from 'pg';

import { parseBinomial, raiseSubspecies } from './scientificName';
import { type CatalogueTaxon, getCatalogueState, readCatalogue } from '../../db/catalogue';
import { createEmptyChanges, saveCatalogueChanges } from '../../db/catalogueChanges';

interface NewTaxon {
  rank: Rank;
  scientificName: string;
  parent: CatalogueTaxon | undefined;
}

type TaxonUpdate = Partial<Omit<CatalogueTaxon, 'key' | 'id' | 'rank'>>;

export function hasTsn(taxon: CatalogueTaxon): boolean {
  return !taxon.id.startsWith('sb-');
}

/**
 * An in-memory copy of all taxa, valid while the catalogue lock is held. Lookups and changes are
 * synchronous, so they can be made during a COPY; `save` writes the changes.
 */
export class Catalogue {
  /** Keys of absorbed taxa map to the taxon that absorbed them, possibly in several steps. */
  private readonly taxaByKey = new Map<number, CatalogueTaxon>();
  private readonly taxaByName = new Map<string, CatalogueTaxon[]>();
  /** Current and former ids. */
  private readonly keysById = new Map<string, number>();
  private readonly keysBySynonym = new Map<string, number>();
  private changes = createEmptyChanges();
  private lastSavedKey: number;

  private constructor(
    public revision: number,
    private lastKey: number,
  ) {
    this.lastSavedKey = lastKey;
  }

  static async load(client: pg.ClientBase): Promise<Catalogue> {
    const { revision, lastKey, taxa, aliases, synonyms } = await readCatalogue(client);
    const catalogue = new Catalogue(revision, lastKey);
    taxa.forEach((taxon) => catalogue.indexTaxon(taxon));
    aliases.forEach(([aliasId, key]) => catalogue.keysById.set(aliasId, key));
    synonyms.forEach(([name, key]) => catalogue.keysBySynonym.set(name, key));
    return catalogue;
  }

  listTaxa(): CatalogueTaxon[] {
    return [...this.taxaByName.values()].flat();
  }

  /** Has more than one element only for homonyms. */
  listByName(rank: Rank, scientificName: string): CatalogueTaxon[] {
    return this.taxaByName.get(scientificName)?.filter((taxon) => taxon.rank === rank) ?? [];
  }

  /** Resolves a current or former id. */
  findById(id: string | undefined): CatalogueTaxon | undefined {
    return id === undefined ? undefined : this.findByKey(this.keysById.get(id));
  }

  /** Resolves an accepted name or a synonym, with or without its author and subspecies. */
  findSpecies(name: string): CatalogueTaxon | undefined {
    const binomial = parseBinomial(name.toLowerCase());
    if (binomial === undefined) {
      return undefined;
    }
    return (
      this.listByName('species', raiseSubspecies(name) ?? binomial)[0] ??
      this.listByName('species', binomial)[0] ??
      this.findByKey(this.keysBySynonym.get(binomial))
    );
  }

  findAncestor(taxon: CatalogueTaxon, rank: Rank): CatalogueTaxon | undefined {
    const parent = this.findByKey(taxon.parentKey ?? undefined);
    return parent === undefined || parent.rank === rank ? parent : this.findAncestor(parent, rank);
  }

  addTaxon({ rank, scientificName, parent }: NewTaxon): CatalogueTaxon {
    const taxon: CatalogueTaxon = {
      key: ++this.lastKey,
      id: this.createProvisionalId(rank, scientificName),
      parentKey: parent?.key ?? null,
      rank,
      scientificName,
      commonName: null,
      memberName: null,
      isStarter: false,
      starterTier: null,
      isCommonlyObserved: false,
    };
    this.indexTaxon(taxon);
    this.changes.taxa.add(taxon);
    return taxon;
  }

  updateTaxon(taxon: CatalogueTaxon, update: TaxonUpdate): void {
    const currentValues: Record<string, unknown> = { ...taxon };
    if (Object.entries(update).every(([field, value]) => currentValues[field] === value)) {
      return;
    }
    const previousName = taxon.scientificName;
    this.removeFromNameIndex(taxon);
    this.indexTaxon(Object.assign(taxon, update));
    this.changes.taxa.add(taxon);
    this.setSynonym(previousName, taxon);
  }

  /** Makes `tsn` the id of `taxon`, or an alias if it has a TSN. Ignores another taxon's TSN. */
  assignTsn(taxon: CatalogueTaxon, tsn: string | undefined): void {
    if (tsn === undefined || (this.findById(tsn) ?? taxon) !== taxon) {
      return;
    }
    if (!hasTsn(taxon)) {
      this.replaceId(taxon, tsn);
    } else if (!this.keysById.has(tsn)) {
      this.keysById.set(tsn, taxon.key);
      this.changes.aliases.set(tsn, taxon.key);
    }
  }

  /** Gives `taxon` the id `tsn`, unless that is a current id. The former id keeps resolving. */
  replaceId(taxon: CatalogueTaxon, tsn: string): void {
    if (this.findById(tsn)?.id !== tsn) {
      this.keepFormerId(taxon);
      taxon.id = tsn;
      this.keysById.set(tsn, taxon.key);
      this.changes.taxa.add(taxon);
    }
  }

  /** Makes the binomial `name` resolve to the species `taxon`. */
  setSynonym(name: string, taxon: CatalogueTaxon): void {
    const isKnown = this.findByKey(this.keysBySynonym.get(name)) === taxon;
    if (taxon.rank === 'species' && name !== taxon.scientificName && !isKnown) {
      this.keysBySynonym.set(name, taxon.key);
      this.changes.synonyms.set(name, taxon.key);
    }
  }

  /** Adds a name by which search finds `taxon`. */
  addVernacularName(name: string, taxon: CatalogueTaxon): void {
    this.changes.vernacularNames.push([name, taxon.key]);
  }

  /** Makes two species one. The ids, names and data of `absorbed` pass to `survivor`. */
  mergeSpecies(absorbed: CatalogueTaxon, survivor: CatalogueTaxon): void {
    this.removeFromNameIndex(absorbed);
    this.taxaByKey.set(absorbed.key, survivor);
    this.changes.merges.set(absorbed.key, survivor.key);
    this.keepFormerId(absorbed);
    this.setSynonym(absorbed.scientificName, survivor);
    if (hasTsn(absorbed)) {
      this.assignTsn(survivor, absorbed.id);
    }
    this.updateTaxon(survivor, {
      commonName: survivor.commonName ?? absorbed.commonName,
      isCommonlyObserved: survivor.isCommonlyObserved || absorbed.isCommonlyObserved,
    });
  }

  /** Writes the changes made since the last call. */
  async save(client: pg.ClientBase): Promise<void> {
    await saveCatalogueChanges(client, this.changes, this.lastKey);
    this.revision = (await getCatalogueState(client)).revision;
    this.changes = createEmptyChanges();
    this.lastSavedKey = this.lastKey;
  }

  private findByKey(key: number | undefined): CatalogueTaxon | undefined {
    const taxon = key === undefined ? undefined : this.taxaByKey.get(key);
    return taxon === undefined || taxon.key === key ? taxon : this.findByKey(taxon.key);
  }

  /** A provisional id that was never saved cannot have been served, and needs no alias. */
  private keepFormerId(taxon: CatalogueTaxon): void {
    if (taxon.key <= this.lastSavedKey || hasTsn(taxon)) {
      this.changes.aliases.set(taxon.id, taxon.key);
    }
  }

  private createProvisionalId(rank: Rank, scientificName: string): string {
    const baseId = `sb-${rank}-${scientificName.toLowerCase().replace(/[^a-z]+/g, '-')}`;
    let id = baseId;
    for (let suffix = 2; this.keysById.has(id); suffix++) {
      id = `${baseId}-${suffix}`;
    }
    return id;
  }

  private indexTaxon(taxon: CatalogueTaxon): void {
    this.taxaByKey.set(taxon.key, taxon);
    this.keysById.set(taxon.id, taxon.key);
    const homonyms = this.taxaByName.get(taxon.scientificName) ?? [];
    this.taxaByName.set(taxon.scientificName, homonyms.concat(taxon));
  }

  private removeFromNameIndex(taxon: CatalogueTaxon): void {
    const taxa = this.taxaByName.get(taxon.scientificName) ?? [];
    this.taxaByName.set(
      taxon.scientificName,
      taxa.filter((other) => other !== taxon),
    );
  }
}
