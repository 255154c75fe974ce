import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAim } from "../../hooks/aiming/useAim";
import type { SectorChoice } from "../../hooks/aiming/useAimedSector";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useCameraZoom } from "../../hooks/aiming/useCameraZoom";
import { useLandscape } from "../../hooks/device/useDevice";
import { useAimingMemory } from "../../providers/aimingContext";
import { NO_COVERS, type Size } from "../../utils/heading/pinLayout";
import { lensFor } from "../../utils/heading/projection";
import { aimPointsOf } from "../../utils/heading/targets";
import { CASING_COLOUR } from "../../utils/siteLook";
import { PanelLayout } from "../ui/Panel";
import { CameraChrome } from "./CameraChrome";
import { CameraControls } from "./CameraControls";
import { CameraFeed } from "./CameraFeed";
import { CameraMenu } from "./CameraMenu";
import { CentreLine, TargetOverlay } from "./TargetOverlay";

type LiveViewProps = { choice: SectorChoice; onFailure: () => void };

export function LiveView({ choice, onFailure }: LiveViewProps) {
  const isLandscape = useLandscape();
  const zoom = useCameraZoom();
  const [size, setSize] = useState<Size>();
  const [covers, setCovers] = useState(NO_COVERS);
  const [isMenuOpen, setMenuOpen] = useState(false);
  useBackButton(isMenuOpen, () => setMenuOpen(false));

  const { pointId, pinHeightM } = useAimingMemory();
  const point = aimPointsOf(choice.site).find(({ id }) => id === pointId);
  const { aim, sighting } = useAim("camera", choice, { point });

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
                pinHeightM={pinHeightM}
                lens={lensFor(size, isLandscape, zoom.likelyFactor)}
                covers={covers}
                isZoomed={zoom.zoom > 0}
              />
            )}
          </View>
        </GestureDetector>
        <CameraChrome
          aim={aim}
          sighting={sighting}
          onCover={(corner, cover) =>
            setCovers((last) => ({ ...last, [corner]: cover }))
          }
          isMenuOpen={isMenuOpen}
          onMenu={() => setMenuOpen(!isMenuOpen)}
        >
          <CameraControls zoom={zoom} />
        </CameraChrome>
      </View>
      {isMenuOpen && (
        <CameraMenu
          choice={choice}
          point={point}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: "hidden", backgroundColor: CASING_COLOUR },
});
