import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useMapOverlay } from "../../hooks/map/useMapBridge";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { MeasureMode } from "../../types/editor";
import type { LatLon } from "../../types/geo";
import { SECTOR_LABELS } from "../../types/project";
import { formatAzimuth } from "../../utils/geo/angles";
import { bearingDeg, distanceM } from "../../utils/geo/geodesy";
import {
  describeNearestSector,
  describeShortBaseline,
} from "../../utils/geo/measurement";
import { formatDistance } from "../../utils/geo/units";
import { drawnSectors } from "../../utils/editing/sectorAim";
import { MeasuredGround } from "../Elevation/MeasuredGround";
import { SectorChip } from "../Sectors/SectorChip";
import { ActionButton } from "../ui/ActionButton";
import { ToolPanel } from "./ToolPanel";

export function MeasureTool({ mode }: { mode: MeasureMode }) {
  const editor = useEditor();
  const centre = useDraft((draft) => draft.centre);
  const from = mode.A ?? centre;
  useMapOverlay("measure", { from, to: mode.B });

  const chips = (["A", "B"] as const).map((point) => (
    <ActionButton
      key={point}
      label={point}
      aria-label={`Set point ${point}`}
      accessibilityState={{ selected: mode.next === point }}
      emphasis={mode.next === point ? "main" : "tonal"}
      onPress={() => editor.switchTool({ ...mode, next: point })}
    />
  ));
  return (
    <ToolPanel hint={`Tap the map to set ${mode.next}`} action={chips}>
      {from && mode.B ? (
        <Measurement from={from} to={mode.B} />
      ) : (
        <Text variant="bodyMedium" style={styles.words}>
          Measures the true azimuth and the distance from A to B. A starts at
          the tower centre.
        </Text>
      )}
    </ToolPanel>
  );
}

function Measurement({ from, to }: { from: LatLon; to: LatLon }) {
  const editor = useEditor();
  const { units } = useSettings().settings;
  const nearest = useDraft(
    (draft) =>
      draft.centre &&
      describeNearestSector(draft.centre, drawnSectors(draft), to),
  );
  const azimuthDeg = bearingDeg(from, to);
  const metres = distanceM(from, to);
  if (azimuthDeg === null) {
    return (
      <Text variant="bodyMedium" style={styles.words}>
        A and B are the same point, so there is no azimuth.
      </Text>
    );
  }
  return (
    <>
      <View aria-live="polite" style={styles.words}>
        <Text variant="headlineSmall">
          {formatAzimuth(azimuthDeg)} true · {formatDistance(metres, units)}
        </Text>
        <MeasuredGround from={from} to={to} />
        {[nearest, describeShortBaseline(metres, units)].map(
          (line) =>
            line && (
              <Text key={line} variant="bodyMedium">
                {line}
              </Text>
            ),
        )}
      </View>
      <View style={styles.apply}>
        {SECTOR_LABELS.map((label) => (
          <SectorChip
            key={label}
            sector={label}
            text={`Apply to ${label}`}
            style={styles.chip}
            onPress={() =>
              editor.edit({ type: "aimSector", label, azimuthDeg })
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 92, paddingHorizontal: 2 },
  apply: { flexDirection: "row", gap: 6 },
  chip: { flex: 1 },
});
