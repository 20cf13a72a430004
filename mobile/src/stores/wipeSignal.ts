let controller = new AbortController();

/**
 * Returns a signal that aborts when the user deletes everything. Pass it to requests, and check it
 * before storing a response, so that work in flight cannot write to the new database.
 */
export function getWipeSignal(): AbortSignal {
  return controller.signal;
}

export function abortWorkInFlight(): void {
  const previousController = controller;
  controller = new AbortController();
  previousController.abort();
}
