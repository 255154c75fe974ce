import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTypingIn } from "../../hooks/useTypingIn";
import { useLandscape } from "../../hooks/useDevice";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { TOUCH_SIZE } from "../../providers/theme";
import { useSave } from "../Editor/SaveFlow";
import { SiteSearch } from "../Search/SiteSearch";
import { ButtonColumns } from "./ButtonColumns";
import { LayerPicker } from "./LayerPicker";
import { MapButton } from "./MapButton";
import { MapNotices } from "./MapNotices";
import { CONTROL_GAP, Cover } from "./MapSurround";
import { OfferCallout } from "./OfferCallout";
import { FitSiteButton, LocateButton, ZoomButton } from "./ViewButtons";

const COLUMN_WIDTH = TOUCH_SIZE + CONTROL_GAP;

/** Every control that floats over the map. Most give way to the keyboard, so that the map stays in view. */
export function MapChrome() {
  const save = useSave();
  const typingIn = useTypingIn();
  const isKeyboardOpen = typingIn !== null;
  const isLandscape = useLandscape();
  const isTypingInPanel = isKeyboardOpen && typingIn !== "search";
  return (
    <>
      <Cover
        style={[styles.row, isTypingInPanel && isLandscape && styles.hidden]}
      >
        <MapButton
          icon="arrow-left"
          label="Back"
          onPress={() => router.back()}
        />
        <View style={styles.fill}>
          <SiteSearch />
        </View>
        <MapButton icon="content-save" label="Save" filled onPress={save} />
      </Cover>
      <View style={[styles.fill, isKeyboardOpen && styles.hidden]}>
        <Sides />
        <Cover style={styles.callout}>
          <OfferCallout />
        </Cover>
      </View>
    </>
  );
}

function Sides() {
  const editor = useEditor();
  const canUndo = useEditorState((state) => state.history.past.length > 0);
  const canRedo = useEditorState((state) => state.history.future.length > 0);
  const pickingLayer = useEditorState((state) => state.pickingLayer);
  const [height, setHeight] = useState(Infinity);
  return (
    <View
      style={[styles.row, styles.fill]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeight(layout.height)
      }
    >
      <ButtonColumns height={Infinity}>
        <MapButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={editor.undo}
        />
        <MapButton
          icon="redo"
          label="Redo"
          disabled={!canRedo}
          onPress={editor.redo}
        />
      </ButtonColumns>
      <View style={styles.fill}>
        <Cover style={styles.notices}>{!pickingLayer && <MapNotices />}</Cover>
      </View>
      <ButtonColumns height={height}>
        <MapButton
          icon="layers"
          label="Map layers"
          filled={pickingLayer}
          aria-expanded={pickingLayer}
          onPress={() => editor.show({ pickingLayer: !pickingLayer })}
        />
        <LocateButton />
        <FitSiteButton />
        <ZoomButton levels={1} />
        <ZoomButton levels={-1} />
      </ButtonColumns>
      {pickingLayer && (
        <View style={styles.picker}>
          <LayerPicker />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CONTROL_GAP },
  fill: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
  notices: { gap: 6, pointerEvents: "box-none" },
  picker: {
    ...StyleSheet.absoluteFill,
    left: COLUMN_WIDTH,
    right: COLUMN_WIDTH,
    pointerEvents: "box-none",
  },
  callout: { position: "absolute", left: 0, right: COLUMN_WIDTH, bottom: 4 },
});
