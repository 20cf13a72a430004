import type { Response } from 'express';

/** Returns a signal that aborts if the client disconnects before `response` is complete. */
export function createDisconnectSignal(response: Response): AbortSignal {
  if (response.destroyed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) {
      controller.abort();
    }
  });
  return controller.signal;
}
