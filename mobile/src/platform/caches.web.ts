export async function clearCaches(): Promise<void> {
  // The app caches nothing outside its database here, and a page cannot clear the HTTP cache.
}
