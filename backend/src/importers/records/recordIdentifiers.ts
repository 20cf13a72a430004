import type { Row, Table } from '../tables/table';

/** A URL, a URN or a UUID. Any other occurrenceID may be unique only within its data set. */
const GLOBAL_ID_PATTERN = /^(https?:|urn:)|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

const CONTENT_COLUMNS = [
  'id',
  'recordID',
  'occurrenceID',
  'institutionCode',
  'catalogNumber',
  'species',
  'scientificName',
  'decimalLatitude',
  'decimalLongitude',
  'eventDate',
  'eventTime',
  'year',
  'month',
  'day',
];

type RecordIdentifiers = [primary: string, secondary: string | null];

/** Creates a reader of the id that GBIF or the Atlas of Living Australia (ALA) gave a record. */
function createPortalIdReader(table: Table): (row: Row) => string | null {
  const readGbifId = table.createColumnReader('gbifID');
  const readAlaId = table.createColumnReader('recordID');
  return (row) => {
    const gbifIdText = readGbifId(row);
    const gbifId = table.parseNumber(gbifIdText);
    // A spreadsheet rounds a long id to a form such as 4.01E+09, which many records share.
    if (Number.isInteger(gbifId) && !/e/i.test(gbifIdText)) {
      return `gbif:${gbifId}`;
    }
    const alaId = readAlaId(row);
    return GLOBAL_ID_PATTERN.test(alaId) ? `ala:${alaId.toLowerCase()}` : null;
  };
}

/**
 * Creates a reader of the identifiers by which a record is de-duplicated. The portal's id matches
 * it in other downloads from that portal, and a globally unique occurrenceID in other portals and
 * data sets. A row with neither is identified by its content.
 */
export function createIdentifierReader(table: Table): (row: Row) => RecordIdentifiers {
  const readPortalId = createPortalIdReader(table);
  const readOccurrenceId = table.createColumnReader('occurrenceID');
  const contentReaders = CONTENT_COLUMNS.map((column) => table.createColumnReader(column));
  // A copy of the file that was saved with decimal commas has the same content.
  const readContent = (row: Row) =>
    JSON.stringify(contentReaders.map((read) => read(row).replaceAll(',', '.')));
  return (row) => {
    const portalId = readPortalId(row);
    const occurrenceId = readOccurrenceId(row);
    const globalId = GLOBAL_ID_PATTERN.test(occurrenceId)
      ? occurrenceId.replace(/^https?:/i, '')
      : null;
    if (portalId !== null) {
      return [portalId, globalId];
    }
    return [globalId ?? readContent(row), null];
  };
}
