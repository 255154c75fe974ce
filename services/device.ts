import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";

export function watchNetwork(report: (online: boolean) => void) {
  const onState = ({ isConnected, isInternetReachable }: NetworkState) =>
    report(isConnected !== false && isInternetReachable !== false);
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
