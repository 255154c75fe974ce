import pTimeout from "p-timeout";
import { centreOf, toScreen, type View } from "../camera/view";
import type { Backdrop, Position } from "./backdrop";
import { PATIENCE_MS } from "./patience";

const IN_STEP_PX = 1;

export const positionOf = (view: View): Position => ({
  centre: centreOf(view),
  zoom: Math.round(view.zoom),
});

function offsetFrom(view: View, { centre }: Position) {
  const { x, y } = toScreen(view, centre);
  return { x: x - view.width / 2, y: y - view.height / 2 };
}

function isAt(view: View, position: Position) {
  const { x, y } = offsetFrom(view, position);
  return position.zoom === view.zoom && Math.hypot(x, y) <= IN_STEP_PX;
}

const isSame = (a: View, b: View | null) =>
  a.zoom === b?.zoom &&
  a.left === b.left &&
  a.top === b.top &&
  a.width === b.width &&
  a.height === b.height;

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
  let view = firstView;
  let painted = backdrop.position();
  let asked: View | null = null;
  let isMoving = false;
  let isInStep = true;
  let isStopped = false;

  function placeSheet() {
    const { x, y } = offsetFrom(view, painted);
    const scale = 2 ** (view.zoom - painted.zoom);
    sheet.style.transform = `translate(${x.toFixed(2)}px, ${y.toFixed(2)}px) scale(${scale})`;
  }

  // In a pinch the backdrop stays at its whole zoom, and only the sheet moves.
  const needsMove = () =>
    !isStopped && Number.isInteger(view.zoom) && !isSame(view, asked);

  async function move() {
    const target = (asked = view);
    // A move that fails or hangs shows in the position that is read back.
    await pTimeout(backdrop.moveTo(positionOf(target)), {
      milliseconds: PATIENCE_MS.move,
    }).catch(() => {});
    if (isStopped) return;
    painted = backdrop.position();
    placeSheet();
    if (isInStep === isAt(target, painted)) return;
    isInStep = !isInStep;
    onChange();
  }

  function catchUp() {
    if (isMoving || !needsMove()) return;
    isMoving = true;
    // Between frames, so that a backdrop that paints at once has answered before the next is shown.
    setTimeout(async () => {
      if (needsMove()) await move();
      isMoving = false;
      if (needsMove()) requestAnimationFrame(catchUp);
    });
  }

  function follow(next: View) {
    const isResized = next.width !== view.width || next.height !== view.height;
    view = next;
    if (isResized) {
      sizeTo(sheet, view);
      backdrop.refit();
    }
    placeSheet();
    catchUp();
  }

  follow(firstView);
  return {
    follow,
    isInStep: () => isInStep,
    stop() {
      isStopped = true;
    },
  };
}
