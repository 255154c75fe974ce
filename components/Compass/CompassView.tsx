import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAim } from "../../hooks/aiming/useAim";
import type { SectorChoice } from "../../hooks/aiming/useAimedSector";
import { useLandscape } from "../../hooks/device/useDevice";
import type { Target } from "../../types/heading";
import { AimingSensors } from "../Aim/AimingSensors";
import { GuidanceBanner } from "../Aim/GuidanceBanner";
import { SectorPicker } from "../Aim/SectorPicker";
import { VerifyLine } from "../Aim/VerifyLine";
import { CompassFigures } from "./CompassFigures";
import { Dial } from "./Dial";

const GAP = 4;
const MARGIN = 8;
const DIAL_SIZE = { min: 130, max: 520 };

type CompassViewProps = {
  choice: SectorChoice | null;
  /** Without a site: what the banner says, and what stands in for the sectors. */
  whyNone?: string;
  children?: ReactNode;
};

export function CompassView(props: CompassViewProps) {
  return (
    <AimingSensors sight="screenTop" choice={props.choice}>
      <CompassBody {...props} />
    </AimingSensors>
  );
}

function CompassBody({ choice, whyNone, children }: CompassViewProps) {
  const isLandscape = useLandscape();
  const task = useAim("screenTop", choice, { whyNone });
  const dial = <FittedDial target={task.aim.target} />;
  return (
    <>
      <View style={styles.body}>
        {isLandscape && (
          <View style={styles.side}>
            {dial}
            <VerifyLine />
          </View>
        )}
        <ScrollView contentContainerStyle={styles.column}>
          <GuidanceBanner aim={task.aim} />
          {!isLandscape && dial}
          {choice ? <SectorPicker choice={choice} /> : children}
          <CompassFigures {...task} />
        </ScrollView>
      </View>
      {!isLandscape && <VerifyLine />}
    </>
  );
}

/** Takes the room that is left, so that a taller banner pushes nothing off the screen. */
function FittedDial({ target }: { target: Target | null }) {
  const [size, setSize] = useState(DIAL_SIZE.min);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(DIAL_SIZE.max, layout.width, layout.height))
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <Dial size={size} target={target} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row" },
  side: { width: "43%", paddingTop: GAP },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingTop: GAP,
    paddingBottom: 2,
  },
  room: { flexGrow: 1, minHeight: DIAL_SIZE.min },
  centred: { justifyContent: "center" },
});
