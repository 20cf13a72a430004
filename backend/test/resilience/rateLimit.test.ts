import type { Express } from 'express';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { createTestApp } from '../support/testApp';

/** Creates an app that allows one request a minute for each client. */
async function createLimitedApp(trustedProxyCount: number): Promise<Express> {
  const testApp = await createTestApp({
    RATE_LIMIT_PER_MINUTE: '1',
    TRUSTED_PROXY_COUNT: String(trustedProxyCount),
  });
  onTestFinished(() => testApp.close());
  return testApp.app;
}

function getTaxon(app: Express, forwardedFor: string) {
  return request(app).get('/taxa/180604').set('X-Forwarded-For', forwardedFor);
}

it('answers 429 with Retry-After above the limit', async () => {
  const app = await createLimitedApp(1);
  await getTaxon(app, '192.0.2.1').expect(200);

  const response = await getTaxon(app, '192.0.2.1').expect(429);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('limits each client behind a trusted proxy separately', async () => {
  const app = await createLimitedApp(1);
  await getTaxon(app, '192.0.2.1').expect(200);

  expect((await getTaxon(app, '192.0.2.2')).status).toBe(200);
});

it('ignores X-Forwarded-For values that the trusted proxy did not add', async () => {
  const app = await createLimitedApp(1);
  await getTaxon(app, '192.0.2.1').expect(200);

  expect((await getTaxon(app, '192.0.2.99, 192.0.2.1')).status).toBe(429);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const app = await createLimitedApp(0);
  await getTaxon(app, '192.0.2.1').expect(200);

  expect((await getTaxon(app, '192.0.2.2')).status).toBe(429);
});
