import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useLocate } from "../../hooks/map/useLocate";
import { showPlace } from "../../hooks/map/useMapViewport";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { draftOf } from "../../providers/editorState";
import { useMapLink } from "../../providers/mapLink";
import { useSettings } from "../../providers/SettingsProvider";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { describeChange } from "../../utils/editing/describeChange";
import { antennaOf, describeAntenna } from "../../utils/geo/antenna";
import { COMPOUND_ZOOM } from "../../utils/geo/mapLimits";
import { SectorChip } from "../Sectors/SectorChip";
import { ActionButton } from "../ui/ActionButton";
import { ToolPanel } from "./ToolPanel";

/** A whole roof fits the smallest map. */
const ROOF_ZOOM = COMPOUND_ZOOM - 1;

/** Shows the antenna, from near enough to place it. */
function useShowAntenna(label: SectorLabel) {
  const editor = useEditor();
  const link = useMapLink();
  const show = useEffectEvent(() => {
    const point = antennaOf(editor.draft(), label);
    if (!point) return;
    const zoom = link.store.getState().view?.zoom ?? 0;
    if (zoom < ROOF_ZOOM - 1) showPlace(link, point, ROOF_ZOOM);
    else link.post({ type: "reveal", point });
  });
  useEffect(() => show(), [label]);
}

export function AntennaTool({ label }: { label: SectorLabel }) {
  const editor = useEditor();
  const locate = useLocate();
  const { units } = useSettings().settings;
  const offset = useDraft((draft) => draft.sectors[label].antennaOffset);
  const move = useEditorState((state) => {
    const { lastChange: change } = state;
    const isLatest =
      change?.edit.type === "moveAntenna" &&
      change.edit.label === label &&
      change.after === draftOf(state) &&
      change.after !== change.before;
    return isLatest ? change : null;
  });
  useShowAntenna(label);

  function choose(sector: SectorLabel) {
    editor.selectSector(sector);
    editor.switchTool({ kind: "moveAntenna", label: sector });
  }

  return (
    <ToolPanel
      hint={`Tap the map where ${label}’s antenna is, or drag its ring`}
    >
      <Text
        role="status"
        aria-live="polite"
        variant="titleSmall"
        style={styles.place}
      >
        {move
          ? describeChange(move, units)
          : describeAntenna(label, offset, units)}
      </Text>
      <View style={styles.row}>
        {SECTOR_LABELS.map((sector) => (
          <SectorChip
            key={sector}
            sector={sector}
            text={sector}
            aria-label={`Move ${sector} antenna`}
            selected={sector === label}
            style={styles.button}
            onPress={() => choose(sector)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <ActionButton
          label="Use GPS"
          emphasis="tonal"
          style={styles.button}
          onPress={locate}
        />
        <ActionButton
          label="Back to pin"
          emphasis="tonal"
          disabled={!offset}
          style={styles.button}
          onPress={() => editor.edit({ type: "moveAntenna", label, to: "pin" })}
        />
        <ActionButton
          label="Undo"
          aria-label="Undo this move"
          emphasis="tonal"
          disabled={!move}
          style={styles.button}
          onPress={editor.undo}
        />
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: 2 },
  row: { flexDirection: "row", gap: 6 },
  button: { flex: 1, paddingHorizontal: 4 },
});
