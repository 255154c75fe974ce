import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "./theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export type ActionButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: IconName;
  emphasis?: "main" | "tonal" | "plain" | "danger";
};

export function ActionButton({
  label,
  icon,
  emphasis = "plain",
  style,
  ...props
}: ActionButtonProps) {
  const { colors } = useAppTheme();
  const [fill, ink] = {
    main: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    plain: ["transparent", colors.primary],
    danger: ["transparent", colors.error],
  }[emphasis];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: fill },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="titleSmall" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  label: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.4 },
});
