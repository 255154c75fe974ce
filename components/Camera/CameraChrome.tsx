import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLandscape } from "../../hooks/device/useDevice";
import { TOUCH_SIZE } from "../ui/theme";
import type { Aim } from "../../types/heading";
import { azimuthText, Figure } from "../Aim/Figure";
import { GuidanceBanner } from "../Aim/GuidanceBanner";
import { VerifyLine } from "../Aim/VerifyLine";
import { MapButton } from "../Map/MapButton";
import { StatusBarShade } from "../Map/StatusBarShade";
import { Card } from "../ui/Card";

const GAP = 8;
const EDGES = ["top", "right", "bottom", "left"] as const;

type CameraChromeProps = {
  aim: Aim;
  isMenuOpen: boolean;
  onMenu: () => void;
  /** The controls, which give way to the menu. */
  children: ReactNode;
};

/** All that floats over the picture. It keeps to the corners in landscape, clear of the centre line. */
export function CameraChrome({
  aim,
  isMenuOpen,
  onMenu,
  children,
}: CameraChromeProps) {
  const isLandscape = useLandscape();
  const inCorners = isLandscape && !isMenuOpen;
  const menuEdge = isMenuOpen && (isLandscape ? "right" : "bottom");
  // "Turn right 170°" must stay on one line between the two buttons.
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(28, Math.min(width, height) / 16);
  return (
    <>
      <StatusBarShade />
      <SafeAreaView
        edges={EDGES.filter((edge) => edge !== menuEdge)}
        style={[StyleSheet.absoluteFill, styles.through]}
      >
        <View style={[styles.fill, styles.through]}>
          <View style={[styles.top, styles.through]}>
            <MapButton
              icon="arrow-left"
              label="Back"
              onPress={() => router.back()}
            />
            <View style={inCorners ? styles.corner : styles.fill}>
              <GuidanceBanner aim={aim} fontSize={fontSize} />
            </View>
            {inCorners && <View style={[styles.fill, styles.through]} />}
            <MapButton
              icon="menu"
              label="Menu"
              aria-expanded={isMenuOpen}
              filled={isMenuOpen}
              onPress={onMenu}
            />
          </View>
          <View
            style={[
              styles.bottom,
              styles.through,
              inCorners && styles.bottomCorners,
            ]}
          >
            {!isMenuOpen && (
              <View style={inCorners && styles.controls}>{children}</View>
            )}
            <Card style={[styles.headings, inCorners && styles.controls]}>
              {!isMenuOpen && <Headings aim={aim} />}
              <VerifyLine />
            </Card>
          </View>
        </View>
      </SafeAreaView>
    </>
  );
}

function Headings({ aim }: { aim: Aim }) {
  return (
    <View style={styles.row}>
      <Figure caption="True" value={({ trueDeg }) => azimuthText(trueDeg)} />
      <Figure
        caption="Magnetic"
        value={({ magneticDeg }) => azimuthText(magneticDeg)}
      />
      <Figure
        caption="Target"
        value={() => azimuthText(aim.target?.azimuthDeg ?? null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: "box-none" },
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  top: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: GAP,
    margin: GAP,
  },
  corner: { width: "34%", minWidth: 4 * TOUCH_SIZE },
  bottom: {
    position: "absolute",
    left: GAP,
    right: GAP,
    bottom: GAP,
    gap: GAP,
  },
  bottomCorners: {
    flexDirection: "row-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  controls: { width: 290, maxWidth: "46%" },
  headings: { paddingTop: 2 },
});
