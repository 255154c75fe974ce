import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import { IconButton } from "../ui/IconButton";

type StepperRowProps = {
  label: string;
  value: number;
  /** Follows the number, with any space that it needs. */
  unit: string;
  range: { min: number; max: number };
  step: number;
  onChange: (value: number) => void;
};

/** A number changed by two buttons, which a glove can hit where it would miss a slider. */
export function StepperRow({
  label,
  value,
  unit,
  range: { min, max },
  step,
  onChange,
}: StepperRowProps) {
  const { colors } = useAppTheme();
  const button = {
    repeatable: true,
    color: colors.onPrimaryContainer,
    style: { backgroundColor: colors.primaryContainer },
  };
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      <IconButton
        {...button}
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="titleMedium" aria-live="polite" style={styles.value}>
        {`${value}${unit}`}
      </Text>
      <IconButton
        {...button}
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  label: { flex: 1 },
  value: { minWidth: 52, textAlign: "center" },
});
