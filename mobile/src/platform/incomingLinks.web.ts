// In the browser, React Navigation reads the address bar itself.

export function takeLaunchLink(): string | undefined {
  return undefined;
}

export function subscribeToLinks(_listener: (url: string) => void): () => void {
  return () => undefined;
}
