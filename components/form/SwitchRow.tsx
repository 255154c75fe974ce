import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useAppTheme } from "../ui/theme";
import { Icon } from "../ui/Icon";
import { LabelWithNote } from "../ui/LabelWithNote";
import { Touchable } from "../ui/Touchable";

type SwitchRowProps = {
  label: string;
  note?: string | undefined;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

/** The whole row is the switch, since the knob alone is too small for a glove. */
export function SwitchRow({
  label,
  note,
  value,
  disabled = false,
  onChange,
  style,
}: SwitchRowProps) {
  const { colors } = useAppTheme();
  const knobColor = disabled
    ? colors.onSurfaceDisabled
    : value
      ? colors.primary
      : colors.outline;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={note}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <LabelWithNote label={label} note={note} />
      <Icon
        name={value ? "toggle-switch" : "toggle-switch-off-outline"}
        size={46}
        color={knobColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 2,
  },
});
