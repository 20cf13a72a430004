import { buffer } from 'node:stream/consumers';

import readWorkbook from 'read-excel-file/node';

import type { RowSource } from './table';
import type { InputFile } from '../input/inputFile';

const SAMPLE_ROW_COUNT = 200;

/** Returns one source for each sheet of the XLSX workbook `file`. */
export async function listSheetSources(file: InputFile): Promise<RowSource[]> {
  const sheets = await readWorkbook(await buffer(await file.open()));
  return sheets.map(({ data }) => {
    const rows = data.map((cells) => cells.map((cell) => String(cell ?? '')));
    return {
      sampleRows: rows.slice(0, SAMPLE_ROW_COUNT),
      keepsQuotes: false,
      readBatches: () => [rows],
    };
  });
}
