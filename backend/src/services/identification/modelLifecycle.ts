import { setTimeout as sleep } from 'node:timers/promises';

import type { Scorer } from './model';
import { type ModelRuntime, startModelRuntime } from './modelRuntime';
import { getCatalogueRevision } from '../../db/catalogueSnapshot';
import type { ServiceContext } from '../context';

const CATALOGUE_POLL_INTERVAL_MS = 2000;

export type ModelState =
  | { readiness: 'loading' | 'unavailable' }
  | { readiness: 'ready'; runtime: ModelRuntime; scorer: Scorer };

interface Lifecycle extends ServiceContext {
  signal: AbortSignal;
  setState: (state: ModelState) => void;
}

/** Rebinds the model whenever the catalogue changes. After a failure, the last scorer stays in use. */
async function followCatalogue(
  runtime: ModelRuntime,
  { pool, logger, signal, setState }: Lifecycle,
): Promise<void> {
  let boundRevision: number | undefined;
  while (!signal.aborted) {
    try {
      const revision = await getCatalogueRevision(pool);
      if (revision !== boundRevision) {
        setState({ readiness: 'ready', runtime, scorer: await runtime.createScorer() });
        boundRevision = revision;
        logger.info({ model: runtime.model.name, revision }, 'Identification is ready');
      }
    } catch (error) {
      logger.warn({ err: error }, 'Cannot read the catalogue for identification; retrying');
    }
    await sleep(CATALOGUE_POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Loads the model and keeps it bound to the catalogue until `signal` aborts. Never rejects. */
export async function runModelLifecycle(lifecycle: Lifecycle): Promise<void> {
  const { settings, logger, setState } = lifecycle;
  if (settings.MODEL_DIRECTORY === undefined) {
    setState({ readiness: 'unavailable' });
    logger.warn(
      'Identification is unavailable: set MODEL_DIRECTORY as docs/models.md describes, then restart',
    );
    return;
  }
  try {
    const runtime = await startModelRuntime(settings.MODEL_DIRECTORY, lifecycle);
    await followCatalogue(runtime, lifecycle);
    await runtime.close();
  } catch (error) {
    setState({ readiness: 'unavailable' });
    logger.error(
      { err: error },
      `Identification is unavailable: correct the model in ${settings.MODEL_DIRECTORY} as docs/models.md describes, then restart`,
    );
  }
}
