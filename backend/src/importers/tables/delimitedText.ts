import { Readable } from 'node:stream';

import Papa from 'papaparse';

import type { Row, RowSource } from './table';
import { ImportError } from '../importError';
import type { InputFile } from '../input/inputFile';
import { readTextChunks } from '../input/text';

/** Bounds the text that is buffered after a quote that is never closed. */
const MAX_CHUNKS_PER_ROW = 64;

interface Dialect {
  delimiter: string;
  /** Whether double quotes can enclose delimiters and line breaks. */
  isQuoted: boolean;
  encoding?: string;
}

function getParserOptions({ delimiter, isQuoted }: Dialect) {
  return { delimiter, newline: '\n', fastMode: !isQuoted } as const;
}

function parseChunks(text: Readable, dialect: Dialect): AsyncIterable<Papa.ParseResult<Row>> {
  const results = new Readable({ objectMode: true, highWaterMark: 2, read: () => text.resume() });
  results.once('close', () => text.destroy());
  Papa.parse<Row>(text, {
    ...getParserOptions(dialect),
    chunk: (result) => {
      if (!results.push(result)) {
        text.pause();
      }
    },
    complete: () => results.push(null),
    error: (error) => results.destroy(error),
  });
  return results;
}

function isLastRowShort([previousRow, lastRow]: Row[]): boolean {
  return (
    previousRow !== undefined &&
    lastRow !== undefined &&
    lastRow.length > 1 &&
    lastRow.length < previousRow.length
  );
}

/** Streams all rows of `file` in batches, including the header and empty rows. */
async function* readDelimitedRows(file: InputFile, dialect: Dialect): AsyncGenerator<Row[]> {
  const text = Readable.from(readTextChunks(file, dialect.encoding));
  let rowCount = 0;
  let pendingChunkCount = 0;
  let lastChunk = '';
  let lastRows: Row[] = [];
  text.on('data', (chunk: string) => (lastChunk = chunk || lastChunk));
  for await (const { data, errors } of parseChunks(text, dialect)) {
    pendingChunkCount = data.length === 0 ? pendingChunkCount + 1 : 0;
    // An error in the incomplete last row of a chunk is reported again with the next chunk.
    const quoteError = errors.find(({ row }) => row !== undefined && row < data.length);
    if (quoteError !== undefined || pendingChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new ImportError(`row ${rowCount + (quoteError?.row ?? 0) + 1} has an unmatched quote`);
    }
    rowCount += data.length;
    lastRows = [...lastRows, ...data.slice(-2)].slice(-2);
    yield data;
  }
  if (!lastChunk.endsWith('\n') && isLastRowShort(lastRows)) {
    throw new ImportError(`the file ends in the middle of row ${rowCount}; it may be truncated`);
  }
}

export function createDelimitedSource(
  file: InputFile,
  sample: string,
  dialect: Dialect,
): RowSource {
  return {
    sampleRows: Papa.parse<Row>(sample, getParserOptions(dialect)).data,
    keepsQuotes: !dialect.isQuoted,
    readBatches: () => readDelimitedRows(file, dialect),
  };
}

/** Returns the possible readings of `file`, whose text starts with `sample`. */
export function listDelimitedSources(file: InputFile, sample: string): RowSource[] {
  const dialects = ['\t', ',', ';', '|'].map((delimiter) => ({ delimiter, isQuoted: true }));
  // Tab-separated Darwin Core has no quoting and contains stray quotes, so that reading comes first.
  if (!sample.startsWith('"')) {
    dialects.unshift({ delimiter: '\t', isQuoted: false });
  }
  return dialects.map((dialect) => createDelimitedSource(file, sample, dialect));
}
