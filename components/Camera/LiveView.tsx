import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAimedSector } from "../../hooks/aiming/useAimedSector";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useCameraZoom } from "../../hooks/aiming/useCameraZoom";
import { useLandscape } from "../../hooks/device/useDevice";
import { useDraft } from "../../providers/EditorProvider";
import { fixOf, useAimingPosition } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { readPinHeight } from "../../utils/heading/pinHeight";
import { lensFor } from "../../utils/heading/projection";
import { markerAim, sectorAim } from "../../utils/heading/targets";
import { CASING_COLOUR } from "../../utils/siteLook";
import { PanelLayout } from "../ui/Panel";
import { CameraChrome } from "./CameraChrome";
import { CameraControls } from "./CameraControls";
import { CameraFeed } from "./CameraFeed";
import { CameraMenu } from "./CameraMenu";
import { CentreLine, TargetOverlay } from "./TargetOverlay";

export function LiveView({ onFailure }: { onFailure: () => void }) {
  const { units } = useSettings().settings;
  const isLandscape = useLandscape();
  const zoom = useCameraZoom();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [heightText, setHeightText] = useState("0");
  const [isMenuOpen, setMenuOpen] = useState(false);
  useBackButton(isMenuOpen, () => setMenuOpen(false));

  const choice = useAimedSector();
  const [markerId, setMarkerId] = useState<string | null>(null);
  const marker = useDraft(({ markers }) =>
    markers.find(({ id }) => id === markerId),
  );
  const fix = fixOf(useAimingPosition());
  const aim = marker
    ? markerAim(marker, fix)
    : sectorAim(choice.site, choice.sector);

  return (
    <PanelLayout>
      <View
        testID="viewfinder"
        style={styles.view}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <CameraFeed zoom={zoom.zoom} onFailure={onFailure} />
        <GestureDetector gesture={zoom.pinch}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <CentreLine />
            {size && aim.target && (
              <TargetOverlay
                target={aim.target}
                pinHeightM={readPinHeight(heightText, units).metres}
                lens={lensFor(size, isLandscape, zoom.likelyFactor)}
                isZoomed={zoom.zoom > 0}
              />
            )}
          </View>
        </GestureDetector>
        <CameraChrome
          aim={aim}
          isMenuOpen={isMenuOpen}
          onMenu={() => setMenuOpen(!isMenuOpen)}
        >
          <CameraControls
            zoom={zoom}
            heightText={heightText}
            onHeightText={setHeightText}
          />
        </CameraChrome>
      </View>
      {isMenuOpen && (
        <CameraMenu
          markerId={markerId}
          onMarker={setMarkerId}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: "hidden", backgroundColor: CASING_COLOUR },
});
