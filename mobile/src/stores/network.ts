import { create } from 'zustand';

import { type Connectivity, readConnectivity, subscribeToConnectivity } from '~/platform/network';

export const useNetworkStore = create<Connectivity>(() => ({
  isOnline: true,
  isInternetReachable: true,
}));

export async function loadNetworkState(): Promise<void> {
  useNetworkStore.setState(await readConnectivity());
}

export function startNetworkMonitor(): () => void {
  return subscribeToConnectivity((connectivity) => useNetworkStore.setState(connectivity));
}

/** Calls `listener` each time the device gains a network, or its network gains internet access. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((state, previousState) => {
    const hasGainedNetwork = state.isOnline && !previousState.isOnline;
    const hasGainedInternet = state.isInternetReachable && !previousState.isInternetReachable;
    if (hasGainedNetwork || hasGainedInternet) {
      listener();
    }
  });
}
