import { StyleSheet, View } from "react-native";
import type { SectorChoice } from "../../hooks/aiming/useAimedSector";
import { useAimingMemory } from "../../providers/aimingContext";
import { SECTOR_LABELS } from "../../types/project";
import { formatAzimuth } from "../../utils/geo/angles";
import { aimOf } from "../../utils/editing/sectorAim";
import { SectorChip } from "../Sectors/SectorChip";
import { SmallButton } from "./SmallButton";

type SectorPickerProps = {
  choice: SectorChoice;
  /** False while the camera aims at something else. */
  isAimed?: boolean;
};

/** The three sectors, and the switch that sights back along the chosen one. */
export function SectorPicker({ choice, isAimed = true }: SectorPickerProps) {
  const { isBackSight, remember } = useAimingMemory();
  const isOn = isAimed && isBackSight;
  return (
    <View style={styles.row}>
      {SECTOR_LABELS.map((label) => {
        const aim = aimOf(choice.site, label);
        const isChosen = isAimed && label === choice.sector;
        return (
          <SectorChip
            key={label}
            sector={label}
            text={`${label}\n${aim ? formatAzimuth(aim.azimuthDeg) : "–"}`}
            aria-label={`Aim at ${label}`}
            selected={isChosen}
            hollow={!isChosen}
            style={styles.chip}
            onPress={() => {
              remember({ pointId: null, isBackSight: isOn });
              choice.choose(label);
            }}
          />
        );
      })}
      <SmallButton
        role="switch"
        aria-label="Back-sight"
        aria-checked={isOn}
        label={`Back-sight\n${isOn ? "On" : "Off"}`}
        filled={isOn}
        style={styles.chip}
        onPress={() => remember({ pointId: null, isBackSight: !isOn })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  chip: { flex: 1 },
});
