import type { ScreenRect } from "../../types/mapMessages";
import { addDiv } from "../dom";
import { pixelDistance } from "../geometry/lines";
import { rectAround } from "../geometry/rects";
import type { View } from "../viewport/view";
import type { LabelPosition } from "./jobs";

const HEIGHT_PX = 11;
/** The least distance to any other label. Plain contours are labelled only where no index contour is near. */
const SPACING_PX = { index: 120, plain: 190, sameHeight: 230 };

/** Whether a part of the screen is free of the app's controls and of all that is drawn over the terrain. */
export type IsClear = (rect: ScreenRect) => boolean;

function boxOn({ left, top }: View, { x, y, width, angle }: LabelPosition) {
  const [cosine, sine] = [Math.cos(angle), Math.abs(Math.sin(angle))];
  return rectAround(
    { x: x - left, y: y - top },
    {
      width: width * cosine + HEIGHT_PX * sine,
      height: width * sine + HEIGHT_PX * cosine,
    },
  );
}

function crowds(position: LabelPosition, other: LabelPosition) {
  const kind = position.isIndex ? "index" : "plain";
  const spacing =
    SPACING_PX[position.text === other.text ? "sameHeight" : kind];
  return pixelDistance(position, other) < spacing;
}

/** Contours' heights. They are not painted on the tiles, where the screen's edge or the pin would cut them. */
export function createContourLabels(parent: HTMLElement, isClear: IsClear) {
  const pane = addDiv(parent, "contour-labels");
  pane.setAttribute("aria-hidden", "true");
  let shown: LabelPosition[] = [];
  let placedFor: View | null = null;

  function draw(
    { x, y, angle, width, text, ground }: LabelPosition,
    view: View,
  ) {
    const label = addDiv(pane, "contour-label");
    label.textContent = text;
    label.style.cssText = `
      left: ${x - view.left - width / 2}px;
      top: ${y - view.top - HEIGHT_PX / 2}px;
      width: ${width}px;
      line-height: ${HEIGHT_PX}px;
      transform: rotate(${angle}rad);
      background: ${ground};
      box-shadow: 0 0 2px 1px ${ground}`;
  }

  return {
    /** Chooses among positions in the view's world pixels. Labels that are already shown stay if they can. */
    place(positions: LabelPosition[], view: View, colour: string) {
      const rank = (position: LabelPosition) =>
        shown.includes(position) ? -1 : position.cost;
      const chosen: LabelPosition[] = [];
      for (const position of [...positions].sort((a, b) => rank(a) - rank(b))) {
        if (chosen.some((other) => crowds(position, other))) continue;
        if (isClear(boxOn(view, position))) chosen.push(position);
      }
      shown = chosen;
      placedFor = view;
      pane.replaceChildren();
      pane.style.cssText = `color: ${colour}`;
      for (const position of shown) draw(position, view);
    },
    align({ zoom, left, top }: View) {
      if (!placedFor) return;
      const scale = 2 ** (zoom - placedFor.zoom);
      const x = placedFor.left * scale - left;
      const y = placedFor.top * scale - top;
      pane.style.transform = `translate(${x}px,${y}px) scale(${scale})`;
    },
    clear() {
      shown = [];
      placedFor = null;
      pane.replaceChildren();
    },
  };
}
