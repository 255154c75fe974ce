import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

type ChoiceRowProps<Choice> = {
  label: string;
  note?: string | undefined;
  choices: readonly Choice[];
  nameOf: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice) => void;
};

/** One of a few, all in sight. */
export function ChoiceRow<Choice extends string>({
  label,
  note,
  choices,
  nameOf,
  value,
  onChange,
}: ChoiceRowProps<Choice>) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Text variant="bodyLarge">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => {
          const checked = choice === value;
          const [backgroundColor, color] = checked
            ? [colors.primary, colors.onPrimary]
            : [colors.surfaceVariant, colors.onSurface];
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-label={nameOf(choice)}
              aria-checked={checked}
              onPress={() => onChange(choice)}
              style={[styles.choice, { backgroundColor }]}
            >
              <Text
                variant={checked ? "titleSmall" : "labelLarge"}
                style={{ color }}
              >
                {nameOf(choice)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {note && (
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  choice: { flexGrow: 1, alignItems: "center", paddingHorizontal: 6 },
});
