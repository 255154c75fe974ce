import type { MotionEvent, ScreenRotation } from "../../types/heading";
import { poseFromAngles } from "../../utils/heading/browserPose";

const INTERVAL_MS = 33;
const EVENT = "deviceorientationabsolute";

/** A browser gives a finished orientation from magnetic north, and no field strength. */
export function watchMotion(report: (event: MotionEvent) => void): () => void {
  let pose: ReturnType<typeof poseFromAngles> | null = null;

  function onOrientation({ alpha, beta, gamma }: DeviceOrientationEvent) {
    // A device without the sensors sends one event, of nulls.
    const isEmpty = alpha === null || beta === null || gamma === null;
    pose = isEmpty ? null : poseFromAngles(alpha, beta, gamma);
    if (isEmpty) report({ kind: "noSensors" });
  }

  // The event comes only when the pose changes, so the last one stands.
  const timer = setInterval(() => {
    if (!pose) return;
    const timeS = performance.now() / 1000;
    const rotation = screen.orientation.angle as ScreenRotation;
    report({ kind: "rotation", rotation });
    report({ kind: "up", vector: pose.up, timeS });
    report({ kind: "field", vector: pose.north, timeS, directionOnly: true });
  }, INTERVAL_MS);

  if (!(`on${EVENT}` in window)) report({ kind: "noSensors" });
  window.addEventListener(EVENT, onOrientation);
  return () => {
    clearInterval(timer);
    window.removeEventListener(EVENT, onOrientation);
  };
}
