import type { Readable } from 'node:stream';

import axios, { type AxiosRequestConfig } from 'axios';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';

import { ImportError } from '../importError';

export function isDownloadUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

async function requestBody(url: string, config: AxiosRequestConfig): Promise<Readable> {
  const response = await axios.get<Readable>(url, {
    headers: { Accept: '*/*', 'User-Agent': 'Spoorbook importer' },
    responseType: 'stream',
    validateStatus: null,
    ...config,
  });
  if (response.status !== 200) {
    response.data.destroy();
    throw new ImportError(`the server responded with status ${response.status}`);
  }
  return response.data;
}

/** Requests a `url` that the operator gave, and returns the response body. */
export function openDownload(url: string, signal?: AbortSignal): Promise<Readable> {
  return requestBody(url, { signal });
}

/**
 * Requests a `url` that a data file gave. Refuses loopback, private and link-local addresses, also
 * after DNS resolution or a redirect, so that a file cannot publish images of an internal network.
 */
export function openPublicDownload(url: string, signal?: AbortSignal): Promise<Readable> {
  return requestBody(url, {
    signal,
    httpAgent: globalHttpAgent,
    httpsAgent: globalHttpsAgent,
    proxy: false,
  });
}
