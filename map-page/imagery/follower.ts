import pTimeout from "p-timeout";
import { centreOf, toScreen, type View } from "../camera/view";
import type { Backdrop, Position } from "./backdrop";
import { createPaintWatch } from "./paintWatch";
import { PATIENCE_MS } from "./patience";
import type { Progress } from "./status";

const IN_STEP_PX = 1;
const WORTH_MOVING_PX = 0.25;
const SMALL_LAG_PX = 48;
/** Shifting the sheet is far cheaper than a move, so a pan moves the backdrop only every few frames. */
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

export function sizeTo(sheet: HTMLElement, { width, height }: View) {
  sheet.style.width = `${width}px`;
  sheet.style.height = `${height}px`;
}

/**
 * Keeps a backdrop under the overlays. The backdrop is sent after the camera one move at a time, and
 * its sheet is shifted and scaled by whatever it has yet to catch up, so it may paint as late as it likes.
 */
export function createFollower(
  sheet: HTMLElement,
  backdrop: Backdrop,
  firstView: View,
  onChange: () => void,
) {
  const paints = createPaintWatch(sheet);
  let view = firstView;
  let painted = backdrop.position();
  let step: Progress = "done";
  let chance = 0;
  let isMoving = false;
  let isStopped = false;

  function placeSheet() {
    const { x, y } = offsetFrom(view, painted);
    const scale = 2 ** (view.zoom - painted.zoom);
    sheet.style.transform = `translate(${x.toFixed(2)}px, ${y.toFixed(2)}px) scale(${scale})`;
  }

  function takeUpPaint() {
    painted = backdrop.position();
    placeSheet();
  }

  // In a pinch the backdrop stays at its whole zoom, and only the sheet moves.
  const needsMove = () =>
    !isStopped &&
    Number.isInteger(view.zoom) &&
    (step !== "done" || !isWithin(WORTH_MOVING_PX, view, painted));

  async function move() {
    const [target, targetChance] = [view, chance];
    const moved = paints.untilPainted(
      () => backdrop.moveTo(positionOf(target)),
      takeUpPaint,
    );
    // A move that fails or hangs shows in the position that is read back.
    await pTimeout(moved, { milliseconds: PATIENCE_MS.move }).catch(() => {});
    if (isStopped) return;
    takeUpPaint();
    const before = step;
    if (isWithin(IN_STEP_PX, target, painted)) step = "done";
    else step = chance === targetChance ? "failed" : "waiting";
    if (step !== before) onChange();
  }

  async function moveOnce() {
    const target = view;
    if (needsMove()) await move();
    isMoving = false;
    if (target !== view || step === "waiting") requestAnimationFrame(catchUp);
  }

  function catchUp() {
    if (isMoving || !needsMove()) return;
    isMoving = true;
    const isClose = isWithin(SMALL_LAG_PX, view, painted);
    // Never within the frame, where the backdrop's work would hold up the overlays.
    setTimeout(moveOnce, isClose ? PAN_MOVE_INTERVAL_MS : 0);
  }

  /** A backdrop may refuse one zoom or picture and still follow at another. */
  function giveAnotherChance() {
    chance++;
    if (step === "failed") step = "waiting";
    catchUp();
  }

  function follow(next: View) {
    const before = view;
    view = next;
    if (view.width !== before.width || view.height !== before.height) {
      sizeTo(sheet, view);
      backdrop.refit();
      paints.disregardLatest();
    }
    placeSheet();
    if (view.zoom === before.zoom) catchUp();
    else giveAnotherChance();
  }

  follow(firstView);
  return {
    follow,
    giveAnotherChance,
    step: () => step,
    stop() {
      isStopped = true;
      paints.stop();
    },
  };
}
