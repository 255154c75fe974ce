import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { usePanelWidth } from "./Panel";
import { useAppTheme } from "./theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type ToolButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  active?: boolean;
  large?: boolean;
};

/** An icon over its caption. */
export function ToolButton({
  icon,
  label,
  active = false,
  large = false,
  style,
  ...props
}: ToolButtonProps) {
  const { colors } = useAppTheme();
  const isNarrow = usePanelWidth() < 350;
  const color = active ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: active }}
      style={[
        styles.button,
        active && { backgroundColor: colors.primary },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text
        variant={large ? "labelLarge" : "labelSmall"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[{ color }, isNarrow && !large && styles.small]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 10 },
  button: { alignItems: "center", paddingHorizontal: 2 },
});
