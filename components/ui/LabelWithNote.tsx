import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "./theme";

type LabelWithNoteProps = {
  label: string;
  note: string | undefined;
  color?: string;
};

/** The words of a row, which take the room that its icons leave. */
export function LabelWithNote({ label, note, color }: LabelWithNoteProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.words}>
      <Text variant="bodyLarge" style={{ color: color ?? colors.onSurface }}>
        {label}
      </Text>
      {note && (
        <Text
          variant="bodySmall"
          style={{ color: color ?? colors.onSurfaceVariant }}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
