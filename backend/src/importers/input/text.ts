import { DecodeStream } from 'encoding-sniffer';

import { type InputFile, transformStream } from './inputFile';
import { ImportError } from '../importError';

const SAMPLE_LENGTH = 64 * 1024;

/** Streams `file` as text with LF line endings. A byte order mark overrides `encoding`. */
export async function* readTextChunks(file: InputFile, encoding = 'utf-8'): AsyncGenerator<string> {
  const decoder = new DecodeStream({ transportLayerEncodingLabel: encoding });
  const chunks: AsyncIterable<string> = transformStream(await file.open(), decoder);
  for await (const chunk of chunks) {
    yield chunk.includes('\r') ? chunk.replace(/\r+\n?/g, '\n') : chunk;
  }
}

/** Reads the complete lines at the start of `file`. */
export async function readTextSample(file: InputFile, encoding?: string): Promise<string> {
  let sample = '';
  for await (const chunk of readTextChunks(file, encoding)) {
    sample += chunk;
    if (sample.length >= SAMPLE_LENGTH) {
      return sample.slice(0, sample.lastIndexOf('\n') + 1);
    }
  }
  return sample;
}

/** Returns `text`, which is about to be stored. Throws if the file's bytes were not valid UTF-8. */
export function requireDecodedText(text: string): string {
  if (text.includes('\uFFFD')) {
    throw new ImportError(`"${text}" is not valid UTF-8; save the file as UTF-8`);
  }
  return text.normalize('NFC').replace(/\s+/g, ' ');
}
