import { type PhotoListing, storePhotos } from './storePhotos';
import type { CatalogueTaxon } from '../../db/catalogue';
import { createTableImporter, type ImportContext } from '../importer';
import { isDownloadUrl } from '../input/download';
import { RowCounts } from '../rowCounts';
import type { Table } from '../tables/table';
import type { Catalogue } from '../taxonomy/catalogue';
import { createLineageReader, isOutsideAnimalKingdom } from '../taxonomy/lineage';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Maps the id of each core row that shows a living animal of a known species to that species. */
async function readCoreSpecies(core: Table, catalogue: Catalogue) {
  const readName = core.createColumnReader('species', 'scientificName');
  const readBasis = core.createColumnReader('basisOfRecord');
  const readMediaType = core.createColumnReader('mediaType');
  const readLineage = createLineageReader(core);
  const listsMediaTypes = core.hasColumns('mediaType');
  const speciesByCoreId = new Map<string, CatalogueTaxon>();
  await core.forEachRow(new RowCounts(), (row) => {
    const hasMedia = !listsMediaTypes || readMediaType(row) !== '';
    const isSpecimen = /preserved|fossil|material/i.test(readBasis(row));
    const isLivingAnimal = hasMedia && !isSpecimen && !isOutsideAnimalKingdom(readLineage(row));
    const species = isLivingAnimal ? catalogue.findSpecies(readName(row)) : undefined;
    if (species !== undefined) {
      speciesByCoreId.set(structuredClone(core.readCoreId(row)), species);
    }
  });
  return speciesByCoreId;
}

async function* readListings(
  table: Table,
  core: Table,
  { catalogue, counts, options }: ImportContext,
): AsyncGenerator<PhotoListing> {
  const speciesByCoreId = await readCoreSpecies(core, catalogue);
  const readUrl = table.createColumnReader('accessURI', 'identifier');
  const readType = table.createColumnReader('type', 'format');
  const readAuthor = table.createColumnReader('creator', 'rightsHolder');
  const readLicence = table.createColumnReader('license', 'rights');
  const readSourceUrl = table.createColumnReader('references');
  for await (const batch of table.readBatches(counts)) {
    for (const row of batch) {
      const url = readUrl(row);
      const species = speciesByCoreId.get(table.readCoreId(row));
      if (!isDownloadUrl(url) || /sound|audio|moving|video/i.test(readType(row))) {
        counts.addSkipped('not a link to a photo');
      } else if (species === undefined) {
        counts.addSkipped('not a living animal of a species in the catalogue');
      } else {
        yield {
          location: url,
          isRemote: true,
          species,
          author: readAuthor(row),
          licenceText: readLicence(row),
          sourceUrl: readSourceUrl(row),
          open: () => options.openPhotoUrl(url, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)),
        };
      }
    }
  }
}

/** Imports the photos that the multimedia extension of a Darwin Core Archive links to. */
export const multimediaImporter = createTableImporter({
  formatName: 'multimedia table',
  matchesTable: ({ archive }) => archive?.isExtension === true && archive.rowType === 'Multimedia',
  importTable: async (table, context) => {
    const { counts, options } = context;
    const core = table.archive?.tables[0];
    if (options.downloadPhotos && core !== undefined) {
      await storePhotos(readListings(table, core, context), context);
    } else {
      await table.forEachRow(counts, () =>
        counts.addSkipped('not requested (see --download-photos)'),
      );
    }
  },
});
