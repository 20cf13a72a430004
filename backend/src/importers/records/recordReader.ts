import type { DatasetCollector } from './datasetCollector';
import { createExclusionReader } from './exclusions';
import { createDateReader } from './recordDate';
import { createIdentifierReader } from './recordIdentifiers';
import { createTaxonKeyReader } from './recordTaxon';
import { toCellId } from '../../db/gridCells';
import type { StagedRecord } from '../../db/recordStaging';
import type { ImportContext } from '../importer';
import { checkLicence, type LicenceDecision } from '../licences';
import type { Row, Table } from '../tables/table';

/** Returns undefined for a row that is skipped, after adding it to the import's counts. */
type RowReader<Value> = (row: Row) => Value | undefined;

function createCellIdReader(table: Table, { counts }: ImportContext): RowReader<number> {
  const readLatitude = table.createColumnReader('decimalLatitude');
  const readLongitude = table.createColumnReader('decimalLongitude');
  const originCellId = toCellId({ lat: 0, lon: 0 });
  return (row) => {
    const latitudeText = readLatitude(row);
    const longitudeText = readLongitude(row);
    if (latitudeText === '' || longitudeText === '') {
      counts.addSkipped('no coordinates');
      return undefined;
    }
    const lat = table.parseNumber(latitudeText);
    const lon = table.parseNumber(longitudeText);
    const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    if (!isValid) {
      counts.addSkippedExample('invalid coordinates', `"${latitudeText}", "${longitudeText}"`);
      return undefined;
    }
    const cellId = toCellId({ lat, lon });
    if (cellId === originCellId) {
      counts.addSkipped('coordinates 0, 0');
      return undefined;
    }
    return cellId;
  };
}

function createLicenceReader(
  table: Table,
  { counts, options }: ImportContext,
  archiveRights: string,
): RowReader<string> {
  const readLicence = table.createColumnReader('license', 'licence');
  const decisionsByText = new Map<string, LicenceDecision>([
    ['', checkLicence(archiveRights, options)],
  ]);
  return (row) => {
    const text = readLicence(row);
    let decision = decisionsByText.get(text);
    if (decision === undefined) {
      decision = checkLicence(text, options);
      decisionsByText.set(structuredClone(text), decision);
    }
    if (!decision.isAllowed) {
      counts.addSkippedExample(decision.skipReason, text || 'an empty or missing license column');
      return undefined;
    }
    return decision.licence.name;
  };
}

/** `archiveRights` is the licence statement that applies to rows without one. */
export function createRecordReader(
  table: Table,
  context: ImportContext,
  datasets: DatasetCollector,
  archiveRights = '',
): RowReader<StagedRecord> {
  const { counts } = context;
  const readExclusion = createExclusionReader(table);
  const readCellId = createCellIdReader(table, context);
  const readDate = createDateReader(table, counts);
  const readLicence = createLicenceReader(table, context, archiveRights);
  const readTaxonKey = createTaxonKeyReader(table, context);
  const readIdentifiers = createIdentifierReader(table);

  return (row) => {
    const exclusionReason = readExclusion(row);
    if (exclusionReason !== undefined) {
      counts.addSkipped(exclusionReason);
      return undefined;
    }
    const cellId = readCellId(row);
    if (cellId === undefined) {
      return undefined;
    }
    const date = readDate(row);
    if (date === undefined) {
      return undefined;
    }
    const licence = readLicence(row);
    if (licence === undefined) {
      return undefined;
    }
    // The taxon is read last, so that a skipped row adds nothing to the catalogue.
    const taxonKey = readTaxonKey(row);
    if (taxonKey === undefined) {
      return undefined;
    }
    counts.addTaken();
    const datasetKey = datasets.findOrAddKey(row, licence);
    return [taxonKey, cellId, datasetKey, date.year, date.month, ...readIdentifiers(row)];
  };
}
