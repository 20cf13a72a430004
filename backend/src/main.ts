import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';

import { createApp } from './api/app';
import { ConfigurationError, runEntryPoint } from './configurationError';
import { createPool } from './db/pool';
import { createLogger } from './logger';
import { prepareDatabase } from './prepareDatabase';
import { startAskService } from './services/ask/askService';
import { startIdentificationService } from './services/identification/identificationService';
import { parseSettings, type Settings } from './settings';

const REQUEST_TIMEOUT_MS = 60_000;
const DRAIN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

async function startListening(server: Server, { HOST, PORT }: Settings): Promise<void> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new ConfigurationError(`Cannot listen (${String(error)}): change HOST or PORT.`);
  }
}

/** Stops accepting connections and waits for active requests, for up to DRAIN_TIMEOUT_MS. */
async function drainServer(server: Server): Promise<void> {
  // A keep-alive connection becomes idle when its last request ends; close() does not revisit it.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await promisify(server.close.bind(server))();
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  await prepareDatabase(pool, logger);

  const context = { settings, logger, pool };
  const identification = startIdentificationService(context);
  const ask = startAskService(context);
  const app = createApp({ ...context, identification, ask });
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  await startListening(server, settings);
  logger.info({ port: settings.PORT }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Draining requests');
  await drainServer(server);
  await Promise.all([identification.close(), ask.close()]);
  await pool.end();
}

await runEntryPoint(main);
