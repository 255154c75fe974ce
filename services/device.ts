import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";

export function watchNetwork(report: (online: boolean) => void) {
  // Android's `isInternetReachable` is false on a private APN or VPN that blocks Google's probe.
  const onState = ({ isConnected }: NetworkState) =>
    report(isConnected !== false);
  void getNetworkStateAsync().then(onState);
  const subscription = addNetworkStateListener(onState);
  return () => subscription.remove();
}

export function watchForeground(report: (inFront: boolean) => void) {
  const subscription = AppState.addEventListener("change", (state) =>
    report(state === "active"),
  );
  return () => subscription.remove();
}
