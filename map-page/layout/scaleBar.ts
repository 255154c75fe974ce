import type { ScreenRect } from "../../types/mapMessages";
import type { Units } from "../../types/settings";
import { distanceM } from "../../utils/geo/geodesy";
import { scaleStep } from "../../utils/geo/scaleStep";
import { fromScreen, type View } from "../viewport/view";
import { addDiv, html, onChange, positionWriter, svg } from "../dom";
import { nearestFit, rectAt, type FreeSpace } from "../geometry/rects";

const LONGEST_BAR_PX = 72;
/** The scale at its widest. */
const SIZE = { width: 176, height: 24 };
const INDENT = 4;
/** The contour interval has a row of its own, above the scale. */
const NOTE_ROW_PX = 28;
/** A new length costs a layout and a paint, so in a pinch the scale follows in steps of this many levels. */
const PINCH_STEP = 0.2;

function metresPerPixel(view: View) {
  const middle = { x: view.width / 2, y: view.height / 2 };
  return distanceM(
    fromScreen(view, middle),
    fromScreen(view, { x: middle.x + 1, y: middle.y }),
  );
}

/** The scale at the middle of the map, with a north mark and any contour interval. */
export function createScaleBar(parent: HTMLElement) {
  const box = html("div", { class: "scale", "data-scale": "" });
  const needle = svg("path", { d: "M5 0l5 13-5-3-5 3z" });
  box.append(svg("svg", { width: 10, height: 13 }, needle), "N");
  const bar = addDiv(box, "scale-bar");
  const caption = addDiv(box, "scale-caption");

  const note = html("div", { class: "scale", "data-contour-interval": "" });

  const put = positionWriter(parent, box);
  const putNote = positionWriter(parent, note);
  const setLength = onChange((px: number) => (bar.style.width = `${px}px`));
  const setCaption = onChange((text: string) => (caption.textContent = text));
  let drawnZoom = -Infinity;

  return {
    /** Settles near the bottom left corner, and says what it takes up. */
    settleIn(space: FreeSpace): ScreenRect | null {
      const { x, y, height } = space.area;
      const above = note.textContent ? NOTE_ROW_PX : 0;
      const tall = SIZE.height + above;
      const corner = rectAt(x + INDENT, y + height - tall, SIZE.width, tall);
      const place = nearestFit(corner, space);
      put(place && { x: place.x, y: place.y + above });
      putNote(above ? place : null);
      return place;
    },
    /** Takes effect when the scale next settles. */
    setContourInterval(interval: string | null) {
      note.textContent = interval && `Contours every ${interval}`;
    },
    draw(view: View, units: Units) {
      const isPinching = !Number.isInteger(view.zoom);
      if (isPinching && Math.abs(view.zoom - drawnZoom) < PINCH_STEP) return;
      drawnZoom = view.zoom;
      const perPixel = metresPerPixel(view);
      const { metres, text } = scaleStep(perPixel * LONGEST_BAR_PX, units);
      setLength(Math.round((2 * metres) / perPixel) / 2);
      setCaption(text);
    },
  };
}
