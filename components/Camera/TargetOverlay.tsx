import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReading } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import type { Target } from "../../types/heading";
import {
  isPinClear,
  placeArrow,
  placeLabel,
  type Covers,
} from "../../utils/heading/pinLayout";
import {
  elevationDeg,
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
/** The box that is moved about, which holds the largest pin above its middle. */
const BOX = 320;
/** Within this of the middle, a wrong guess at the zoom hardly moves the pin. */
const CENTRED_WITHIN = 16;
const ARROW_SIZE = 48;
const MAX_LABEL_WIDTH = 240;

type TargetOverlayProps = {
  target: Target;
  pinHeightM: number;
  lens: Lens;
  covers: Covers;
  isZoomed: boolean;
};

export function TargetOverlay({
  target,
  pinHeightM,
  lens,
  covers,
  isZoomed,
}: TargetOverlayProps) {
  const { arLineThicknessPx, arPinSize } = useSettings().settings;
  const { left, right } = useSafeAreaInsets();
  const attitude = useReading((reading) => reading.attitude);
  const sensedNorthDeg = useReading((reading) => reading.sensedNorthDeg);
  const [labelSize, setLabelSize] = useState({ width: 0, height: 0 });
  if (!attitude || sensedNorthDeg === null) return null;

  const projection = project(
    attitude,
    target.azimuthDeg - sensedNorthDeg,
    elevationDeg(pinHeightM, target.distanceM),
    lens,
  );
  const { pin, line, leanDeg } = projection;
  const colour = target.sector ? SECTOR_COLOURS[target.sector] : TOWER_PIN.fill;
  const isApproximate =
    isZoomed && pin !== null && Math.hypot(pin.x, pin.y) > CENTRED_WITHIN;
  const view = { ...lens, covers, sideInset: Math.max(left, right) };
  const placed = pin && { tip: pin, leanDeg, size: arPinSize };

  return (
    <>
      {line && (
        <TargetLine ends={line} thickness={arLineThicknessPx} colour={colour} />
      )}
      {placed && isPinClear(placed, view) ? (
        <>
          <Placed testID="target pin" at={placed.tip} angleDeg={leanDeg}>
            <View style={styles.aboveMiddle}>
              <TargetPin size={arPinSize} isHollow={isApproximate} />
            </View>
          </Placed>
          <Placed
            testID="pin label"
            at={placeLabel(placed, labelSize, view)}
            angleDeg={0}
          >
            <Text
              variant="labelLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
              onLayout={({ nativeEvent }) => setLabelSize(nativeEvent.layout)}
            >
              {isApproximate ? `Approximate: ${target.name}` : target.name}
            </Text>
          </Placed>
        </>
      ) : (
        <Placed
          testID="edge arrow"
          {...placeArrow(projection, ARROW_SIZE, view)}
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
  },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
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
