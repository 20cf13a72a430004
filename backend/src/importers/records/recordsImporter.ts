import { DatasetCollector } from './datasetCollector';
import { readEmlMetadata } from './datasetMetadata';
import { createRecordReader } from './recordReader';
import { listDatasets, upsertDatasets } from '../../db/datasets';
import { addStagedRecords, stageRecords } from '../../db/recordStaging';
import { createTableImporter, type ImportContext } from '../importer';
import type { Table } from '../tables/table';

async function importRecords(table: Table, context: ImportContext): Promise<void> {
  const { client, catalogue, counts } = context;
  const metadata = table.archive ? await readEmlMetadata(table.file, 'eml.xml') : {};
  const datasets = new DatasetCollector(table, await listDatasets(client), metadata.title);
  const readRecord = createRecordReader(table, context, datasets, metadata.rights);

  async function* readRecordBatches() {
    for await (const rows of table.readBatches(counts)) {
      yield rows.map(readRecord).filter((record) => record !== undefined);
    }
  }

  await stageRecords(client, readRecordBatches());
  await catalogue.save(client);
  await upsertDatasets(client, await datasets.listChanges());
  const { duplicateCount } = await addStagedRecords(client);
  counts.addTaken(-duplicateCount);
  counts.addSkipped('duplicate or already imported', duplicateCount);
}

export const recordsImporter = createTableImporter({
  formatName: 'occurrence records',
  matchesTable: (table) =>
    table.hasColumns('decimalLatitude', 'decimalLongitude') &&
    (table.hasColumns('species') || table.hasColumns('scientificName')),
  importTable: importRecords,
});
