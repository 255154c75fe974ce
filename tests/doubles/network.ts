import type { NetworkState } from "expo-network";

// Stands in for expo-network.

const listeners = new Set<(state: NetworkState) => void>();

export const getNetworkStateAsync = async (): Promise<NetworkState> => ({
  isConnected: true,
  isInternetReachable: true,
});

export function addNetworkStateListener(
  listener: (state: NetworkState) => void,
) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function reportNetwork(online: boolean) {
  listeners.forEach((listener) =>
    listener({ isConnected: online, isInternetReachable: online }),
  );
}
