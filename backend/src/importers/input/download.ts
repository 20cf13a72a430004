import { Readable } from 'node:stream';

import { ImportError } from '../importError';

export function isDownloadUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Requests `url` and returns the response body. */
export async function openDownload(url: string, signal?: AbortSignal): Promise<Readable> {
  const response = await fetch(url, { signal, headers: { 'User-Agent': 'Spoorbook importer' } });
  if (!response.ok || response.body === null) {
    await response.body?.cancel();
    throw new ImportError(`the server responded with status ${response.status}`);
  }
  return Readable.from(response.body, { objectMode: false });
}
