import { errorResponseSchema } from '@spoorbook/contract';
import { AxiosError, type AxiosRequestConfig, create, isAxiosError } from 'axios';
import type { ZodType } from 'zod';

import { parseRetryAfter, RequestError, type RequestFailure } from '~/lib/requestError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Sends a request and validates the response body with `schema`. Rejects with a RequestError. */
export type SendRequest = <Body>(
  config: AxiosRequestConfig,
  schema: ZodType<Body>,
) => Promise<Body>;

function toRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) {
    return { reason: 'network', message: String(error) };
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return { reason: 'aborted', message: error.message };
  }
  if (error.response === undefined) {
    return {
      reason: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
      message: error.message,
    };
  }
  // A proxy in front of the backend can answer with a body that is not an error response.
  const body = errorResponseSchema.safeParse(error.response.data).data?.error;
  return {
    reason: 'http',
    status: error.response.status,
    code: body?.code,
    message: body?.message ?? error.message,
    retryAfterMs: parseRetryAfter(String(error.response.headers['retry-after'] ?? ''), new Date()),
  };
}

export function createRequestSender(baseUrl: string): SendRequest {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async (config, schema) => {
    const response = await client.request<unknown>(config).catch((error: unknown) => {
      throw new RequestError(toRequestFailure(error));
    });
    const result = schema.safeParse(response.data);
    if (!result.success) {
      throw new RequestError({ reason: 'invalidResponse', message: result.error.message });
    }
    return result.data;
  };
}
