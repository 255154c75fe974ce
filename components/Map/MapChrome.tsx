import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "../../hooks/device/useDevice";
import { showPlace } from "../../hooks/map/useMapViewport";
import { usePlaceSearch } from "../../hooks/map/usePlaceSearch";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { hasUnsavedChanges } from "../../providers/editorState";
import { useMapLink } from "../../providers/mapLink";
import type { Place } from "../../types/geo";
import { useSave } from "../Editor/SaveFlow";
import { SearchResults } from "../Search/SearchResults";
import { SiteSearch } from "../Search/SiteSearch";
import { LayerPicker } from "./LayerPicker";
import { MapButton } from "./MapButton";
import { MapSides } from "./MapSides";
import { CONTROL_GAP, Cover } from "./MapLayout";
import { MapCallout } from "./MapCallout";

/** Every control that floats over the map. Most give way to the keyboard, so that the map stays in view. */
export function MapChrome() {
  const editor = useEditor();
  const link = useMapLink();

  const typingIn = useTypingIn();
  const hasNoRoom =
    useLandscape() && typingIn !== null && typingIn !== "search";
  const pickingLayer = useEditorState((state) => state.pickingLayer);
  const { outcome, search, clear } = usePlaceSearch((point) =>
    openPlace({ ...point, label: "Coordinates" }),
  );

  function openPlace({ label, ...point }: Place) {
    clear();
    showPlace(link, point);
    editor.showCallout({ kind: "place", title: label, point });
  }

  return (
    <>
      <Cover style={[styles.row, hasNoRoom && styles.hidden]}>
        <MapButton
          icon="arrow-left"
          label="Back"
          onPress={() => router.back()}
        />
        <View style={styles.fill}>
          <SiteSearch onSearch={(text) => void search(text)} onChange={clear} />
        </View>
        <SaveButton />
      </Cover>
      <View style={[styles.fill, typingIn !== null && styles.hidden]}>
        <MapSides />
        <MapCallout />
        {pickingLayer ? (
          <LayerPicker />
        ) : (
          outcome && (
            <SearchResults {...outcome} onPick={openPlace} onClose={clear} />
          )
        )}
      </View>
    </>
  );
}

function SaveButton() {
  const save = useSave();
  const isUnsaved = useEditorState(hasUnsavedChanges);
  return (
    <MapButton
      icon={isUnsaved ? "content-save" : "content-save-outline"}
      label="Save"
      filled={isUnsaved}
      onPress={save}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CONTROL_GAP },
  fill: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
});
