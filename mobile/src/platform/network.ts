import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  /** Whether the device has a network, which may reach a local backend without the internet. */
  isOnline: boolean;
  /** Only Android checks internet access. Elsewhere this equals `isOnline`. */
  isInternetReachable: boolean;
}

/** An unknown state counts as online, so that the request itself decides. */
function toConnectivity(state: NetworkState): Connectivity {
  return {
    isOnline: state.isConnected !== false,
    isInternetReachable: state.isInternetReachable !== false,
  };
}

export async function readConnectivity(): Promise<Connectivity> {
  return toConnectivity(await getNetworkStateAsync());
}

export function subscribeToConnectivity(
  listener: (connectivity: Connectivity) => void,
): () => void {
  const subscription = addNetworkStateListener((state) => listener(toConnectivity(state)));
  return () => subscription.remove();
}
