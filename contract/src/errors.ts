import { z } from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Error code of a 503 response that does not count as a failed attempt of a Job. */
export const MODEL_LOADING_CODE = 'model_loading';

/** Error code of a 503 response from a backend whose identification model failed to load. */
export const MODEL_UNAVAILABLE_CODE = 'model_unavailable';
