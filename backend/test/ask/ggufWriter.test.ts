import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createWriterRequest, RED_FOX, WEIGHT_FACT } from './support/facts';
import { createRandomGguf } from './support/randomGguf';
import { createAskContext } from './support/scriptedWriter';
import { createAskService } from '../../src/services/ask/askService';
import { startGgufWriter } from '../../src/services/ask/writer/ggufWriter';
import type { Writer } from '../../src/services/ask/writer/writer';

const LOAD_TIMEOUT_MS = 120_000;
const THREAD_COUNT = 1;

const context = createAskContext();
const request = createWriterRequest('How heavy is it?', [WEIGHT_FACT]);
const { signal } = new AbortController();
let modelDirectory: string;
let writer: Writer;

async function loadWriter(fileName: string, content: Buffer): Promise<Writer> {
  const modelPath = path.join(modelDirectory, fileName);
  await writeFile(modelPath, content);
  const newWriter = startGgufWriter(modelPath, THREAD_COUNT, context.logger);
  await vi.waitUntil(() => newWriter.getReadiness() !== 'loading', LOAD_TIMEOUT_MS);
  return newWriter;
}

beforeAll(async () => {
  modelDirectory = await mkdtemp(path.join(tmpdir(), 'spoorbook-writer-'));
  writer = await loadWriter('random.gguf', createRandomGguf());
});

afterAll(async () => {
  await writer.close();
  await rm(modelDirectory, { recursive: true });
});

it('generates one statement for each Fact under the JSON grammar', async () => {
  expect(await writer.writeStatements(request, signal)).toEqual([
    { factId: WEIGHT_FACT.id, text: expect.stringMatching(/^[a-z]+$/) },
  ]);
});

it('keeps no context from an earlier question', async () => {
  const firstStatements = await writer.writeStatements(request, signal);
  await writer.writeStatements({ ...request, question: 'What is its mass?' }, signal);

  expect(await writer.writeStatements(request, signal)).toEqual(firstStatements);
});

it('stops generating when the request aborts', async () => {
  const controller = new AbortController();
  const statementsPromise = writer.writeStatements(request, controller.signal);
  controller.abort();

  await expect(statementsPromise).rejects.toThrow('generationFailed');
});

it('quotes the Fact when the generated text fails the answer check', async () => {
  const answer = await createAskService(context, writer).answerQuestion({
    question: request.question,
    taxon: RED_FOX,
    facts: [WEIGHT_FACT],
    signal,
  });

  expect(answer).toMatchObject({ text: 'An adult weighs about 5.5 kg.', quoted: true });
});

it('logs an error for a file that is not a GGUF model', async () => {
  const logError = vi.spyOn(context.logger, 'error');
  const invalidWriter = await loadWriter('invalid.gguf', Buffer.from('not a model'));
  await invalidWriter.close();

  expect(logError).toHaveBeenCalledExactlyOnceWith(
    { reason: expect.stringContaining('GGUF') },
    expect.stringContaining('ASK_WRITER_PATH'),
  );
});

it('throws for a path that does not exist', () => {
  const modelPath = path.join(modelDirectory, 'missing.gguf');

  expect(() => startGgufWriter(modelPath, THREAD_COUNT, context.logger)).toThrow('does not exist');
});
