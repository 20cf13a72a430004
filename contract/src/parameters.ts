import { z } from 'zod';

/** Parses a query or form parameter as a decimal number, then validates it with `schema`. */
export function createNumberParameter(schema: z.ZodNumber) {
  return z
    .string()
    .trim()
    .regex(/^[+-]?\d+(\.\d+)?$/, 'must be a decimal number')
    .transform(Number)
    .pipe(schema);
}

/** Non-empty text of at most `maxLength` characters. PostgreSQL cannot store NUL. */
export function createTextParameter(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(maxLength, `must be at most ${maxLength} characters`)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}
