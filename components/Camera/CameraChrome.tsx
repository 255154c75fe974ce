import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AimingTask } from "../../hooks/aiming/useAim";
import { useLandscape } from "../../hooks/device/useDevice";
import type { Corner, Size } from "../../utils/heading/pinLayout";
import { CorrectButton, SightingButtons } from "../Aim/CorrectionButtons";
import { azimuthText, Figure } from "../Aim/Figure";
import { GuidanceBanner } from "../Aim/GuidanceBanner";
import { VerifyLine } from "../Aim/VerifyLine";
import { MapButton } from "../Map/MapButton";
import { StatusBarShade } from "../Map/StatusBarShade";
import { Card } from "../ui/Card";

const GAP = 6;
const CORNER_WIDTH = { most: 320, share: 0.47 };

type CameraChromeProps = AimingTask & {
  isMenuOpen: boolean;
  onMenu: () => void;
  /** Tells how much of the view is covered from a corner. */
  onCover: (corner: Corner, cover: Size) => void;
  /** The controls, which give way to the menu. */
  children: ReactNode;
};

/** All that floats over the picture. It keeps to the corners in landscape, clear of the centre line. */
export function CameraChrome({
  isMenuOpen,
  onMenu,
  onCover,
  children,
  ...task
}: CameraChromeProps) {
  const isLandscape = useLandscape();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const inCorners = isLandscape && !isMenuOpen;
  // The menu takes the inset of the edge that it stands on.
  const right = isMenuOpen && isLandscape ? 0 : insets.right;
  const bottom = isMenuOpen && !isLandscape ? 0 : insets.bottom;
  const cardWidth = (inset: number) =>
    Math.min(CORNER_WIDTH.most + inset, width * CORNER_WIDTH.share);
  const atLeft = inCorners
    ? { left: 0, width: cardWidth(insets.left), paddingLeft: insets.left + GAP }
    : {
        left: 0,
        right: 0,
        paddingLeft: insets.left + GAP,
        paddingRight: right + GAP,
      };
  const atRight = { right: 0, paddingRight: right + GAP };
  const atTop = { top: 0, paddingTop: insets.top + GAP };
  const atBottom = { bottom: 0, paddingBottom: bottom + GAP };

  const corner = (name: Corner, place: ViewStyle[], cards: ReactNode) => (
    <View
      testID={`${name} cards`}
      collapsable={false}
      style={[styles.corner, !!cards && place]}
      onLayout={({ nativeEvent }) => onCover(name, nativeEvent.layout)}
    >
      {cards}
    </View>
  );
  const menu = (
    <MapButton
      icon="menu"
      label="Menu"
      aria-expanded={isMenuOpen}
      filled={isMenuOpen}
      onPress={onMenu}
    />
  );
  const headings = (
    <Card style={styles.headings}>
      {!isMenuOpen && <Headings {...task} />}
      <VerifyLine />
    </Card>
  );

  return (
    <>
      <StatusBarShade />
      {corner(
        "topLeft",
        [atTop, atLeft],
        <GuidanceBanner
          aim={task.aim}
          // "Turn right 170°" must stay on one line between the two buttons.
          fontSize={Math.min(28, Math.min(width, height) / 16)}
          before={
            <MapButton
              icon="arrow-left"
              label="Back"
              onPress={() => router.back()}
            />
          }
          after={!inCorners && menu}
        />,
      )}
      {corner("topRight", [atTop, atRight], inCorners && menu)}
      {corner("bottomLeft", [atBottom, atLeft], inCorners && headings)}
      {corner(
        "bottomRight",
        inCorners
          ? [atBottom, atRight, { width: cardWidth(right) }]
          : [atBottom, atLeft],
        <>
          {!isMenuOpen && children}
          {!inCorners && headings}
        </>,
      )}
    </>
  );
}

function Headings({ aim, sighting }: AimingTask) {
  if (sighting?.prompt) return <SightingButtons {...sighting} />;
  return (
    <View style={styles.row}>
      <Figure caption="True" value={({ trueDeg }) => azimuthText(trueDeg)} />
      <Figure
        caption="Magnetic"
        value={({ magneticDeg }) => azimuthText(magneticDeg)}
      />
      <Figure
        caption="True target"
        value={() => azimuthText(aim.target?.azimuthDeg ?? null)}
      />
      {sighting && <CorrectButton {...sighting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", gap: GAP, pointerEvents: "box-none" },
  row: { flexDirection: "row" },
  headings: { padding: 4, paddingBottom: 0 },
});
