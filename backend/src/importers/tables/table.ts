import { type DecimalSeparator, detectDecimalSeparator, parseDecimal } from './numbers';
import { ImportError } from '../importError';
import type { InputFile } from '../input/inputFile';
import type { RowCounts } from '../rowCounts';

const MISSING_VALUE_PATTERN = /^(#?N\/?A|NULL|NaN|\\N|[-–—])$/i;
const MAX_MISSING_VALUE_LENGTH = 4;
const QUOTED_CELL_PATTERN = /^"([^"]|"")*"$/;
const UNCLOSED_QUOTE_PATTERN = /^"([^"]|"")*$/;

export type Row = readonly string[];

/**
 * Returns a trimmed cell of `row`, or '' if the value is missing. The result shares memory with a
 * whole chunk of the file, so `structuredClone` it before keeping it while reading a large file.
 */
export type ColumnReader = (row: Row) => string;

export interface RowSource {
  /** The first rows that `readBatches` yields. */
  sampleRows: readonly Row[];
  /** Whether cells still have their enclosing quotes, because the format has no quoting. */
  keepsQuotes: boolean;
  readBatches(): AsyncIterable<Row[]> | Iterable<Row[]>;
}

export interface TableLayout {
  columnNames: Row;
  /** Index of the first data row. */
  dataStartIndex: number;
  /** Values for absent columns and empty cells, by column name. */
  defaultValues?: Record<string, string>;
  /** Set for a table that a Darwin Core Archive's meta.xml declares. */
  archive?: {
    /** The last segment of the row type's URI, such as "Occurrence". */
    rowType: string;
    isExtension: boolean;
    /** Index of the column that holds the id of the core row. */
    idIndex: number | undefined;
    /** All tables of the archive, the core first. */
    tables: readonly Table[];
  };
}

/** Drops namespace, case and punctuation: "dwc:scientificName" equals "Scientific name". */
function normalizeColumnName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^\W*(https?:\/\/.*\/|(dwc|dc|dcterms|gbif):)/, '')
    .replace(/[^a-z0-9]/g, '');
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** A stream of rows whose cells are read by column name. */
export class Table {
  private readonly columnNames: string[];
  private readonly defaultValues: Map<string, string>;
  private decimalSeparator?: DecimalSeparator;

  constructor(
    readonly file: InputFile,
    private readonly source: RowSource,
    private readonly layout: TableLayout,
  ) {
    this.columnNames = layout.columnNames.map(normalizeColumnName);
    const defaults = Object.entries(layout.defaultValues ?? {});
    this.defaultValues = new Map(defaults.map(([name, text]) => [normalizeColumnName(name), text]));
  }

  get archive(): TableLayout['archive'] {
    return this.layout.archive;
  }

  get keepsQuotes(): boolean {
    return this.source.keepsQuotes;
  }

  /** Whether the table has every one of the columns `names`. */
  hasColumns(...names: string[]): boolean {
    return names
      .map(normalizeColumnName)
      .every((name) => this.columnNames.includes(name) || this.defaultValues.has(name));
  }

  /** Creates a reader of the first non-empty value among the columns `names`, which may be absent. */
  createColumnReader(...names: string[]): ColumnReader {
    const normalizedNames = names.map(normalizeColumnName);
    const indexes = normalizedNames.flatMap((name) =>
      this.columnNames.flatMap((columnName, index) => (columnName === name ? [index] : [])),
    );
    const defaultValue = normalizedNames.map((name) => this.defaultValues.get(name)).find(Boolean);
    return (row) => {
      for (const index of indexes) {
        const value = this.cleanCell(row[index] ?? '');
        if (value !== '') {
          return value;
        }
      }
      return defaultValue ?? '';
    };
  }

  /** Returns the id that links `row` to the core of its archive, or '' outside an archive. */
  readCoreId(row: Row): string {
    const idIndex = this.archive?.idIndex;
    return idIndex === undefined ? '' : this.cleanCell(row[idIndex] ?? '');
  }

  /** Parses a cell in the table's number format. Returns NaN if it is empty, invalid or ambiguous. */
  parseNumber(text: string): number {
    this.decimalSeparator ??= detectDecimalSeparator(this.source.sampleRows.flat());
    return parseDecimal(text, this.decimalSeparator);
  }

  /** Streams the non-empty data rows. Rows wider than the header are skipped and added to `counts`. */
  async *readBatches(counts: RowCounts): AsyncGenerator<Row[]> {
    // meta.xml need not declare the trailing columns of a table.
    const columnCount = this.archive ? Infinity : this.columnNames.length;
    let rowNumber = 0;
    for await (const batch of this.source.readBatches()) {
      yield batch.filter((row) => {
        rowNumber++;
        if (rowNumber <= this.layout.dataStartIndex || row.every(isBlank)) {
          return false;
        }
        const isShort = row.length < this.columnNames.length;
        if (isShort && this.keepsQuotes && UNCLOSED_QUOTE_PATTERN.test(row.at(-1) ?? '')) {
          throw new ImportError(
            `row ${rowNumber} has a line break in a cell; save the file as CSV`,
          );
        }
        if (row.length > columnCount && !row.slice(columnCount).every(isBlank)) {
          counts.addSkippedExample('more fields than the header', `row ${rowNumber}`);
          return false;
        }
        return true;
      });
    }
  }

  /** Calls `visitRow` with each row of `readBatches`. */
  async forEachRow(counts: RowCounts, visitRow: (row: Row) => void): Promise<void> {
    for await (const batch of this.readBatches(counts)) {
      batch.forEach(visitRow);
    }
  }

  private cleanCell(cell: string): string {
    let value = cell.trim();
    if (this.source.keepsQuotes && value.startsWith('"') && QUOTED_CELL_PATTERN.test(value)) {
      value = value.slice(1, -1).replaceAll('""', '"').trim();
    }
    const isMissing = value.length <= MAX_MISSING_VALUE_LENGTH && MISSING_VALUE_PATTERN.test(value);
    return isMissing ? '' : value;
  }
}
