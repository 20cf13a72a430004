/** Registers the service worker that scripts/exportWeb.ts generates. It requires a secure origin. */
export async function cacheAppForOfflineUse(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/service-worker.js');
  }
}
