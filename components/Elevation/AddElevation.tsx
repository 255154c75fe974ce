import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import {
  useAddElevationFiles,
  useImportProgress,
  type ImportProgress,
} from "../../hooks/elevation/useElevationImport";
import { ActionButton } from "../ui/ActionButton";
import { useAppTheme } from "../ui/theme";

/** The button that adds elevation files, and in its place their progress. */
export function AddElevation() {
  const progress = useImportProgress();
  const add = useAddElevationFiles();
  return progress ? (
    <Progress {...progress} />
  ) : (
    <ActionButton label="Add elevation file" emphasis="tonal" onPress={add} />
  );
}

function Progress({ percent, cancel }: ImportProgress) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label="Adding elevation"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        // A notice around it would read out every step.
        aria-live="off"
        style={styles.progress}
      >
        <Text variant="labelLarge">Adding… {percent}%</Text>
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
