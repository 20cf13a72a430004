import { type Logger, pino } from 'pino';

import type { Settings } from './settings';

/** Omits properties such as PostgreSQL's `detail` and `where`, which can quote request values. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } });
}
