import type { ZodError } from 'zod';

/** Formats the issues of `error` as one line that names each invalid field. */
export function formatValidationIssues(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
