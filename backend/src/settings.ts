import { availableParallelism, homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { ConfigurationError } from './configurationError';
import { formatValidationIssues } from './validation';

const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.string({
    error: 'is required, for example postgresql://user:password@localhost:5432/spoorbook',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
  INFERENCE_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  MODEL_DIRECTORY: z.string().optional(),
  MODEL_CACHE_DIRECTORY: z.string().default(() => path.join(homedir(), '.cache', 'spoorbook')),
  IDENTIFY_THREAD_COUNT: positiveIntegerSchema.default(() => Math.min(availableParallelism(), 4)),
  ASK_WRITER_PATH: z.string().optional(),
  ASK_WRITER_TIMEOUT_MS: positiveIntegerSchema.default(4500),
});

export type Settings = z.infer<typeof environmentSchema>;

/** Parses the variables listed in `.env.example`. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new ConfigurationError(`Invalid settings: ${formatValidationIssues(result.error)}`);
  }
  return result.data;
}
