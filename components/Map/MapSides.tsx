import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useEditorState } from "../../providers/EditorProvider";

import { TOUCH_SIZE } from "../ui/theme";
import { HistoryButtons } from "./HistoryButtons";
import { COLUMN_WIDTH, CONTROL_GAP, Cover } from "./MapLayout";
import { MapNotices } from "./MapNotices";
import { NearbyTowers, TowerNotice } from "./NearbyTowers";
import { NoticeStack } from "./NoticeStack";

import {
  FitSiteButton,
  LayersButton,
  LocateButton,
  ZoomButtons,
} from "./ViewButtons";

/** On a short map the last of these go to the left, so that + and − stay together. */
const VIEW_BUTTONS = [LayersButton, LocateButton, FitSiteButton].map(
  (Button, index) => <Button key={index} />,
);

/** Notices and edits on the left, and the view on the right. */
export const MapSides = memo(function MapSides() {
  const [onRight, setOnRight] = useState(VIEW_BUTTONS.length);
  const onLeft = VIEW_BUTTONS.slice(onRight);

  // On a short map a card would cover them, and they the place that it describes.
  const givesWay =
    useEditorState((state) => state.callout !== null) && onLeft.length > 0;

  function fitInto(height: number) {
    const fitting = Math.floor((height - 2 * TOUCH_SIZE) / COLUMN_WIDTH);
    if (height > 0)
      setOnRight(Math.min(Math.max(1, fitting), VIEW_BUTTONS.length));
  }

  return (
    <View
      style={styles.sides}
      onLayout={({ nativeEvent }) => fitInto(nativeEvent.layout.height)}
    >
      <View style={[styles.left, givesWay && styles.hidden]}>
        <NoticeStack>
          <MapNotices />
          <TowerNotice />
        </NoticeStack>
        <View style={styles.wrapping}>
          {onLeft.map((button) => (
            <Cover key={button.key}>{button}</Cover>
          ))}
          <HistoryButtons />
        </View>
      </View>
      <Cover style={styles.right}>
        {VIEW_BUTTONS.slice(0, onRight)}
        <ZoomButtons />
      </Cover>
      <NearbyTowers />
    </View>
  );
});

const styles = StyleSheet.create({
  sides: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: CONTROL_GAP,
    pointerEvents: "box-none",
  },
  left: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
  wrapping: {
    flex: 1,
    flexWrap: "wrap",
    alignContent: "flex-start",
    gap: CONTROL_GAP,
    pointerEvents: "box-none",
  },
  right: { alignSelf: "flex-start", gap: CONTROL_GAP },
});
