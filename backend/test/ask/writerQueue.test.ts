import { once } from 'node:events';

import { expect, it } from 'vitest';

import { createWriterRequest, WEIGHT_FACT } from './support/facts';
import { createAskContext, createScriptedWriter } from './support/scriptedWriter';
import {
  createQueuedWriter,
  MAX_WAITING_REQUEST_COUNT,
} from '../../src/services/ask/writer/writerQueue';

const FAITHFUL_TEXT = 'It weighs around 5.5 kg.';

const request = createWriterRequest('How heavy is it?', [WEIGHT_FACT]);
const { signal } = new AbortController();

it('returns no text for requests beyond the queue limit', async () => {
  const writer = createScriptedWriter(() => FAITHFUL_TEXT);
  const writeText = createQueuedWriter(writer, createAskContext());
  const capacity = MAX_WAITING_REQUEST_COUNT + 1;

  const texts = await Promise.all(
    Array.from({ length: capacity + 1 }, () => writeText(request, signal)),
  );

  expect(texts).toEqual([...Array(capacity).fill(FAITHFUL_TEXT), undefined]);
});

it('returns no text after the timeout, even if the writer never stops', async () => {
  const writer = createScriptedWriter(() => new Promise(() => undefined));
  const writeText = createQueuedWriter(writer, createAskContext(1));

  expect(await writeText(request, signal)).toBeUndefined();
});

it('aborts the writer when the client disconnects', async () => {
  const writer = createScriptedWriter((writerSignal) => once(writerSignal, 'abort').then(() => ''));
  const client = new AbortController();

  const textPromise = createQueuedWriter(writer, createAskContext())(request, client.signal);
  client.abort();
  await textPromise;

  expect(writer.writeStatements.mock.lastCall?.[1].aborted).toBe(true);
});

it('skips a waiting request whose client has disconnected', async () => {
  const writer = createScriptedWriter(() => FAITHFUL_TEXT);
  const writeText = createQueuedWriter(writer, createAskContext());
  const client = new AbortController();

  const textPromises = [signal, client.signal, signal].map((each) => writeText(request, each));
  client.abort();
  await Promise.all(textPromises);

  expect(writer.writeStatements).toHaveBeenCalledTimes(2);
});

it('returns no text when the writer throws', async () => {
  const writer = createScriptedWriter(() => Promise.reject(new Error('Generation failed')));

  expect(await createQueuedWriter(writer, createAskContext())(request, signal)).toBeUndefined();
});
