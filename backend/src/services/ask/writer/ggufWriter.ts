import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

import type { Readiness } from '@spoorbook/contract';
import type { Logger } from 'pino';

import type { ChildMessage, ParentMessage } from './messages';
import type { Writer } from './writer';
import { ConfigurationError } from '../../../configurationError';

/**
 * Runs the GGUF model at `modelPath` in a low-priority child process, so that it can neither block
 * the event loop, starve identification, nor crash the backend.
 */
export function startGgufWriter(modelPath: string, threadCount: number, logger: Logger): Writer {
  if (!existsSync(modelPath)) {
    throw new ConfigurationError(`ASK_WRITER_PATH is ${modelPath}, which does not exist.`);
  }
  const child = fork(new URL('childEntry.ts', import.meta.url), [modelPath, String(threadCount)], {
    execArgv: ['--import', 'tsx'],
    stdio: 'ignore',
  });
  if (child.pid !== undefined) {
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  }
  const exitController = new AbortController();
  const exitPromise = once(exitController.signal, 'abort');
  let readiness: Readiness = 'loading';

  function stopProcess(): void {
    readiness = 'unavailable';
    child.kill('SIGKILL');
  }

  function handleFailure(reason: string): void {
    if (readiness !== 'unavailable') {
      logger.error({ reason }, 'The model at ASK_WRITER_PATH is unavailable: answers are quoted');
      stopProcess();
    }
  }

  function sendMessage(message: ParentMessage): void {
    child.send(message);
  }

  child.on('message', (message: ChildMessage) => {
    if (message.type === 'loaded' && readiness === 'loading') {
      readiness = 'ready';
    } else if (message.type === 'loadFailed') {
      handleFailure(message.reason);
    }
  });
  child.on('error', (error) => handleFailure(error.message));
  child.once('close', (exitCode, signalName) => {
    handleFailure(`The writer process exited with ${String(exitCode ?? signalName)}`);
    exitController.abort();
  });

  return {
    getReadiness: () => readiness,

    async writeStatements({ question, quotations }, signal) {
      const sendAbort = () => sendMessage({ type: 'abort' });
      const factTexts = quotations.map(({ sentences }) => sentences.join(' '));
      sendMessage({ type: 'generate', question, factTexts });
      signal.addEventListener('abort', sendAbort);
      try {
        // `once` does not know the type of an event's arguments.
        const [reply] = (await once(child, 'message', { signal: exitController.signal })) as [
          ChildMessage,
        ];
        if (reply.type !== 'generated') {
          throw new Error(`Expected a "generated" message, received "${reply.type}"`);
        }
        return quotations.map(({ fact }, index) => ({
          factId: fact.id,
          text: reply.texts[index] ?? '',
        }));
      } finally {
        signal.removeEventListener('abort', sendAbort);
      }
    },

    async close() {
      stopProcess();
      await exitPromise;
    },
  };
}
