import { create } from 'zustand';

import { readIsOnline, subscribeToConnectivity } from '~/platform/network';

export const useNetworkStore = create(() => ({ isOnline: true }));

export async function loadNetworkState(): Promise<void> {
  useNetworkStore.setState({ isOnline: await readIsOnline() });
}

export function startNetworkMonitor(): () => void {
  return subscribeToConnectivity((isOnline) => useNetworkStore.setState({ isOnline }));
}

/** Calls `listener` each time the device goes from offline to online. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      listener();
    }
  });
}
