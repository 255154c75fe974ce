import { Stack } from "expo-router";
import { TransferDialog } from "../components/Projects/TransferDialog";
import { FirstLaunchNotice } from "../components/Shell/AccuracyNotice";
import { AppProviders } from "../components/Shell/AppProviders";
import { STACK_OPTIONS } from "../components/Shell/stackOptions";

export { Crash as ErrorBoundary } from "../components/Shell/Crash";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        {/* A swipe from the edge pans the map, and must not close it. */}
        <Stack.Screen name="project/[id]" options={{ gestureEnabled: false }} />
      </Stack>
      <TransferDialog />
      <FirstLaunchNotice />
    </AppProviders>
  );
}
