import type { ScreenRect } from "../../types/mapMessages";
import { addDiv } from "../dom";
import { pixelDistance } from "../geometry/lines";
import { rectAround } from "../geometry/rects";
import type { View } from "../viewport/view";
import type { LabelSpot } from "./jobs";

const HEIGHT_PX = 11;
/** The least distance to any other label. Plain contours are labelled only where no index contour is near. */
const SPACING_PX = { index: 120, plain: 190, sameHeight: 230 };

/** Whether a part of the screen is free of the app's controls and of all that is drawn over the terrain. */
export type IsClear = (rect: ScreenRect) => boolean;

function boxOn({ left, top }: View, { x, y, width, angle }: LabelSpot) {
  const [cosine, sine] = [Math.cos(angle), Math.abs(Math.sin(angle))];
  return rectAround(
    { x: x - left, y: y - top },
    {
      width: width * cosine + HEIGHT_PX * sine,
      height: width * sine + HEIGHT_PX * cosine,
    },
  );
}

function crowds(spot: LabelSpot, other: LabelSpot) {
  const kind = spot.isIndex ? "index" : "plain";
  const spacing = SPACING_PX[spot.text === other.text ? "sameHeight" : kind];
  return pixelDistance(spot, other) < spacing;
}

/** Contours' heights. They are not painted on the tiles, where the screen's edge or the pin would cut them. */
export function createContourLabels(parent: HTMLElement, isClear: IsClear) {
  const pane = addDiv(parent, "contour-labels");
  pane.setAttribute("aria-hidden", "true");
  let shown: LabelSpot[] = [];
  let arrangedFor: View | null = null;

  function draw({ x, y, angle, width, text, ground }: LabelSpot, view: View) {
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
    /** Chooses among spots in the view's world pixels. Labels that are already shown stay if they can. */
    arrange(spots: LabelSpot[], view: View, colour: string) {
      const rank = (spot: LabelSpot) => (shown.includes(spot) ? -1 : spot.cost);
      const chosen: LabelSpot[] = [];
      for (const spot of [...spots].sort((a, b) => rank(a) - rank(b))) {
        if (chosen.some((other) => crowds(spot, other))) continue;
        if (isClear(boxOn(view, spot))) chosen.push(spot);
      }
      shown = chosen;
      arrangedFor = view;
      pane.replaceChildren();
      pane.style.cssText = `color: ${colour}`;
      for (const spot of shown) draw(spot, view);
    },
    align({ zoom, left, top }: View) {
      if (!arrangedFor) return;
      const scale = 2 ** (zoom - arrangedFor.zoom);
      const x = arrangedFor.left * scale - left;
      const y = arrangedFor.top * scale - top;
      pane.style.transform = `translate(${x}px,${y}px) scale(${scale})`;
    },
    clear() {
      shown = [];
      arrangedFor = null;
      pane.replaceChildren();
    },
  };
}
