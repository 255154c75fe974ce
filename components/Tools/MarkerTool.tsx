import { Fragment, memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useMapEvent, useMapOverlay } from "../../hooks/map/useMapBridge";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { Draft, FieldKey } from "../../types/draft";
import type { Mode } from "../../types/editor";
import { MARKER_TYPES, type MarkerType } from "../../types/project";
import { describeMarkerBearing } from "../../utils/bearings/markerBearing";
import { withUnbrokenUnits } from "../../utils/geo/units";
import { MARKER_LOOK } from "../../utils/markerLook";
import { markerOverlay } from "../../utils/editing/itemOverlays";
import { TextField } from "../form/TextField";
import { IconButton } from "../ui/IconButton";
import { ToolButton } from "../ui/ToolButton";
import { ToolPanel } from "./ToolPanel";

type MarkerMode = Extract<Mode, { kind: "placeMarker" | "editMarker" }>;

const findMarker = (draft: Draft, id: string | null) =>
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

/** Apart from the panel too, which need not redraw as the pin is dragged. */
function Bearing({ id }: { id: string }) {
  const { units } = useSettings().settings;
  const bearing = useDraft((draft) => {
    const marker = findMarker(draft, id);
    return marker && describeMarkerBearing(draft, marker, units);
  });
  return withUnbrokenUnits(bearing ?? "Drag the marker to move it");
}

/** One tool places a marker and then edits it, so that adding one builds only its two fields. */
export function MarkerTool({ mode }: { mode: MarkerMode }) {
  const editor = useEditor();
  const isTyping = useTypingIn() === "toolField";
  const id = mode.kind === "editMarker" ? mode.id : null;
  const type = useDraft((draft) =>
    mode.kind === "placeMarker" ? mode.markerType : findMarker(draft, id)?.type,
  );
  if (!type) return null;

  return (
    <>
      {id && <SelectedMarker key={id} id={id} />}
      <ToolPanel
        hint={
          id ? (
            <Bearing id={id} />
          ) : (
            `Tap the map to place a marker: ${MARKER_LOOK[type].name}`
          )
        }
        action={
          id && (
            <IconButton
              icon="delete-outline"
              label="Delete marker"
              onPress={() => editor.edit({ type: "deleteMarker", id })}
            />
          )
        }
      >
        {!isTyping && <TypePicker chosen={type} />}
        {id ? (
          <Fragment key={id}>
            <MarkerField field={`marker.${id}.label`} label="Label" />
            <MarkerField field={`marker.${id}.note`} label="Note" multiline />
          </Fragment>
        ) : (
          <Text variant="bodyMedium" style={styles.help}>
            Search or GPS can place it too. Once it is placed, drag it to move
            it.
          </Text>
        )}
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
    <View style={styles.labelled}>
      <Text aria-hidden variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      <View style={styles.fill}>
        <TextField
          {...useDraftField(field)}
          label={label}
          showsLabel={false}
          dense
          multiline={multiline}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onFocus={() => editor.noteFocus("toolField")}
          style={styles.field}
        />
      </View>
    </View>
  );
}

const TypePicker = memo(function TypePicker({
  chosen,
}: {
  chosen: MarkerType;
}) {
  const editor = useEditor();

  function choose(markerType: MarkerType) {
    const { mode } = editor.store.getState();
    if (mode.kind === "editMarker")
      editor.edit({ type: "retypeMarker", id: mode.id, markerType });
    else editor.switchTool({ kind: "placeMarker", markerType });
  }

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
          onPress={() => type !== chosen && choose(type)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  types: { flexDirection: "row" },
  type: { flexShrink: 1, minWidth: 40, paddingHorizontal: 0, flexGrow: 1 },
  help: { paddingHorizontal: 2 },
  labelled: { flexDirection: "row", gap: 6 },
  label: { minWidth: 42, marginTop: 14, paddingLeft: 2 },
  fill: { flex: 1 },
  field: { minHeight: 48 },
});
