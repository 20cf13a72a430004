import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import type { GraphTask, WorkerTask } from './worker';

interface TaskOptions {
  /** Aborting drops the task if it has not started. */
  signal?: AbortSignal;
  /** A background task starts only when no other task is waiting. */
  isBackground?: boolean;
}

export interface WorkerPool {
  workerCount: number;
  /** Resolves to the graph's output, or to undefined if the task's JPEG cannot be decoded. */
  runGraph(task: GraphTask, options?: TaskOptions): Promise<Float32Array | undefined>;
  close(): Promise<void>;
}

export function createWorkerPool(
  workerCount: number,
  threadCount: number,
  logger: Logger,
): WorkerPool {
  const piscina = new Piscina<WorkerTask, Float32Array | undefined>({
    filename: new URL('workerEntry.js', import.meta.url).href,
    name: 'runTask',
    minThreads: workerCount,
    maxThreads: workerCount,
    execArgv: [],
  });
  piscina.on('error', (error) => logger.error({ err: error }, 'An identification worker failed'));
  // Piscina aborts a running task by terminating its worker, so tasks wait and are dropped here.
  const queue = new PQueue({ concurrency: workerCount });

  async function runWithRetry(task: WorkerTask) {
    try {
      return await piscina.run(task);
    } catch (error) {
      // Piscina has already replaced the worker if it died.
      logger.warn({ err: error }, 'Retrying an identification task');
      return piscina.run(task);
    }
  }

  return {
    workerCount,
    runGraph: (task, { signal, isBackground = false } = {}) =>
      queue.add(
        () => {
          signal?.throwIfAborted();
          return runWithRetry({ ...task, threadCount });
        },
        { priority: isBackground ? -1 : 0 },
      ),
    close: async () => {
      await queue.onIdle();
      await piscina.destroy();
    },
  };
}
