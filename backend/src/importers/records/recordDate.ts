import type { RowCounts } from '../rowCounts';
import type { Row, Table } from '../tables/table';

const UNKNOWN = 0;
const MIN_YEAR = 1000;
const ISO_DATE_PATTERN = /^(\d{4})(?:-(\d\d)(?:-\d\d(?:[T ].*)?)?)?$/;

/** A `year` or `month` of 0 is unknown. */
interface RecordDate {
  year: number;
  month: number;
}

function parseIsoDate(text: string): RecordDate | undefined {
  const [, year, month = UNKNOWN] = ISO_DATE_PATTERN.exec(text) ?? [];
  return year === undefined ? undefined : { year: Number(year), month: Number(month) };
}

/** Parses an ISO 8601 year, month, date or interval. An interval keeps what both ends share. */
export function parseEventDate(text: string): RecordDate | undefined {
  if (text === '') {
    return { year: UNKNOWN, month: UNKNOWN };
  }
  // The end of "2007-11-13/15" is another day of the same month.
  const [startText = '', endText = startText] = text
    .replace(/(?<=-\d\d-\d\d)\/\d\d$/, '')
    .split('/');
  const start = parseIsoDate(startText);
  const end = parseIsoDate(endText);
  if (start === undefined || end === undefined) {
    return undefined;
  }
  if (start.year !== end.year) {
    return { year: UNKNOWN, month: UNKNOWN };
  }
  return { year: start.year, month: start.month === end.month ? start.month : UNKNOWN };
}

function isUnknownOrInRange(value: number, min: number, max: number): boolean {
  return value === UNKNOWN || (Number.isInteger(value) && value >= min && value <= max);
}

/** Creates a reader of a row's year and month. A row with an invalid date is counted as skipped. */
export function createDateReader(
  table: Table,
  counts: RowCounts,
): (row: Row) => RecordDate | undefined {
  const readYear = table.createColumnReader('year');
  const readMonth = table.createColumnReader('month');
  const readEventDate = table.createColumnReader('eventDate');
  // Older GBIF downloads pad an unknown month to January in eventDate, so the columns come first.
  const usesEventDate = table.hasColumns('eventDate') && !table.hasColumns('year', 'month');
  const maxYear = new Date().getUTCFullYear() + 1;
  const parsePart = (text: string) => (text === '' ? UNKNOWN : table.parseNumber(text));

  return (row) => {
    const date = usesEventDate
      ? parseEventDate(readEventDate(row))
      : { year: parsePart(readYear(row)), month: parsePart(readMonth(row)) };
    const isValid =
      date !== undefined &&
      isUnknownOrInRange(date.year, MIN_YEAR, maxYear) &&
      isUnknownOrInRange(date.month, 1, 12);
    if (isValid) {
      return date;
    }
    if (usesEventDate) {
      counts.addSkippedExample('eventDate is not a valid YYYY-MM-DD date', readEventDate(row));
    } else {
      counts.addSkippedExample('invalid year or month', `"${readYear(row)}", "${readMonth(row)}"`);
    }
    return undefined;
  };
}
