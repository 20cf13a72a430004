import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import type * as handlers from './worker';
import type { TowerBuildTask } from '../openClip/towerGraphs';

const REQUEST_PRIORITY = 1;
const BACKGROUND_PRIORITY = 0;

type Handlers = typeof handlers;

/** Aborting a `signal` drops its task if the task has not started. */
export interface WorkerPool {
  workerCount: number;
  /** Resolves to undefined if the task's JPEG cannot be decoded. */
  encodeImage(task: handlers.ImageTask, signal?: AbortSignal): Promise<Float32Array | undefined>;
  /** Starts only when no image is waiting. */
  encodeText(task: handlers.TextTask, signal?: AbortSignal): Promise<Float32Array>;
  close(): Promise<void>;
}

function startWorkers(workerCount: number): Piscina {
  return new Piscina({
    filename: new URL('workerEntry.js', import.meta.url).href,
    name: 'encodeImage' satisfies keyof Handlers,
    minThreads: workerCount,
    maxThreads: workerCount,
    execArgv: [],
  });
}

function callHandler<Name extends keyof Handlers>(
  workers: Piscina,
  name: Name,
  task: Parameters<Handlers[Name]>[0],
) {
  // Piscina has one result type per pool, so it cannot relate a result to the handler's name.
  return workers.run(task, { name }) as ReturnType<Handlers[Name]>;
}

/** Builds in a temporary worker, which keeps the event loop free and then releases its memory. */
export async function buildTowerGraphs(task: TowerBuildTask): Promise<void> {
  const workers = startWorkers(1);
  try {
    await callHandler(workers, 'writeTowerGraphs', task);
  } finally {
    await workers.destroy();
  }
}

export function createWorkerPool(
  workerCount: number,
  threadCount: number,
  logger: Logger,
): WorkerPool {
  const workers = startWorkers(workerCount);
  workers.on('error', (error) => logger.error({ err: error }, 'An identification worker failed'));
  // Piscina aborts a running task by terminating its worker, so tasks wait and are dropped here.
  const queue = new PQueue({ concurrency: workerCount });

  async function runWithRetry<Result>(
    runTask: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    signal?.throwIfAborted();
    try {
      return await runTask();
    } catch (error) {
      // If the worker died, Piscina has already started its replacement.
      logger.warn({ err: error }, 'Retrying an identification task');
      return runTask();
    }
  }

  return {
    workerCount,
    encodeImage: (task, signal) => {
      const runTask = () => callHandler(workers, 'encodeImage', { ...task, threadCount });
      return queue.add(() => runWithRetry(runTask, signal), { priority: REQUEST_PRIORITY });
    },
    encodeText: (task, signal) => {
      const runTask = () => callHandler(workers, 'encodeText', { ...task, threadCount });
      return queue.add(() => runWithRetry(runTask, signal), { priority: BACKGROUND_PRIORITY });
    },
    close: async () => {
      await queue.onIdle();
      await workers.destroy();
    },
  };
}
