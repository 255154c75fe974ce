import type { ScreenPoint } from "../camera/view";

/** What a finger takes hold of. A press ends in one of a tap, a long press, a drop or a cancel. */
export interface Grip {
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
}

export interface Finger extends ScreenPoint {
  id: number;
  timeMs: number;
}

interface Surface {
  gripAt(at: ScreenPoint): Grip | null;
  onTap(at: ScreenPoint): void;
  nextFrame(run: () => void): void;
}

/** A gloved tap wobbles. Travel is across plus down, as Leaflet measures it. */
export const PAN_SLOP_PX = 10;
const GRIP_SLOP_PX = 5;
const LONG_PRESS_MS = 600;

const THE_MAP: Grip = { pansMap: true };

interface Press {
  landed: Finger;
  grip: Grip;
  /** Null until the press becomes a drag. */
  travel: ScreenPoint | null;
  awaitsFrame: boolean;
}

/** Tells taps, long presses and drags apart. Every draggable thing on the map is a `Grip`. */
export function trackPresses({ gripAt, onTap, nextFrame }: Surface) {
  let press: Press | null = null;

  function cancel() {
    const ended = press;
    press = null;
    if (ended?.travel) ended.grip.onCancel?.();
  }

  function move(finger: Finger) {
    const moved = press;
    if (moved?.landed.id !== finger.id) return;
    const { landed, grip } = moved;
    const travel = { x: finger.x - landed.x, y: finger.y - landed.y };
    if (!moved.travel) {
      const slop = grip.pansMap ? PAN_SLOP_PX : GRIP_SLOP_PX;
      if (Math.abs(travel.x) + Math.abs(travel.y) < slop) return;
      grip.onStart?.();
    }
    moved.travel = travel;
    if (!grip.onMove || moved.awaitsFrame) return;
    moved.awaitsFrame = true;
    nextFrame(() => {
      moved.awaitsFrame = false;
      if (press === moved && moved.travel) grip.onMove?.(moved.travel);
    });
  }

  function lift(finger: Finger) {
    if (press?.landed.id !== finger.id) return;
    const { landed, grip, travel } = press;
    press = null;
    const isLong = finger.timeMs - landed.timeMs >= LONG_PRESS_MS;
    if (travel) grip.onDrop?.(travel);
    else if (isLong && grip.onLongPress) grip.onLongPress();
    else onTap({ x: landed.x, y: landed.y });
  }

  return {
    /** For the first finger only: a further one calls for `cancel`. */
    land(finger: Finger) {
      cancel();
      const grip = gripAt(finger) ?? THE_MAP;
      press = { landed: finger, grip, travel: null, awaitsFrame: false };
    },
    move,
    lift,
    cancel,
    holdsMapStill: () => press !== null && !press.grip.pansMap,
  };
}
