import { pipeline, type Readable, type Transform } from 'node:stream';

/** A file on disk or inside an archive. */
export interface InputFile {
  /** The path or URL for messages, such as "download.zip/occurrence.txt". */
  name: string;
  /** Opens the decompressed content. May be called more than once. */
  open(): Promise<Readable>;
  /** Finds the file at `relativePath` in or below this file's directory. */
  findSibling(relativePath: string): Promise<InputFile | undefined>;
}

/** Pipes `source` into `transform`. Errors of either stream reach the reader of the result. */
export function transformStream(source: Readable, transform: Transform): Readable {
  return pipeline(source, transform, () => undefined);
}

/** Reads the first `byteCount` bytes of `stream`, or all of a shorter stream, and closes it. */
export async function readStreamStart(
  stream: AsyncIterable<Buffer>,
  byteCount: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    length += chunk.length;
    if (length >= byteCount) {
      break;
    }
  }
  return Buffer.concat(chunks).subarray(0, byteCount);
}
