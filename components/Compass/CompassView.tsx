import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLandscape } from "../../hooks/device/useDevice";
import { AimingSensors } from "../Aim/AimingSensors";
import type { Aim } from "../../types/heading";
import { GuidanceBanner } from "../Aim/GuidanceBanner";
import { VerifyLine } from "../Aim/VerifyLine";
import { CompassFigures } from "./CompassFigures";
import { Dial } from "./Dial";

const GAP = 8;
const MARGIN = 12;
const DIAL_SIZE = { min: 200, max: 520 };
/** The banner, the picker and the figures, which share a portrait screen with the dial. */
const BESIDE_DIAL = 276;

type CompassViewProps = {
  aim: Aim;
  /** The target's picker. */
  children: ReactNode;
};

export function CompassView({ aim, children }: CompassViewProps) {
  const isLandscape = useLandscape();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const fitted = isLandscape
    ? Math.min(room.width * 0.45, room.height - GAP)
    : Math.min(room.width - 2 * MARGIN, room.height - BESIDE_DIAL);
  const size = Math.max(DIAL_SIZE.min, Math.min(DIAL_SIZE.max, fitted));
  const dial = <Dial size={size} target={aim.target} />;

  return (
    <AimingSensors sight="screenTop">
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {isLandscape && <View style={styles.side}>{dial}</View>}
        <ScrollView contentContainerStyle={styles.column}>
          <GuidanceBanner aim={aim} />
          {!isLandscape && <View style={styles.middle}>{dial}</View>}
          {children}
          <CompassFigures target={aim.target} />
        </ScrollView>
      </View>
      <VerifyLine />
    </AimingSensors>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row" },
  side: { justifyContent: "center", paddingHorizontal: 2 * MARGIN },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingTop: GAP,
    paddingBottom: 2,
  },
  middle: { flexGrow: 1, justifyContent: "center" },
});
