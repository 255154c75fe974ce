import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "./ActionButton";
import { useAppTheme } from "./theme";

type ProgressRowProps = {
  /** What is being done, and to what: "Adding" and "elevation". */
  verb: string;
  subject: string;
  percent: number;
  cancel: () => void;
};

export function ProgressRow({
  verb,
  subject,
  percent,
  cancel,
}: ProgressRowProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={`${verb} ${subject}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text variant="labelLarge">
          {verb}… {percent}%
        </Text>
        <View
          style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
        >
          <View
            style={{ width: `${percent}%`, backgroundColor: colors.primary }}
          />
        </View>
      </View>
      <ActionButton label="Cancel" onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  progress: { flex: 1, gap: 4 },
  bar: { flexDirection: "row", height: 6, borderRadius: 3, overflow: "hidden" },
});
