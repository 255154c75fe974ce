import { DOUBLE_TAP_REACH, isSecondTap } from "../../utils/doubleTap";
import type { ScreenPoint } from "../viewport/view";

/** What a finger takes hold of. A press ends in one of a tap, a long press, a drop or a cancel. */
export interface DragTarget {
  /** The drag is only watched, and moves the map as usual. */
  pansMap?: boolean;
  onStart?(): void;
  /** At most once a frame, with the finger's travel since it landed, so that nothing jumps to it. */
  onMove?(travel: ScreenPoint): void;
  onDrop?(travel: ScreenPoint): void;
  /** A second finger or the system took over a drag. */
  onCancel?(): void;
  /** Comes on lifting, so that a hold that turns into a drag is only a drag. */
  onLongPress?(): void;
  /** True once lifting would be a long press, and false when the finger then moves or leaves. */
  onHold?(isHeld: boolean): void;
}

export interface Finger extends ScreenPoint {
  id: number;
  timeMs: number;
}

interface PressHandlers {
  dragTargetAt(at: ScreenPoint): DragTarget | null;
  onTap(at: ScreenPoint): void;
  nextFrame(run: () => void): void;
}

/** A gloved tap wobbles. Travel is across plus down, as Leaflet measures it. */
export const PAN_SLOP_PX = 10;
const DRAG_SLOP_PX = 5;
/** A finger that is held still wobbles by three pixels each way. */
const HOLD_SLOP_PX = 9;
const LONG_PRESS_MS = 600;

const MAP_PAN: DragTarget = { pansMap: true };

interface Press {
  landed: Finger;
  dragTarget: DragTarget;
  /** Null until the press becomes a drag. */
  travel: ScreenPoint | null;
  awaitsFrame: boolean;
  /** It landed where a tap has just been, so it is no tap, and its wobble is no drag. */
  isSecond: boolean;
}

/** Tells taps, long presses and drags apart; a double tap is one tap. Every draggable thing on the map is a `DragTarget`. */
export function trackPresses({
  dragTargetAt,
  onTap,
  nextFrame,
}: PressHandlers) {
  let press: Press | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function endHold() {
    clearTimeout(holdTimer);
    press?.dragTarget.onHold?.(false);
  }
  let lastTap: Finger | null = null;

  function cancel() {
    endHold();
    const ended = press;
    press = null;
    if (ended?.travel) ended.dragTarget.onCancel?.();
  }

  function move(finger: Finger) {
    const moved = press;
    if (moved?.landed.id !== finger.id) return;
    const { landed, dragTarget } = moved;
    const travel = { x: finger.x - landed.x, y: finger.y - landed.y };
    if (!moved.travel) {
      const firstSlop = dragTarget.onLongPress ? HOLD_SLOP_PX : DRAG_SLOP_PX;
      const dragSlop = moved.isSecond ? DOUBLE_TAP_REACH : firstSlop;
      const slop = dragTarget.pansMap ? PAN_SLOP_PX : dragSlop;
      if (Math.abs(travel.x) + Math.abs(travel.y) < slop) return;
      endHold();
      dragTarget.onStart?.();
    }
    moved.travel = travel;
    if (!dragTarget.onMove || moved.awaitsFrame) return;
    moved.awaitsFrame = true;
    nextFrame(() => {
      moved.awaitsFrame = false;
      if (press === moved && moved.travel) dragTarget.onMove?.(moved.travel);
    });
  }

  function lift(finger: Finger) {
    if (press?.landed.id !== finger.id) return;
    endHold();
    const { landed, dragTarget, travel, isSecond } = press;
    press = null;
    const isLong = finger.timeMs - landed.timeMs >= LONG_PRESS_MS;
    if (travel) dragTarget.onDrop?.(travel);
    else if (isLong && dragTarget.onLongPress) dragTarget.onLongPress();
    else {
      lastTap = finger;
      if (!isSecond) onTap({ x: landed.x, y: landed.y });
    }
  }

  return {
    /** For the first finger only: a further one calls for `cancel`. */
    land(finger: Finger) {
      cancel();
      const dragTarget = dragTargetAt(finger) ?? MAP_PAN;
      press = {
        landed: finger,
        dragTarget,
        travel: null,
        awaitsFrame: false,
        isSecond: isSecondTap(lastTap, finger),
      };
      if (dragTarget.onHold)
        holdTimer = setTimeout(dragTarget.onHold, LONG_PRESS_MS, true);
    },
    move,
    lift,
    cancel,
    blocksPan: () => press !== null && !press.dragTarget.pansMap,
  };
}
