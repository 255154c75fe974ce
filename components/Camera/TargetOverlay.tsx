import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReading } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import type { Target } from "../../types/heading";
import {
  elevationDeg,
  onEdge,
  project,
  screenAngleDeg,
  type Lens,
  type Offset,
} from "../../utils/heading/projection";
import { CASING_COLOUR, SECTOR_COLOURS, TOWER_PIN } from "../../utils/siteLook";
import { Icon } from "../ui/Icon";
import { TargetPin } from "./TargetPin";

// Everything here moves by transforms alone, so that a sample causes no layout and no new drawing.

const WHITE = TOWER_PIN.outline;
/** The box that is moved about, which holds the largest pin and its label above its middle. */
const BOX = 320;
/** Within this of the middle, a wrong guess at the zoom hardly moves the pin. */
const CENTRED_WITHIN = 16;
const ARROW_SIZE = 48;
/** The arrow keeps to this share of the height, between the banner and the controls. */
const ARROW_BAND = 0.3;

type TargetOverlayProps = {
  target: Target;
  pinHeightM: number;
  lens: Lens;
  isZoomed: boolean;
};

export function TargetOverlay({
  target,
  pinHeightM,
  lens,
  isZoomed,
}: TargetOverlayProps) {
  const { arLineThicknessPx, arPinSize } = useSettings().settings;
  const { left, right } = useSafeAreaInsets();
  const attitude = useReading((reading) => reading.attitude);
  const declinationDeg = useReading((reading) => reading.declinationDeg);
  if (!attitude || declinationDeg === null) return null;

  const { pin, towards, line, leanDeg } = project(
    attitude,
    target.azimuthDeg - declinationDeg,
    elevationDeg(pinHeightM, target.distanceM),
    lens,
  );
  const colour = target.sector ? SECTOR_COLOURS[target.sector] : TOWER_PIN.fill;
  const isApproximate =
    isZoomed && pin !== null && Math.hypot(pin.x, pin.y) > CENTRED_WITHIN;
  const arrowReach = {
    x: lens.width / 2 - Math.max(left, right) - ARROW_SIZE * 0.7,
    y: (lens.height * ARROW_BAND) / 2,
  };

  return (
    <>
      {line && (
        <TargetLine ends={line} thickness={arLineThicknessPx} colour={colour} />
      )}
      {pin ? (
        <Placed testID="target pin" at={pin} angleDeg={leanDeg}>
          <View style={styles.aboveMiddle}>
            <Text
              variant="labelLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {isApproximate ? `Approximate: ${target.name}` : target.name}
            </Text>
            <TargetPin size={arPinSize} isHollow={isApproximate} />
          </View>
        </Placed>
      ) : (
        <Placed
          testID="edge arrow"
          at={onEdge(towards, arrowReach)}
          angleDeg={screenAngleDeg(towards)}
        >
          <View style={[styles.arrow, { backgroundColor: colour }]}>
            <Icon name="arrow-up-bold" size={34} color={CASING_COLOUR} />
          </View>
        </Placed>
      )}
    </>
  );
}

type PlacedProps = {
  testID: string;
  at: Offset;
  angleDeg: number;
  stretch?: number;
  children: ReactNode;
};

/** Puts the middle of its box at an offset from the middle of the view. */
function Placed({ testID, at, angleDeg, stretch = 1, children }: PlacedProps) {
  const transform = [
    { translateX: at.x },
    { translateY: at.y },
    { rotate: `${angleDeg.toFixed(3)}deg` },
    { scaleY: stretch },
  ];
  return (
    <View testID={testID} style={[styles.box, { transform }]}>
      {children}
    </View>
  );
}

type TargetLineProps = {
  ends: [Offset, Offset];
  thickness: number;
  colour: string;
};

function TargetLine({
  ends: [foot, head],
  thickness,
  colour,
}: TargetLineProps) {
  const run = { x: head.x - foot.x, y: head.y - foot.y };
  return (
    <Placed
      testID="target line"
      at={{ x: foot.x + run.x / 2, y: foot.y + run.y / 2 }}
      angleDeg={screenAngleDeg(run)}
      stretch={Math.hypot(run.x, run.y) / BOX}
    >
      <View style={styles.casing}>
        <View
          testID="target stroke"
          style={{ width: thickness, height: BOX, backgroundColor: colour }}
        />
      </View>
    </Placed>
  );
}

/** Where the camera points. */
export const CentreLine = () => (
  <View testID="centre line" style={styles.centreLine} />
);

const styles = StyleSheet.create({
  box: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: BOX,
    height: BOX,
    marginLeft: -BOX / 2,
    marginTop: -BOX / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  aboveMiddle: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: BOX / 2,
    alignItems: "center",
    gap: 2,
  },
  label: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
    color: WHITE,
    backgroundColor: CASING_COLOUR,
  },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: ARROW_SIZE / 2,
    borderWidth: 2,
    borderColor: CASING_COLOUR,
  },
  casing: { paddingHorizontal: 1, backgroundColor: CASING_COLOUR },
  centreLine: {
    flex: 1,
    alignSelf: "center",
    width: 3,
    borderLeftWidth: 0.75,
    borderRightWidth: 0.75,
    borderColor: CASING_COLOUR,
    backgroundColor: WHITE,
  },
});
