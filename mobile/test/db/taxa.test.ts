import { readDatabase, writeDatabase } from '~/db/database';
import { findTaxon, saveTaxon } from '~/db/taxa';

import { RED_FOX } from '../../../dev/stand-ins/taxa';

const FORMER_ID = 'sb-species-vulpes-vulpes';
const taxonWithoutTsn = { ...RED_FOX, id: FORMER_ID };
const taxonWithTsn = { ...RED_FOX, formerIds: [FORMER_ID] };

it('resolves a former id to the taxon that gained a TSN', async () => {
  await writeDatabase((db) => saveTaxon(db, taxonWithoutTsn));
  await writeDatabase((db) => saveTaxon(db, taxonWithTsn));

  expect(await readDatabase((db) => findTaxon(db, FORMER_ID))).toEqual(taxonWithTsn);
});

it('returns the current id when an outdated copy of a taxon is saved', async () => {
  await writeDatabase((db) => saveTaxon(db, taxonWithTsn));

  expect(await writeDatabase((db) => saveTaxon(db, taxonWithoutTsn))).toBe(RED_FOX.id);
});
