import { vi } from 'vitest';

import { createLogger } from '../../../src/logger';
import type { Writer } from '../../../src/services/ask/writer/writer';
import { parseSettings } from '../../../src/settings';

/** Creates a writer that states the result of `getText` for each Fact, and records its calls. */
export function createScriptedWriter(getText: (signal: AbortSignal) => string | Promise<string>) {
  return {
    getReadiness: () => 'ready',
    writeStatements: vi.fn<Writer['writeStatements']>(async ({ quotations }, signal) => {
      const text = await getText(signal);
      return quotations.map(({ fact }) => ({ factId: fact.id, text }));
    }),
    close: async () => undefined,
  } satisfies Writer;
}

export function createAskContext(writerTimeoutMs = 60_000) {
  const settings = parseSettings({
    DATABASE_URL: 'unused',
    ASK_WRITER_TIMEOUT_MS: String(writerTimeoutMs),
  });
  return { settings, logger: createLogger('silent') };
}
