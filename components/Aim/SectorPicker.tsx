import { StyleSheet, View } from "react-native";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { formatAzimuth } from "../../utils/geo/angles";
import type { AimedSite } from "../../utils/heading/targets";
import { aimOf } from "../../utils/editing/sectorAim";
import { SectorChip } from "../Sectors/SectorChip";

type SectorPickerProps = {
  site: AimedSite;
  sector: SectorLabel | null;
  choose: (sector: SectorLabel) => void;
};

export function SectorPicker({ site, sector, choose }: SectorPickerProps) {
  return (
    <View style={styles.row}>
      {SECTOR_LABELS.map((label) => {
        const aim = aimOf(site, label);
        return (
          <SectorChip
            key={label}
            sector={label}
            text={`${label} ${aim ? formatAzimuth(aim.azimuthDeg) : "–"}`}
            aria-label={`Aim at ${label}`}
            selected={label === sector}
            style={styles.chip}
            onPress={() => choose(label)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  chip: { flex: 1 },
});
