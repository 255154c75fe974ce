import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useColorScheme,
  View,
} from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useSettings } from "../../providers/SettingsProvider";
import { darkTheme, lightTheme } from "../ui/theme";
import { useAnyDialogOpen } from "../ui/Dialog";
import { Icon, type IconName } from "../ui/Icon";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { ToastHost } from "./ToastHost";

const PAPER_SETTINGS = {
  icon: ({
    name,
    color,
    size,
  }: {
    name: string;
    color?: string;
    size: number;
  }) => <Icon name={name as IconName} color={color} size={size} />,
};

/** A phone set to a right-to-left language would mirror the screens, and with them "turn left". */
const LEFT_TO_RIGHT = Platform.OS !== "web" && ({ direction: "ltr" } as const);

/** The whole window ends at the keyboard, so no screen or dialog has to avoid it by itself. */
export function ThemedWindow({ children }: { children: ReactNode }) {
  const { theme: choice } = useSettings().settings;
  const systemChoice = useColorScheme();
  const theme =
    (choice === "system" ? systemChoice : choice) === "dark"
      ? darkTheme
      : lightTheme;
  const isBehindDialog = useAnyDialogOpen();

  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    const { primary, background, surface, onSurface, outlineVariant } =
      theme.colors;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary,
        background,
        card: surface,
        text: onSurface,
        border: outlineVariant,
      },
    };
  }, [theme]);

  return (
    <KeyboardAvoidingView
      testID="window"
      behavior="padding"
      style={[
        styles.fill,
        LEFT_TO_RIGHT,
        { backgroundColor: theme.colors.surface },
      ]}
    >
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {/* Inside, so that the home bar's inset goes when the keyboard covers it. */}
      <SafeAreaProvider>
        <DoubleTapGuard>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            {/* Never flattened, or each dialog would re-parent the whole navigator. */}
            <View
              collapsable={false}
              aria-hidden={isBehindDialog}
              style={styles.fill}
            >
              <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
            </View>
          </PaperProvider>
          <ToastHost theme={theme} />
        </DoubleTapGuard>
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
