import { EventEmitter } from 'node:events';

// Replaces expo-linking, whose native module keeps the latest URL until it is cleared.

const emitter = new EventEmitter();
let linkingUrl: string | null = null;

export function getLinkingURL(): string | null {
  return linkingUrl;
}

export function clearInitialURL(): void {
  linkingUrl = null;
}

export function addEventListener(eventName: 'url', listener: (event: { url: string }) => void) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

/** Opens `url` as the system does, whether or not the app is mounted. */
export function openSystemLink(url: string): void {
  linkingUrl = url;
  emitter.emit('url', { url });
}
