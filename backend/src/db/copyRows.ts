import { pipeline } from 'node:stream/promises';

import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

type CopyRow = readonly (string | number | bigint | boolean | null)[];
type CopyBatches = AsyncIterable<readonly CopyRow[]> | Iterable<readonly CopyRow[]>;

const BATCH_ROW_COUNT = 1000;
/** Each write is a system call that wakes the server, so small batches are combined. */
const MIN_WRITE_LENGTH = 100_000;

const ESCAPE_SEQUENCES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function encodeValue(value: CopyRow[number]): string {
  if (typeof value === 'string' && /[\\\t\n\r]/.test(value)) {
    return value.replace(/[\\\t\n\r]/g, (character) => ESCAPE_SEQUENCES[character] ?? character);
  }
  return value === null ? '\\N' : String(value);
}

async function* encodeBatches(batches: CopyBatches): AsyncGenerator<string> {
  let text = '';
  for await (const rows of batches) {
    text += rows.map((row) => `${row.map(encodeValue).join('\t')}\n`).join('');
    if (text.length >= MIN_WRITE_LENGTH) {
      yield text;
      text = '';
    }
  }
  if (text !== '') {
    yield text;
  }
}

/**
 * Streams `batches` into `target`, a table name with an optional column list. `client` cannot run
 * another query until the last batch has been produced.
 */
export async function copyRows(
  client: pg.ClientBase,
  target: string,
  batches: CopyBatches,
): Promise<void> {
  await pipeline(encodeBatches(batches), client.query(copyFrom(`COPY ${target} FROM STDIN`)));
}

function* splitIntoBatches(rows: readonly CopyRow[]): Generator<CopyRow[]> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    yield rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
  }
}

/** Runs `sql` with `rows` in a temporary table named `staged`, defined by `columnDefinitions`. */
export async function queryStagedRows(
  client: pg.ClientBase,
  columnDefinitions: string,
  rows: readonly CopyRow[],
  sql: string,
): Promise<void> {
  await client.query(`CREATE TEMPORARY TABLE staged (${columnDefinitions})`);
  await copyRows(client, 'staged', splitIntoBatches(rows));
  await client.query(`ANALYZE staged; ${sql}; DROP TABLE staged`);
}
