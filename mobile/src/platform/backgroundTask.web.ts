export function defineBackgroundTask(_runTask: () => Promise<void>): void {
  // A hidden tab keeps running the foreground timers, which do the same work.
}

export async function scheduleBackgroundTask(): Promise<void> {
  // No task is defined.
}
