import request from 'supertest';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { createDatabaseProxy, type DatabaseProxy } from './databaseProxy';
import { type BackendProcess, startBackendProcess } from '../../../dev/backendProcess';
import { createTestContext, type TestContext } from '../support/testContext';

let context: TestContext;
let proxy: DatabaseProxy;
let backend: BackendProcess;

beforeEach(async () => {
  context = await createTestContext();
  proxy = await createDatabaseProxy(context.settings.DATABASE_URL);
  await proxy.start();
  backend = await startBackendProcess({ DATABASE_URL: proxy.url, IDENTIFY_THREAD_COUNT: '1' });
});

afterEach(async () => {
  await backend.stop();
  await proxy.stop();
  await context.close();
});

it('answers 503 with Retry-After while PostgreSQL is unreachable', async () => {
  await proxy.stop();

  const response = await request(backend.url).get('/taxa/180604').expect(503);

  expect(response.headers['retry-after']).toBe('5');
});

it('reports an unreachable database in /health', async () => {
  await proxy.stop();

  const response = await request(backend.url).get('/health').expect(503);

  expect(response.body.database).toBe('unavailable');
});

it('serves requests again when PostgreSQL returns', async () => {
  await proxy.stop();
  await request(backend.url).get('/taxa/180604').expect(503);

  await proxy.start();

  await expect
    .poll(async () => (await request(backend.url).get('/taxa/180604')).status, { timeout: 20_000 })
    .toBe(200);
});
