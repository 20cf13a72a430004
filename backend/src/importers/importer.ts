import type { Readable } from 'node:stream';

import type pg from 'pg';

import type { InputFile } from './input/inputFile';
import type { RowCounts } from './rowCounts';
import type { Table } from './tables/table';
import type { Catalogue } from './taxonomy/catalogue';

export interface ImportOptions {
  /** Admits rows and photos whose licence forbids commercial use. */
  allowNonCommercial: boolean;
  /** Downloads the photos that an archive's multimedia table links to. */
  downloadPhotos: boolean;
  /** Requests one of those photos. */
  openPhotoUrl: (url: string, signal: AbortSignal) => Promise<Readable>;
}

export interface ImportContext {
  /** The file's transaction. It holds the catalogue lock, so imports commit one at a time. */
  client: pg.PoolClient;
  /** Saved after the task. Call `save` earlier to reference added taxa from SQL. */
  catalogue: Catalogue;
  counts: RowCounts;
  options: ImportOptions;
}

/** Imports one file. If it rejects, none of the file's changes are kept. */
export type ImportTask = (context: ImportContext) => Promise<void>;

/** The start of a file, from which importers recognize their format. */
export interface FilePreview {
  file: InputFile;
  /** The first non-empty lines of a text file. */
  lines: readonly string[];
  /** Every reading of the file as a table: one for each delimiter and possible header row. */
  tables: readonly Table[];
  /** Whether a Darwin Core Archive's meta.xml declares the layout, so there is one reading. */
  isDeclared?: boolean;
}

export interface Importer {
  formatName: string;
  /** Returns undefined if the previewed file is not in this importer's format. */
  createTask(preview: FilePreview): ImportTask | undefined;
}

interface TableFormat {
  formatName: string;
  /** Whether the format comes from a spreadsheet, which quotes cells even between tabs. */
  isAlwaysQuoted?: boolean;
  matchesTable: (table: Table) => boolean;
  importTable: (table: Table, context: ImportContext) => Promise<void>;
}

/** Creates the importer of a format that is recognized by its column names. */
export function createTableImporter(format: TableFormat): Importer {
  return {
    formatName: format.formatName,
    createTask: ({ tables }) => {
      const table = tables
        .filter(({ keepsQuotes }) => !(keepsQuotes && format.isAlwaysQuoted))
        .find(format.matchesTable);
      return table && ((context) => format.importTable(table, context));
    },
  };
}
