import { setTimeout as sleep } from 'node:timers/promises';

import { hasPendingLabels, type Scorer } from './model';
import { type ModelRuntime, startModelRuntime } from './modelRuntime';
import { getCatalogueRevision } from '../../db/catalogueSnapshot';
import type { ServiceContext } from '../context';

const CATALOGUE_POLL_INTERVAL_MS = 2000;

export interface ActiveModel {
  runtime: ModelRuntime;
  scorer: Scorer;
}

/** Written by `runModelLifecycle`, and read by the service. */
export interface ModelState {
  isUnavailable: boolean;
  /** Answers requests. Undefined while the model loads. */
  active?: ActiveModel;
  /** The scorer of the newest catalogue revision. It may still be loading its labels. */
  latest?: { revision: string; scorer: Scorer };
}

/** A new scorer takes over only when it can name as many labels as the active one. */
function canReplace(scorer: Scorer, activeScorer: Scorer | undefined): boolean {
  const { ready, total } = scorer.getLabelProgress();
  const activeCount = activeScorer?.getLabelProgress().ready ?? 0;
  return (
    scorer !== activeScorer &&
    ready >= scorer.requiredLabelCount &&
    ready >= Math.min(activeCount, total)
  );
}

/** Does one step towards the newest catalogue. Resolves to true if more steps remain. */
async function updateScorer(
  runtime: ModelRuntime,
  { pool, logger }: ServiceContext,
  state: ModelState,
  signal: AbortSignal,
): Promise<boolean> {
  const revision = await getCatalogueRevision(pool);
  if (state.latest?.revision !== revision) {
    state.latest = { revision, scorer: await runtime.createScorer() };
  }
  const { scorer } = state.latest;
  if (hasPendingLabels(scorer)) {
    await scorer.loadMoreLabels(signal);
  }
  if (canReplace(scorer, state.active?.scorer)) {
    state.active = { runtime, scorer };
    logger.info({ model: runtime.model.name, revision }, 'Identification is ready');
  }
  return hasPendingLabels(scorer);
}

/** After a failure, such as a PostgreSQL outage, the active scorer stays in use. */
async function followCatalogue(
  runtime: ModelRuntime,
  context: ServiceContext,
  state: ModelState,
  signal: AbortSignal,
): Promise<void> {
  function logFailure(error: unknown): false {
    if (error !== signal.reason) {
      context.logger.warn({ err: error }, 'Cannot update the identification labels; retrying');
    }
    return false;
  }
  while (!signal.aborted) {
    const hasMoreSteps = await updateScorer(runtime, context, state, signal).catch(logFailure);
    if (!hasMoreSteps) {
      await sleep(CATALOGUE_POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }
}

/** Loads the model and keeps it bound to the catalogue until `signal` aborts. Never rejects. */
export async function runModelLifecycle(
  context: ServiceContext,
  state: ModelState,
  signal: AbortSignal,
): Promise<void> {
  const { settings, logger } = context;
  if (settings.MODEL_DIRECTORY === undefined) {
    state.isUnavailable = true;
    logger.warn(
      'Identification is unavailable: set MODEL_DIRECTORY as docs/models.md describes, then restart',
    );
    return;
  }
  try {
    const runtime = await startModelRuntime(settings.MODEL_DIRECTORY, context);
    await followCatalogue(runtime, context, state, signal);
    await runtime.close();
  } catch (error) {
    state.isUnavailable = true;
    logger.error(
      { err: error },
      `Identification is unavailable: correct the model in ${settings.MODEL_DIRECTORY} as docs/models.md describes, then restart`,
    );
  }
}
