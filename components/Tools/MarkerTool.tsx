import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useMapEvent, useMapOverlay } from "../../hooks/map/useMapBridge";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { Draft, FieldKey } from "../../types/draft";
import { MARKER_TYPES, type MarkerType } from "../../types/project";
import { describeMarkerBearing } from "../../utils/bearings/markerBearing";
import { withUnbrokenUnits } from "../../utils/geo/units";
import { MARKER_LOOK } from "../../utils/markerLook";
import { markerOverlay } from "../../utils/editing/itemOverlays";
import { TextField } from "../form/TextField";
import { IconButton } from "../ui/IconButton";
import { ToolButton } from "../ui/ToolButton";
import { ToolPanel } from "./ToolPanel";

export function PlaceMarkerTool({ markerType }: { markerType: MarkerType }) {
  const editor = useEditor();
  return (
    <ToolPanel
      hint={`Tap the map to place a marker: ${MARKER_LOOK[markerType].name}`}
    >
      <TypePicker
        chosen={markerType}
        onChoose={(chosen) =>
          editor.switchTool({ kind: "placeMarker", markerType: chosen })
        }
      />
      <Text variant="bodyMedium" style={styles.help}>
        Search or GPS can place it too. Once it is placed, drag it to move it.
      </Text>
    </ToolPanel>
  );
}

const findMarker = (draft: Draft, id: string) =>
  draft.markers.find((marker) => marker.id === id);

/** Apart from the panel, which need not redraw for each letter of the label. */
function SelectedMarker({ id }: { id: string }) {
  const editor = useEditor();
  const marker = useDraft((draft) => findMarker(draft, id));
  useMapOverlay("selectedMarker", marker ? markerOverlay(marker) : null);
  useMapEvent(
    "markerDrag",
    (drag) =>
      drag.id === id &&
      editor.edit({ type: "moveMarker", id, point: drag.point }),
  );
  return null;
}

export function EditMarkerTool({ id }: { id: string }) {
  const editor = useEditor();
  const isTyping = useTypingIn() === "toolField";
  const type = useDraft((draft) => findMarker(draft, id)?.type);
  const { units } = useSettings().settings;
  const bearing = useDraft((draft) => {
    const marker = findMarker(draft, id);
    return marker && describeMarkerBearing(draft, marker, units);
  });
  if (!type) return null;

  const remove = () => editor.edit({ type: "deleteMarker", id });
  return (
    <>
      <SelectedMarker id={id} />
      <ToolPanel
        hint={withUnbrokenUnits(bearing ?? "Drag the marker to move it")}
        action={
          <IconButton
            icon="delete-outline"
            label="Delete marker"
            onPress={remove}
          />
        }
      >
        {!isTyping && (
          <TypePicker
            chosen={type}
            onChoose={(markerType) =>
              editor.edit({ type: "retypeMarker", id, markerType })
            }
          />
        )}
        <MarkerField field={`marker.${id}.label`} label="Label" />
        <MarkerField field={`marker.${id}.note`} label="Note" multiline />
      </ToolPanel>
    </>
  );
}

function MarkerField({
  field,
  label,
  multiline = false,
}: {
  field: FieldKey;
  label: string;
  multiline?: boolean;
}) {
  const editor = useEditor();
  return (
    <TextField
      {...useDraftField(field)}
      label={label}
      dense
      multiline={multiline}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onFocus={() => editor.noteFocus("toolField")}
      style={styles.field}
    />
  );
}

function TypePicker({
  chosen,
  onChoose,
}: {
  chosen: MarkerType;
  onChoose: (type: MarkerType) => void;
}) {
  return (
    <View role="radiogroup" aria-label="Marker type" style={styles.types}>
      {MARKER_TYPES.map((type) => (
        <ToolButton
          key={type}
          role="radio"
          aria-checked={type === chosen}
          icon={MARKER_LOOK[type].glyph}
          label={MARKER_LOOK[type].name}
          active={type === chosen}
          style={styles.type}
          onPress={() => type !== chosen && onChoose(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: "row" },
  type: { flexShrink: 1, minWidth: 40, paddingHorizontal: 0, flexGrow: 1 },
  help: { paddingHorizontal: 2 },
  field: { minHeight: 48 },
});
