import { type PhotoListing, storePhotos } from './storePhotos';
import { createTableImporter, type ImportContext } from '../importer';
import { ImportError } from '../importError';
import type { Table } from '../tables/table';

const FILE_COLUMNS = ['file', 'filename'];
const NAME_COLUMNS = ['scientific_name', 'species'];
const LICENCE_COLUMNS = ['licence', 'license'];

async function* readListings(table: Table, context: ImportContext): AsyncGenerator<PhotoListing> {
  const readFileName = table.createColumnReader(...FILE_COLUMNS);
  const readName = table.createColumnReader(...NAME_COLUMNS);
  const readLicence = table.createColumnReader(...LICENCE_COLUMNS);
  const readAuthor = table.createColumnReader('author', 'creator', 'photographer', 'credit');
  const readSourceUrl = table.createColumnReader('source_url');
  for await (const batch of table.readBatches(context.counts)) {
    yield* batch.map((row) => ({
      location: readFileName(row),
      isRemote: false,
      species: context.catalogue.findSpecies(readName(row)),
      author: readAuthor(row),
      licenceText: readLicence(row),
      sourceUrl: readSourceUrl(row),
      open: async () => {
        const file = await table.file.findSibling(readFileName(row).replaceAll('\\', '/'));
        if (file === undefined) {
          throw new ImportError(`${readFileName(row)} is not in the table's directory`);
        }
        return file.open();
      },
    }));
  }
}

/** Imports the photos that a table in their directory lists with species, author and licence. */
export const creditsTableImporter = createTableImporter({
  formatName: 'reference photos',
  isAlwaysQuoted: true,
  matchesTable: (table) =>
    [FILE_COLUMNS, NAME_COLUMNS, LICENCE_COLUMNS].every((alternatives) =>
      alternatives.some((column) => table.hasColumns(column)),
    ),
  importTable: (table, context) => storePhotos(readListings(table, context), context),
});
