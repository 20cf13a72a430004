export async function cacheAppForOfflineUse(): Promise<void> {
  // An installed app contains its bundle.
}
