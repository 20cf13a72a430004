import type { FilePreview } from './importer';
import type { UnpackedFile } from './input/archives';
import type { InputFile } from './input/inputFile';
import { readTextSample } from './input/text';
import { isArchiveDescriptor, readArchiveTables } from './tables/darwinCoreArchive';
import { listDelimitedSources } from './tables/delimitedText';
import { listSheetSources } from './tables/spreadsheet';
import { type RowSource, Table } from './tables/table';

/** A header may follow title rows, comments and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 20;

function listPossibleTables(file: InputFile, sources: RowSource[]): Table[] {
  return sources.flatMap((source) =>
    source.sampleRows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(
        (row, index) => new Table(file, source, { columnNames: row, dataStartIndex: index + 1 }),
      ),
  );
}

/** GBIF's verbatim.txt is an extension that repeats the rows of the core, uninterpreted. */
function repeatsCore(table: Table): boolean {
  const core = table.archive?.tables[0];
  return table.archive?.isExtension === true && table.archive.rowType === core?.archive?.rowType;
}

/** Returns the preview of a file, or for a meta.xml, a preview of each table that it declares. */
export async function previewFile({ file, contentType }: UnpackedFile): Promise<FilePreview[]> {
  if (contentType === 'image') {
    return [];
  }
  if (contentType === 'spreadsheet') {
    return [{ file, lines: [], tables: listPossibleTables(file, await listSheetSources(file)) }];
  }
  const sample = await readTextSample(file);
  if (isArchiveDescriptor(sample)) {
    return (await readArchiveTables(file)).map((table) => ({
      file: table.file,
      lines: [],
      tables: repeatsCore(table) ? [] : [table],
      isDeclared: true,
    }));
  }
  // An archive can hold thousands of XML metadata documents, none of which is a table.
  if (sample.trimStart().startsWith('<')) {
    return [];
  }
  const lines = sample.split('\n').filter((line) => line.trim() !== '');
  return [{ file, lines, tables: listPossibleTables(file, listDelimitedSources(file, sample)) }];
}
