import { CameraView } from "expo-camera";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useInFront } from "../../hooks/device/usePosition";

type CameraFeedProps = { zoom: number; onFailure: () => void };

/** Unmounted off screen, which is the only way to release the camera on Android. */
export const CameraFeed = memo(function CameraFeed({
  zoom,
  onFailure,
}: CameraFeedProps) {
  if (!useInFront()) return null;
  return (
    <CameraView
      testID="camera"
      facing="back"
      zoom={zoom}
      style={StyleSheet.absoluteFill}
      onMountError={onFailure}
    />
  );
});
