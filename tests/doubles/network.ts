import type { NetworkState } from "expo-network";
import { Platform } from "react-native";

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

/** Android calls a network reachable only once Google's own probe has passed through it. */
export function reportNetwork(online: boolean, passesProbe = true) {
  const isInternetReachable = online && (passesProbe || Platform.OS === "ios");
  listeners.forEach((listener) =>
    listener({ isConnected: online, isInternetReachable }),
  );
}
