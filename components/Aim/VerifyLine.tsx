import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";

/** Always shown: a steady pull from nearby steel turns the heading and raises no warning. */
export function VerifyLine() {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={1.3}
      style={[styles.line, { color: colors.onSurfaceVariant }]}
    >
      An aid only. Verify with approved equipment.
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { padding: 4, textAlign: "center" },
});
