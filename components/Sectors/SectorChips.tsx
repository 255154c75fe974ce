import { StyleSheet } from "react-native";
import { useDraft } from "../../providers/EditorProvider";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { describeAzimuth } from "../../utils/editing/describeChange";
import { aimProblem } from "../../utils/editing/sectorAim";
import { SelectSectorChip } from "./SelectSectorChip";

/** The sectors while the panel is folded. */
export function SectorChips() {
  return SECTOR_LABELS.map((label) => <Summary key={label} label={label} />);
}

function Summary({ label }: { label: SectorLabel }) {
  const azimuth = useDraft((draft) =>
    aimProblem(draft, label) ? "invalid" : describeAzimuth(draft, label),
  );
  return (
    <SelectSectorChip
      label={label}
      text={`${label} ${azimuth}`}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1 },
});
