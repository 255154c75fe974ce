import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import { Touchable, type TouchableProps } from "../ui/Touchable";

type SmallButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  filled?: boolean;
};

/** Two short lines of text, so that it fits at the end of a row of figures or chips. */
export function SmallButton({
  label,
  filled = false,
  style,
  ...props
}: SmallButtonProps) {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = filled
    ? [colors.primary, colors.onPrimary]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 2 },
  label: { textAlign: "center" },
});
