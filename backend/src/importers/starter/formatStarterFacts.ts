import Papa from 'papaparse';

import { ConfigurationError } from '../../configurationError';
import { listImportedFactsOfStarterSpecies } from '../../db/facts';
import type { Queryable } from '../../db/pool';
import { FACT_SOURCES } from '../facts/factSources';

/** Returns the content of facts.csv: the imported facts that are served for the starter species. */
export async function formatStarterFacts(db: Queryable): Promise<string> {
  const facts = await listImportedFactsOfStarterSpecies(db);
  const sourceIdByCitation = new Map<string, string>();
  for (const [sourceId, { citation }] of Object.entries(FACT_SOURCES)) {
    if (!facts.some((fact) => fact.source === citation)) {
      throw new ConfigurationError(`Import every source first. Missing: ${citation}`);
    }
    sourceIdByCitation.set(citation, sourceId);
  }
  const data = facts
    // AviList's ranges are its own prose, not figures, so they are not redistributed.
    .filter(({ topic, source }) => topic !== 'range' || source !== FACT_SOURCES.avilist.citation)
    .map((fact) => [
      fact.scientificName,
      fact.topic,
      fact.value,
      sourceIdByCitation.get(fact.source),
    ]);
  const fields = ['scientific_name', 'topic', 'value', 'source'];
  return `${Papa.unparse({ fields, data }, { newline: '\n' })}\n`;
}
