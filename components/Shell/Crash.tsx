import type { ErrorBoundaryProps } from "expo-router";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { darkTheme, lightTheme } from "../ui/theme";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";

/** Brings its own theme, since the app's providers may be what failed. */
export function Crash({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider theme={useColorScheme() === "dark" ? darkTheme : lightTheme}>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped"
        text={`Your saved projects are safe.\n${error.message}`}
      >
        <ActionButton label="Try again" emphasis="main" onPress={retry} />
      </EmptyState>
    </ThemeProvider>
  );
}
