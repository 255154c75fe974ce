import { StyleSheet } from "react-native";
import { SHADOW, useAppTheme } from "../ui/theme";
import { IconButton, type IconButtonProps } from "../ui/IconButton";

/** A square button that floats over the map. */
export function MapButton({
  filled = false,
  ...props
}: IconButtonProps & { filled?: boolean }) {
  const { colors } = useAppTheme();
  return (
    <IconButton
      color={filled ? colors.onPrimary : undefined}
      style={[
        styles.button,
        { backgroundColor: filled ? colors.primary : colors.surface },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { boxShadow: SHADOW },
});
