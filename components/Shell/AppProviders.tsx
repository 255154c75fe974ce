import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useFileCleanUp } from "../../hooks/elevation/useFileCleanUp";
import { AimingMemoryProvider } from "../../providers/AimingMemoryProvider";
import { createQueryClient } from "../../providers/queryClient";
import { SettingsProvider } from "../../providers/SettingsProvider";
import { FONTS } from "../ui/theme";
import { ICON_FONT } from "../ui/Icon";
import { ThemedWindow } from "./ThemedWindow";

export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useFileCleanUp(queryClient);
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Roboto_400Regular,
    [FONTS.medium]: Roboto_500Medium,
    [FONTS.bold]: Roboto_700Bold,
    ...ICON_FONT,
  });
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <SettingsProvider>
          {(fontsLoaded || fontError) && (
            <ThemedWindow>
              <AimingMemoryProvider>{children}</AimingMemoryProvider>
            </ThemedWindow>
          )}
        </SettingsProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
