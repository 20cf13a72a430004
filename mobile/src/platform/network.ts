import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export async function readIsOnline(): Promise<boolean> {
  return isConnected(await getNetworkStateAsync());
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
  return () => subscription.remove();
}
