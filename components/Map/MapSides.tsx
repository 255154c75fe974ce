import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNearbyTowers } from "../../hooks/map/useNearbyTowers";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { Notice } from "../ui/Notice";
import { ButtonColumns } from "./ButtonColumns";
import { MapButton } from "./MapButton";
import { MapNotices } from "./MapNotices";
import { CONTROL_GAP, Cover } from "./MapLayout";
import { TowerCredit } from "./TowerCredit";
import { FitSiteButton, LocateButton, ZoomButton } from "./ViewButtons";

/** Edits on the left, the view on the right, and notices between them. */
export function MapSides() {
  const editor = useEditor();
  const canUndo = useEditorState((state) => state.history.past.length > 0);
  const canRedo = useEditorState((state) => state.history.future.length > 0);
  const pickingLayer = useEditorState((state) => state.pickingLayer);
  const { showsPublicTowers, towerWarning } = useNearbyTowers();
  const [height, setHeight] = useState(Infinity);
  return (
    <View
      style={styles.sides}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeight(layout.height)
      }
    >
      <ButtonColumns height={Infinity}>
        <MapButton
          icon="undo"
          label="Undo"
          repeatable
          disabled={!canUndo}
          onPress={editor.undo}
        />
        <MapButton
          icon="redo"
          label="Redo"
          repeatable
          disabled={!canRedo}
          onPress={editor.redo}
        />
      </ButtonColumns>
      <Cover style={styles.notices}>
        <MapNotices />
        {towerWarning && (
          <Notice icon="clock-alert-outline" text={towerWarning} />
        )}
      </Cover>
      <ButtonColumns height={height}>
        <MapButton
          icon="layers"
          label="Map layers"
          filled={pickingLayer}
          aria-expanded={pickingLayer}
          onPress={() => editor.showLayerPicker(!pickingLayer)}
        />
        <LocateButton />
        <FitSiteButton />
        <ZoomButton levels={1} />
        <ZoomButton levels={-1} />
      </ButtonColumns>
      {showsPublicTowers && <TowerCredit />}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: CONTROL_GAP,
    pointerEvents: "box-none",
  },
  notices: { flex: 1, gap: 6, pointerEvents: "box-none" },
});
