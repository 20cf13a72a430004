import type { Rank } from '@spoorbook/contract';

import { type Queryable, querySingleRow } from './pool';

export interface CatalogueTaxon {
  readonly key: number;
  id: string;
  parentKey: number | null;
  readonly rank: Rank;
  scientificName: string;
  commonName: string | null;
  memberName: string | null;
  isStarter: boolean;
  starterTier: number | null;
  isCommonlyObserved: boolean;
}

/** A name or an id, with the key of its taxon. */
export type TaxonReference = [text: string, taxonKey: number];

interface CatalogueState {
  revision: number;
  starterChecksum: string | null;
  /** The highest taxon_key that has been allocated. */
  lastKey: number;
}

export function getCatalogueState(db: Queryable): Promise<CatalogueState> {
  return querySingleRow(
    db,
    `SELECT revision, starter_checksum AS "starterChecksum", last_value::integer AS "lastKey"
     FROM catalogue_state, taxa_taxon_key_seq`,
  );
}

/** Makes the current transaction the only writer of imported data. Readers are not blocked. */
export async function lockCatalogue(client: Queryable): Promise<CatalogueState> {
  await client.query(`SELECT pg_advisory_xact_lock('catalogue_state'::regclass::oid::bigint)`);
  return getCatalogueState(client);
}

export async function readCatalogue(db: Queryable) {
  const readReferences = async (text: string) =>
    (await db.query<TaxonReference>({ text, rowMode: 'array' })).rows;
  const { rows: taxa } = await db.query<CatalogueTaxon>(
    `SELECT taxon_key AS key, id, parent_key AS "parentKey", rank,
       scientific_name AS "scientificName", common_name AS "commonName",
       member_name AS "memberName", is_starter AS "isStarter", starter_tier AS "starterTier",
       is_commonly_observed AS "isCommonlyObserved"
     FROM taxa ORDER BY taxon_key`,
  );
  return {
    ...(await getCatalogueState(db)),
    taxa,
    aliases: await readReferences('SELECT alias_id, taxon_key FROM taxon_aliases'),
    synonyms: await readReferences('SELECT scientific_name, taxon_key FROM taxon_synonyms'),
  };
}

export async function setStarterChecksum(db: Queryable, checksum: string): Promise<void> {
  await db.query('UPDATE catalogue_state SET starter_checksum = $1', [checksum]);
}
