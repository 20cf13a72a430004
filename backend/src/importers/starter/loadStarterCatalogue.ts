import { conservationCategorySchema } from '@spoorbook/contract';
import type pg from 'pg';

import { applyStarterTaxa } from './applyStarterTaxa';
import {
  parseStarterFacts,
  parseStarterTaxa,
  readStarterFiles,
  STARTER_DIRECTORY,
  type StarterFact,
} from './starterFiles';
import { getCatalogueState, lockCatalogue, setStarterChecksum } from '../../db/catalogue';
import { saveStarterFacts, type SourcedFact } from '../../db/factUpdates';
import { runTransaction } from '../../db/pool';
import { createFact, createStatusFact } from '../facts/factSources';
import { Catalogue } from '../taxonomy/catalogue';

function toSourcedFact(catalogue: Catalogue, fact: StarterFact): SourcedFact {
  const species = catalogue.findSpecies(fact.scientific_name);
  if (species === undefined) {
    throw new Error(`facts.csv names ${fact.scientific_name}, which is not a starter species`);
  }
  return fact.topic === 'status'
    ? createStatusFact(fact.source, species.key, conservationCategorySchema.parse(fact.value))
    : createFact(fact.source, species.key, fact.topic, fact.value);
}

/** Applies the starter catalogue in `directory`, unless the database already has this version. */
export async function loadStarterCatalogue(
  pool: pg.Pool,
  directory = STARTER_DIRECTORY,
): Promise<void> {
  const files = await readStarterFiles(directory);
  // Checked before locking, so that a backend can start while a long import holds the lock.
  if ((await getCatalogueState(pool)).starterChecksum === files.checksum) {
    return;
  }
  await runTransaction(pool, async (client) => {
    if ((await lockCatalogue(client)).starterChecksum === files.checksum) {
      return;
    }
    const catalogue = await Catalogue.load(client);
    applyStarterTaxa(catalogue, parseStarterTaxa(files));
    await catalogue.save(client);
    const facts = parseStarterFacts(files).map((fact) => toSourcedFact(catalogue, fact));
    await saveStarterFacts(client, facts);
    await setStarterChecksum(client, files.checksum);
  });
}
