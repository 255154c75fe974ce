import { useState } from "react";
import { Platform } from "react-native";
import { usePinchGesture } from "react-native-gesture-handler";
import {
  ANDROID_ZOOM,
  formatZoom,
  IOS_ZOOM,
  pinched,
  zoomedIn,
  zoomedOut,
} from "../../utils/heading/zoom";

const SCALE = Platform.OS === "android" ? ANDROID_ZOOM : IOS_ZOOM;

export type CameraZoom = ReturnType<typeof useCameraZoom>;

export function useCameraZoom() {
  const [zoom, setZoom] = useState(0);
  const pinch = usePinchGesture({
    testID: "zoom pinch",
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      setZoom((current) => pinched(SCALE, current, scaleChange)),
  });
  return {
    zoom,
    label: formatZoom(SCALE, zoom),
    likelyFactor: SCALE.likelyFactor(zoom),
    pinch,
    zoomIn: () => setZoom(zoomedIn(SCALE, zoom)),
    zoomOut: () => setZoom(zoomedOut(SCALE, zoom)),
  };
}
