import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { healthResponseSchema } from '@spoorbook/contract';
import getPort from 'get-port';

import { DEVELOPMENT_MODEL_DIRECTORY, REPOSITORY_DIRECTORY } from './environment';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;
const UNLIMITED_RATE = String(Number.MAX_SAFE_INTEGER);

export interface BackendProcess {
  url: string;
  child: ChildProcess;
  /** Returns everything written to stdout and stderr so far. */
  getOutput(): string;
  stop(): Promise<void>;
}

async function hasFinishedLoading(url: string): Promise<boolean> {
  try {
    const response = await fetch(`${url}/health`);
    const health = healthResponseSchema.parse(await response.json());
    return health.identify !== 'loading' && health.ask !== 'loading';
  } catch {
    return false;
  }
}

/**
 * Starts the real backend on a free loopback port and waits until its models have loaded.
 * `settings` overrides the defaults, which are the development model and no rate limits.
 */
export async function startBackendProcess(
  settings: { DATABASE_URL: string } & Record<string, string>,
): Promise<BackendProcess> {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      MODEL_DIRECTORY: DEVELOPMENT_MODEL_DIRECTORY,
      ASK_WRITER_PATH: '',
      RATE_LIMIT_PER_MINUTE: UNLIMITED_RATE,
      INFERENCE_RATE_LIMIT_PER_MINUTE: UNLIMITED_RATE,
      ...settings,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  const exitPromise = once(child, 'exit');
  const outputChunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => outputChunks.push(chunk));

  const getOutput = () => Buffer.concat(outputChunks).toString();
  const stop = async () => {
    child.kill('SIGTERM');
    await exitPromise;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await hasFinishedLoading(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The backend did not start on port ${port}:\n${getOutput()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, child, getOutput, stop };
}
