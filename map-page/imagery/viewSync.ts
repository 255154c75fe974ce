import pTimeout from "p-timeout";
import { centreOf, toScreen, type View } from "../viewport/view";
import type { BaseMap, Position } from "./baseMap";
import { createPaintWatch } from "./paintWatch";
import { TIMEOUT_MS } from "./timeouts";
import type { Progress } from "./status";

const IN_STEP_PX = 1;
const WORTH_MOVING_PX = 0.25;
const SMALL_LAG_PX = 48;
/** Shifting the pane is far cheaper than a move, so a pan moves the base map only every few frames. */
const PAN_MOVE_INTERVAL_MS = 50;

export const positionOf = (view: View): Position => ({
  centre: centreOf(view),
  zoom: Math.round(view.zoom),
});

function offsetFrom(view: View, { centre }: Position) {
  const { x, y } = toScreen(view, centre);
  return { x: x - view.width / 2, y: y - view.height / 2 };
}

function isWithin(pixels: number, view: View, position: Position) {
  const { x, y } = offsetFrom(view, position);
  return position.zoom === view.zoom && Math.hypot(x, y) <= pixels;
}

export function sizeTo(pane: HTMLElement, { width, height }: View) {
  pane.style.width = `${width}px`;
  pane.style.height = `${height}px`;
}

/**
 * Keeps a base map under the overlays. The base map is sent after the viewport one move at a time, and
 * its pane is shifted and scaled by whatever it has yet to catch up, so it may paint as late as it likes.
 */
export function createViewSync(
  pane: HTMLElement,
  baseMap: BaseMap,
  firstView: View,
  onChange: () => void,
) {
  const paints = createPaintWatch(pane);
  let view = firstView;
  let painted = baseMap.position();
  let sync: Progress = "done";
  let attempt = 0;
  let isMoving = false;
  let isStopped = false;

  function placePane() {
    const { x, y } = offsetFrom(view, painted);
    const scale = 2 ** (view.zoom - painted.zoom);
    pane.style.transform = `translate(${x.toFixed(2)}px, ${y.toFixed(2)}px) scale(${scale})`;
  }

  function takeUpPaint() {
    painted = baseMap.position();
    placePane();
  }

  // In a pinch the base map stays at its whole zoom, and only the pane moves.
  const needsMove = () =>
    !isStopped &&
    Number.isInteger(view.zoom) &&
    (sync !== "done" || !isWithin(WORTH_MOVING_PX, view, painted));

  async function move() {
    const [target, targetAttempt] = [view, attempt];
    const moved = paints.untilPainted(
      () => baseMap.moveTo(positionOf(target)),
      takeUpPaint,
    );
    // A move that fails or hangs shows in the position that is read back.
    await pTimeout(moved, { milliseconds: TIMEOUT_MS.move }).catch(() => {});
    if (isStopped) return;
    takeUpPaint();
    const before = sync;
    if (isWithin(IN_STEP_PX, target, painted)) sync = "done";
    else sync = attempt === targetAttempt ? "failed" : "waiting";
    if (sync !== before) onChange();
  }

  async function moveOnce() {
    const target = view;
    if (needsMove()) await move();
    isMoving = false;
    if (target !== view || sync === "waiting") requestAnimationFrame(catchUp);
  }

  function catchUp() {
    if (isMoving || !needsMove()) return;
    isMoving = true;
    const isClose = isWithin(SMALL_LAG_PX, view, painted);
    // Never within the frame, where the base map's work would hold up the overlays.
    setTimeout(moveOnce, isClose ? PAN_MOVE_INTERVAL_MS : 0);
  }

  /** A base map may refuse one zoom or map type and still follow at another. */
  function retry() {
    attempt++;
    if (sync === "failed") sync = "waiting";
    catchUp();
  }

  function follow(next: View) {
    const before = view;
    view = next;
    if (view.width !== before.width || view.height !== before.height) {
      sizeTo(pane, view);
      baseMap.refit();
      paints.disregardLatest();
    }
    placePane();
    if (view.zoom === before.zoom) catchUp();
    else retry();
  }

  follow(firstView);
  return {
    follow,
    retry,
    sync: () => sync,
    stop() {
      isStopped = true;
      paints.stop();
    },
  };
}
