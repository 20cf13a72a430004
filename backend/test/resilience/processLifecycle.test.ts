import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import getPort from 'get-port';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { startBackendProcess } from '../../../dev/backendProcess';
import { createTemporaryDatabase } from '../../../dev/databases';

async function createEmptyDatabase(): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

async function startBackend(databaseUrl: string) {
  const backend = await startBackendProcess({
    DATABASE_URL: databaseUrl,
    IDENTIFY_THREAD_COUNT: '1',
  });
  onTestFinished(() => backend.stop());
  return backend;
}

it('serves identical data from two instances that start at once on an empty database', async () => {
  const databaseUrl = await createEmptyDatabase();

  const [first, second] = await Promise.all([startBackend(databaseUrl), startBackend(databaseUrl)]);

  const firstResponse = await request(first.url).get('/taxa/180604').expect(200);
  const secondResponse = await request(second.url).get('/taxa/180604').expect(200);
  expect(secondResponse.body).toEqual(firstResponse.body);
});

it('completes a request that is in progress when SIGTERM arrives', async () => {
  const backend = await startBackend(await createEmptyDatabase());
  const pendingRequest = createHttpRequest(`${backend.url}/taxa/180604/ask`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  backend.child.kill('SIGTERM');
  await expect.poll(() => backend.getOutput(), { timeout: 20_000 }).toContain('Draining');
  pendingRequest.end(JSON.stringify({ question: 'How heavy is it?' }));

  const [response] = await once(pendingRequest, 'response');
  expect(response.resume().statusCode).toBe(200);
});

it('exits with status 0 after SIGTERM', async () => {
  const backend = await startBackend(await createEmptyDatabase());

  await backend.stop();

  expect(backend.child.exitCode).toBe(0);
});

it('exits with a one-line remedy when PostgreSQL is unreachable at startup', async () => {
  const unusedPort = await getPort({ host: '127.0.0.1' });

  await expect(startBackend(`postgresql://127.0.0.1:${unusedPort}/spoorbook`)).rejects.toThrow(
    /:\nCannot connect to PostgreSQL .*: start the server, or set DATABASE_URL to its address\.\n$/,
  );
});
