import { createFact } from './factSources';
import { describeList } from './sentences';
import { saveImportedFacts } from '../../db/factUpdates';
import { createTableImporter, type ImportContext } from '../importer';
import type { Table } from '../tables/table';

const PHRASE_BY_REGION = new Map([
  ['Africa', 'Africa'],
  ['Europe & Northern Asia (excluding China)', 'Europe or northern Asia'],
  ['Southern Asia', 'southern Asia'],
  ['Australia', 'Australia'],
  ['Oceania', 'Oceania'],
  ['North America', 'North America'],
  ['Middle America', 'Mexico or Central America'],
  ['Caribbean', 'the Caribbean'],
  ['South America', 'South America'],
  ['Antarctica/Southern Ocean', 'the Antarctic'],
  ['Eastern Atlantic Ocean', 'the eastern Atlantic'],
  ['Western Atlantic Ocean', 'the western Atlantic'],
  ['Indo-West Pacific', 'the Indo-West Pacific'],
  ['East Pacific', 'the eastern Pacific'],
]);

/** Imports ITIS's geographic_div table as range facts. */
export async function importItisRegions(table: Table, context: ImportContext): Promise<void> {
  const { client, catalogue, counts } = context;
  const readTsn = table.createColumnReader('tsn');
  const readRegion = table.createColumnReader('geographic_value');
  const regionsByTaxonKey = new Map<number, string[]>();
  await table.forEachRow(counts, (row) => {
    const tsn = String(table.parseNumber(readTsn(row)));
    const taxon = catalogue.findById(tsn);
    const region = readRegion(row);
    if (taxon?.rank !== 'species' || taxon.id !== tsn) {
      counts.addSkippedExample('not the TSN of a species in the catalogue', readTsn(row));
    } else if (!PHRASE_BY_REGION.has(region)) {
      counts.addSkippedExample('unknown region', region);
    } else {
      regionsByTaxonKey.set(taxon.key, [...(regionsByTaxonKey.get(taxon.key) ?? []), region]);
      counts.addTaken();
    }
  });

  const facts = [...regionsByTaxonKey].flatMap(([taxonKey, regions]) => {
    const phrases = [...PHRASE_BY_REGION].flatMap(([region, phrase]) =>
      regions.includes(region) ? [phrase] : [],
    );
    // ITIS lists the regions for which it has a reference, which are often not the whole range.
    const sentence = describeList('Its range includes parts of', phrases);
    return sentence === undefined ? [] : createFact('itis', taxonKey, 'range', sentence);
  });
  await saveImportedFacts(client, facts);
}

export const itisRegionsImporter = createTableImporter({
  formatName: 'ITIS regions',
  matchesTable: (table) => table.hasColumns('tsn', 'geographic_value'),
  importTable: importItisRegions,
});
