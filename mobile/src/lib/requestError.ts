export interface RequestFailure {
  /** `http` means that the backend answered with an error status. */
  reason: 'network' | 'timeout' | 'aborted' | 'http' | 'invalidResponse';
  message: string;
  status?: number;
  /** The `error.code` of the response body. */
  code?: string;
  retryAfterMs?: number;
}

/** The only error type that the API interfaces reject with. */
export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** Converts a Retry-After header, in seconds or as an HTTP date, to a delay in milliseconds. */
export function parseRetryAfter(header: string, now: Date): number | undefined {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}
