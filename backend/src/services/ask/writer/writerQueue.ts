import { once } from 'node:events';

import PQueue from 'p-queue';

import { isAnswerSupported } from './answerCheck';
import type { Writer, WriterRequest } from './writer';
import type { ServiceContext } from '../../context';

export const MAX_WAITING_REQUEST_COUNT = 4;

/** Resolves to checked text, or to undefined when the caller must quote the Facts instead. */
type QueuedWriter = (request: WriterRequest, signal: AbortSignal) => Promise<string | undefined>;

export function createQueuedWriter(
  writer: Writer,
  { settings, logger }: Pick<ServiceContext, 'settings' | 'logger'>,
): QueuedWriter {
  const queue = new PQueue({ concurrency: 1 });

  const writeCheckedText: QueuedWriter = async (request, signal) => {
    try {
      signal.throwIfAborted();
      const statements = await writer.writeStatements(request, signal);
      return isAnswerSupported(statements, request)
        ? statements.map(({ text }) => text.trim()).join(' ')
        : undefined;
    } catch {
      if (!signal.aborted) {
        // The error is omitted because its message can quote the question.
        logger.warn('The Ask writer failed to generate an answer');
      }
      return undefined;
    }
  };

  return async (request, clientSignal) => {
    if (writer.getReadiness() !== 'ready' || queue.size >= MAX_WAITING_REQUEST_COUNT) {
      return undefined;
    }
    const timeoutController = new AbortController();
    const timeout = setTimeout(() => timeoutController.abort(), settings.ASK_WRITER_TIMEOUT_MS);
    const signal = AbortSignal.any([clientSignal, timeoutController.signal]);
    // The queue does not get `signal`: it would start the next task before the writer has stopped.
    const text = await Promise.race([
      queue.add(() => writeCheckedText(request, signal)),
      once(signal, 'abort').then(() => undefined),
    ]);
    clearTimeout(timeout);
    return text;
  };
}
