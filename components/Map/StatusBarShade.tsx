import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../ui/theme";

/** Keeps the clock and the battery readable over any imagery. */
export function StatusBarShade() {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.shade,
        { height: useSafeAreaInsets().top, backgroundColor: colors.surface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shade: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.7,
    pointerEvents: "none",
  },
});
