import { createTableImporter } from '../importer';
import { checkLicence } from '../licences';
import { createLineageReader, findOrAddSpecies } from '../taxonomy/lineage';

export const recordsImporter = createTableImporter({
  formatName: 'occurrence records',
  matchesTable: (table) => table.hasColumns('decimalLatitude', 'decimalLongitude'),
  importTable: async (table, { catalogue, counts, options }) => {
    const readName = table.createColumnReader('species', 'scientificName');
    const readLicence = table.createColumnReader('license');
    const readLineage = createLineageReader(table);
    await table.forEachRow(counts, (row) => {
      const decision = checkLicence(readLicence(row), options);
      if (!decision.isAllowed) {
        counts.addSkipped(decision.skipReason);
      } else if (findOrAddSpecies(catalogue, readName(row), readLineage(row)) === undefined) {
        counts.addSkipped('not an animal species');
      } else {
        counts.addSkipped('records are not stored');
      }
    });
  },
});
