import type pg from 'pg';

import { type CatalogueTaxon, type TaxonReference } from './catalogue';
import { queryStagedRows } from './copyRows';
import { refreshRecordRollups } from './recordRollups';
import { mergeTaxa } from './taxonMerges';
import { addSearchNames, refreshSearchIndex } from './taxonSearch';

interface CatalogueChanges {
  /** Added and updated taxa. */
  taxa: Set<CatalogueTaxon>;
  /** Taxon keys by former id. */
  aliases: Map<string, number>;
  /** Taxon keys by synonym. */
  synonyms: Map<string, number>;
  vernacularNames: TaxonReference[];
  /** The key of each surviving taxon, by the key of the taxon that it absorbs. */
  merges: Map<number, number>;
}

export function createEmptyChanges(): CatalogueChanges {
  return {
    taxa: new Set(),
    aliases: new Map(),
    synonyms: new Map(),
    vernacularNames: [],
    merges: new Map(),
  };
}

async function upsertTaxa(client: pg.ClientBase, taxa: CatalogueTaxon[]): Promise<void> {
  await queryStagedRows(
    client,
    `taxon_key integer, id text, parent_key integer, rank text, scientific_name text,
     common_name text, member_name text, is_starter boolean, starter_tier smallint,
     is_commonly_observed boolean`,
    taxa.map((taxon) => [
      taxon.key,
      taxon.id,
      taxon.parentKey,
      taxon.rank,
      taxon.scientificName,
      taxon.commonName,
      taxon.memberName,
      taxon.isStarter,
      taxon.starterTier,
      taxon.isCommonlyObserved,
    ]),
    `INSERT INTO taxa (taxon_key, id, parent_key, rank, scientific_name, common_name, member_name,
       is_starter, starter_tier, is_commonly_observed)
     OVERRIDING SYSTEM VALUE SELECT * FROM staged
     ON CONFLICT (taxon_key) DO UPDATE SET id = excluded.id, parent_key = excluded.parent_key,
       scientific_name = excluded.scientific_name, common_name = excluded.common_name,
       member_name = excluded.member_name, is_starter = excluded.is_starter,
       starter_tier = excluded.starter_tier, is_commonly_observed = excluded.is_commonly_observed`,
  );
}

function listOwnNames({ key, scientificName, commonName }: CatalogueTaxon): TaxonReference[] {
  const names = commonName === null ? [scientificName] : [scientificName, commonName];
  return names.map((name) => [name, key]);
}

/** Removes aliases that have become a taxon's id, and synonyms that have become a species' name. */
async function removeSupersededReferences(client: pg.ClientBase): Promise<void> {
  await client.query(`
    DELETE FROM taxon_aliases USING taxa WHERE alias_id = id;
    DELETE FROM taxon_synonyms synonym USING taxa
    WHERE synonym.scientific_name = taxa.scientific_name`);
}

/** Writes `changes`, and increments the catalogue's revision if any taxon changed. */
export async function saveCatalogueChanges(
  client: pg.ClientBase,
  { taxa, aliases, synonyms, vernacularNames, merges }: CatalogueChanges,
  lastKey: number,
): Promise<void> {
  const hasTaxonChanges = taxa.size + aliases.size + synonyms.size + merges.size > 0;
  if (!hasTaxonChanges && vernacularNames.length === 0) {
    return;
  }
  await upsertTaxa(client, [...taxa]);
  await queryStagedRows(
    client,
    'alias_id text, taxon_key integer',
    [...aliases],
    `INSERT INTO taxon_aliases SELECT * FROM staged
     ON CONFLICT (alias_id) DO UPDATE SET taxon_key = excluded.taxon_key`,
  );
  await queryStagedRows(
    client,
    'scientific_name text, taxon_key integer',
    [...synonyms],
    `INSERT INTO taxon_synonyms SELECT * FROM staged
     ON CONFLICT (scientific_name) DO UPDATE SET taxon_key = excluded.taxon_key`,
  );
  await addSearchNames(client, [...taxa].flatMap(listOwnNames), [...synonyms, ...vernacularNames]);
  await mergeTaxa(client, merges);
  await refreshSearchIndex(client);
  if (hasTaxonChanges) {
    await removeSupersededReferences(client);
    await refreshRecordRollups(client);
    await client.query(`SELECT setval('taxa_taxon_key_seq', $1)`, [lastKey]);
    await client.query('UPDATE catalogue_state SET revision = revision + 1');
  }
}
