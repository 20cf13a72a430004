import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestApp, type TestApp } from './support/testApp';

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());

it('reports a reachable database as ready', async () => {
  const response = await request(testApp.app).get('/health').expect(200);
  expect(response.body.database).toBe('ready');
});

it('returns a JSON 404 for an unknown route', async () => {
  const response = await request(testApp.app).get('/unknown').expect(404);
  expect(response.body.error.code).toBe('route_not_found');
});

it('returns a JSON 400 for a malformed JSON body', async () => {
  const response = await request(testApp.app)
    .post('/taxa/180604/ask')
    .type('json')
    .send('{')
    .expect(400);
  expect(response.body.error.code).toBe('invalid_request');
});

it('exposes Retry-After to cross-origin clients', async () => {
  const response = await request(testApp.app).get('/health').set('Origin', 'http://localhost:8081');
  expect(response.headers['access-control-expose-headers']).toBe('Retry-After');
});
