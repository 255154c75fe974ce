import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useMapEvent, useMapOverlay } from "../../hooks/map/useMapBridge";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { MeasureMode } from "../../types/editor";
import { SECTOR_LABELS } from "../../types/project";
import {
  describeEnd,
  measure,
  measurePointAt,
  type Measurement,
  positionOf,
} from "../../utils/bearings/measurement";
import { MeasuredGround } from "../Elevation/MeasuredGround";
import { SectorChip } from "../Sectors/SectorChip";
import { ActionButton } from "../ui/ActionButton";
import { useAppTheme } from "../ui/theme";
import { ToolPanel } from "./ToolPanel";

export function MeasureTool({ mode }: { mode: MeasureMode }) {
  const editor = useEditor();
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
    <>
      <MeasureLine mode={mode} />
      <ToolPanel hint={`Tap the map to set ${mode.next}`} action={chips}>
        <Reading mode={mode} />
      </ToolPanel>
    </>
  );
}

/** Apart from the panel, since it stays on the map when that is folded. */
function MeasureLine({ mode }: { mode: MeasureMode }) {
  const editor = useEditor();
  const draft = useDraft((whole) => whole);
  useMapOverlay("measure", {
    from: positionOf(draft, mode.A),
    to: mode.B && positionOf(draft, mode.B),
  });
  useMapEvent("measureDrag", ({ end, point, snap }) =>
    editor.setMeasurePoint(measurePointAt(point, snap), end),
  );
  return null;
}

function Reading({ mode }: { mode: MeasureMode }) {
  const { units } = useSettings().settings;
  const draft = useDraft((whole) => whole);
  const measurement = measure(draft, mode, units);
  return measurement ? (
    <>
      <Figures {...measurement} />
      <Uses {...measurement} />
    </>
  ) : (
    <Text variant="bodyMedium" style={styles.words}>
      Measures the true azimuth and the distance from A
      {describeEnd(draft, mode.A, units)} to B. Both can be dragged, or set by
      search or GPS.
    </Text>
  );
}

function Figures({ from, to, ends, figures, sector, warning }: Measurement) {
  const color = useAppTheme().colors.onSurfaceVariant;
  return (
    <View aria-live="polite" style={styles.words}>
      <Text variant="bodySmall" style={{ color }}>
        {ends}
      </Text>
      <Text variant="titleLarge">{figures}</Text>
      {[sector, warning].map(
        (line) =>
          line && (
            <Text key={line} variant="bodyMedium">
              {line}
            </Text>
          ),
      )}
      <MeasuredGround from={from} to={to} />
    </View>
  );
}

function Uses({ to, azimuthDeg, canBeKept }: Measurement) {
  const editor = useEditor();
  if (azimuthDeg === null) return null;
  return (
    <View style={styles.uses}>
      {SECTOR_LABELS.map((label) => (
        <SectorChip
          key={label}
          sector={label}
          text={`Apply to\u00a0${label}`}
          aria-label={`Apply to ${label}`}
          style={styles.chip}
          onPress={() => editor.edit({ type: "aimSector", label, azimuthDeg })}
        />
      ))}
      <ActionButton
        label="Keep as landmark"
        emphasis="tonal"
        disabled={!canBeKept}
        style={styles.keep}
        onPress={() => editor.addMarker("landmark", to)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 84, paddingHorizontal: 2 },
  uses: { flexDirection: "row", gap: 6 },
  chip: { flex: 1 },
  keep: { flex: 1.5, paddingHorizontal: 2 },
});
