import { Draggable, type Map as LeafletMap } from "leaflet";
import type { ScreenPoint } from "../camera/view";
import { PAN_SLOP_PX, trackPresses, type Finger, type Grip } from "./presses";

// A press is then either a tap or a pan, never both.
Draggable.mergeOptions({ clickTolerance: PAN_SLOP_PX });

export type GripFinder = (at: ScreenPoint) => Grip | null;

/** The map fills the page, so client coordinates are the map's and nothing needs measuring. */
const fingerOf = (event: PointerEvent): Finger => ({
  id: event.pointerId,
  x: event.clientX,
  y: event.clientY,
  timeMs: event.timeStamp,
});

/**
 * Shares the fingers between Leaflet and the things on the map. Every touch lands on Leaflet's
 * element, which is never redrawn, and pointer events come before the touch events that it reads.
 */
export function watchGestures(map: LeafletMap, isCoasting: () => boolean) {
  const element = map.getContainer();
  const finders: GripFinder[] = [];
  const tapListeners: ((at: ScreenPoint) => void)[] = [];
  let caughtTheMap = false;

  const presses = trackPresses({
    gripAt: (at) =>
      caughtTheMap
        ? null
        : finders.reduce<Grip | null>((grip, find) => grip ?? find(at), null),
    onTap(at) {
      if (!caughtTheMap) tapListeners.forEach((listener) => listener(at));
    },
    nextFrame: (run) => requestAnimationFrame(run),
  });

  element.addEventListener("pointerdown", (event) => {
    if (event.button !== 0) return;
    // A pan that turns into a pinch must not coast on under it.
    map.options.inertia = event.isPrimary;
    if (event.isPrimary) {
      caughtTheMap = isCoasting();
      if (caughtTheMap) map.stop();
      presses.land(fingerOf(event));
    } else {
      presses.cancel();
    }
    if (presses.holdsMapStill()) map.dragging.disable();
    else map.dragging.enable();
  });
  window.addEventListener("pointermove", (event) =>
    presses.move(fingerOf(event)),
  );
  window.addEventListener("pointerup", (event) =>
    presses.lift(fingerOf(event)),
  );
  window.addEventListener("pointercancel", presses.cancel);
  element.addEventListener("contextmenu", (event) => event.preventDefault());

  return {
    /** Earlier finders have first claim on a press. */
    offerGrips: (finder: GripFinder) => void finders.push(finder),
    onTap: (listener: (at: ScreenPoint) => void) =>
      void tapListeners.push(listener),
    /** The user has laid a finger on the map, or turned the wheel. */
    onTouch(listener: () => void) {
      element.addEventListener("pointerdown", listener);
      element.addEventListener("wheel", listener, { passive: true });
    },
  };
}
