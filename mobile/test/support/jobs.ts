import { setTimeout as sleep } from 'node:timers/promises';

import type { Sharp } from 'sharp';

import type { JobStatus } from '~/lib/job';
import { loadJob } from '~/stores/jobs';
import { addFilesToTray, submitTray } from '~/stores/tray';

import { createImage, createImageFile } from './images';
import { requireValue } from './requireValue';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 2000;

export async function addTrayPhoto(image: Sharp | Buffer = createImage()) {
  const { photos } = await addFilesToTray([await createImageFile(image)]);
  return requireValue(photos[0]);
}

export async function createQueuedJob(image?: Sharp): Promise<string> {
  await addTrayPhoto(image);
  return requireValue(await submitTray());
}

/** Polls in real time, also while Jest's timers are fake. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; !(await condition()); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`Timed out waiting for ${String(condition)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export function waitForStatus(jobId: string, status: JobStatus): Promise<void> {
  return waitUntil(async () => (await loadJob(jobId))?.status === status);
}
