import { Keyboard, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useBeamwidthOffer } from "../../hooks/editor/useBeamwidthOffer";
import { useDraft } from "../../providers/EditorProvider";
import {
  AIM_CELLS,
  aimProblem,
  type AimCell,
} from "../../utils/editing/sectorAim";
import { Problem } from "../form/Problem";
import { ActionButton } from "../ui/ActionButton";
import { SectorChip } from "./SectorChip";
import { cellName } from "./SectorInput";

/** Stands in for the return key, which a number pad lacks. */
export function TypingBar({
  cell,
  onNext,
}: {
  cell: AimCell;
  onNext: () => void;
}) {
  const problem = useDraft((draft) => aimProblem(draft, cell.label));
  const offer = useBeamwidthOffer(cell.label);
  return (
    <View style={styles.bar}>
      <View style={styles.message}>
        {problem ? (
          <Problem text={problem} />
        ) : offer && cell.field === "beamwidthDeg" ? (
          <SectorChip {...offer} sector={cell.label} />
        ) : (
          <Text variant="labelLarge">{cellName(cell)}</Text>
        )}
      </View>
      <ActionButton
        label="Next"
        repeatable
        emphasis="tonal"
        disabled={cell === AIM_CELLS.at(-1)}
        onPress={onNext}
      />
      <ActionButton label="Done" emphasis="main" onPress={Keyboard.dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: 3 },
  message: { flex: 1, paddingLeft: 2 },
});
