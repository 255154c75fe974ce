import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import { watchForeground, watchNetwork } from "../services/device";

export function createQueryClient() {
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener(watchForeground);
  return new QueryClient({
    // Nearly all data is on the phone, and must load with no signal.
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
