import type { ScreenRect } from "../../types/mapMessages";
import type { Units } from "../../types/settings";
import { distanceM } from "../../utils/geo/geodesy";
import { scaleStep } from "../../utils/geo/scaleStep";
import { fromScreen, type View } from "../viewport/view";
import { addDiv, html, onChange, positionWriter, svg } from "../dom";
import { nearestFit, type FreeSpace } from "../geometry/rects";

const LONGEST_BAR_PX = 72;
/** The scale at its widest. */
const SIZE = { width: 176, height: 24 };
const INDENT = 4;

function metresPerPixel(view: View) {
  const middle = { x: view.width / 2, y: view.height / 2 };
  return distanceM(
    fromScreen(view, middle),
    fromScreen(view, { x: middle.x + 1, y: middle.y }),
  );
}

/** The scale at the middle of the map, with a north mark. */
export function createScaleBar(parent: HTMLElement) {
  const box = html("div", { class: "scale", "data-scale": "" });
  const needle = svg("path", { d: "M5 0l5 13-5-3-5 3z" });
  box.append(svg("svg", { width: 10, height: 13 }, needle), "N");
  const bar = addDiv(box, "scale-bar");
  const caption = addDiv(box, "scale-caption");

  const put = positionWriter(parent, box);
  const setLength = onChange((px: number) => (bar.style.width = `${px}px`));
  const setCaption = onChange((text: string) => (caption.textContent = text));

  return {
    /** Settles near the bottom left corner, and says what it takes up. */
    settleIn(space: FreeSpace): ScreenRect | null {
      const { x, y, height } = space.area;
      const corner = { x: x + INDENT, y: y + height - SIZE.height, ...SIZE };
      const place = nearestFit(corner, space);
      put(place);
      return place;
    },
    draw(view: View, units: Units) {
      const perPixel = metresPerPixel(view);
      const { metres, text } = scaleStep(perPixel * LONGEST_BAR_PX, units);
      setLength(Math.round((2 * metres) / perPixel) / 2);
      setCaption(text);
    },
  };
}
