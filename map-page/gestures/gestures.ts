import { Draggable, type Map as LeafletMap } from "leaflet";
import type { ScreenPoint } from "../viewport/view";
import {
  PAN_SLOP_PX,
  trackPresses,
  type Finger,
  type DragTarget,
} from "./presses";

// A press is then either a tap or a pan, never both.
Draggable.mergeOptions({ clickTolerance: PAN_SLOP_PX });

export type DragTargetFinder = (at: ScreenPoint) => DragTarget | null;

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
  const finders: DragTargetFinder[] = [];
  const tapListeners: ((at: ScreenPoint) => void)[] = [];
  let stoppedInertia = false;

  const presses = trackPresses({
    dragTargetAt: (at) =>
      stoppedInertia
        ? null
        : finders.reduce<DragTarget | null>(
            (dragTarget, find) => dragTarget ?? find(at),
            null,
          ),
    onTap(at) {
      if (!stoppedInertia) tapListeners.forEach((listener) => listener(at));
    },
    nextFrame: (run) => requestAnimationFrame(run),
  });

  const onMove = (event: PointerEvent) => presses.move(fingerOf(event));

  element.addEventListener("pointerdown", (event) => {
    if (event.button !== 0) return;
    // A pan that turns into a pinch must not coast on under it.
    map.options.inertia = event.isPrimary;
    if (event.isPrimary) {
      stoppedInertia = isCoasting();
      if (stoppedInertia) map.stop();
      presses.land(fingerOf(event));
      window.addEventListener("pointermove", onMove);
    } else {
      presses.cancel();
      // With no listener, a pinch's frames make no pointer events.
      window.removeEventListener("pointermove", onMove);
    }
    if (presses.blocksPan()) map.dragging.disable();
    else map.dragging.enable();
  });
  window.addEventListener("pointerup", (event) =>
    presses.lift(fingerOf(event)),
  );
  window.addEventListener("pointercancel", presses.cancel);
  element.addEventListener("contextmenu", (event) => event.preventDefault());

  return {
    /** Earlier finders have first claim on a press. */
    addDragTargets: (finder: DragTargetFinder) => void finders.push(finder),
    onTap: (listener: (at: ScreenPoint) => void) =>
      void tapListeners.push(listener),
    /** The user has laid a finger on the map, or turned the wheel. */
    onTouch(listener: () => void) {
      element.addEventListener("pointerdown", listener);
      element.addEventListener("wheel", listener, { passive: true });
    },
  };
}
