import type { ScreenRect } from "../../types/mapMessages";
import { TOWER_PIN } from "../../utils/siteLook";
import type { ScreenPoint } from "../viewport/view";
import { positionWriter, svg } from "../dom";
import { grown } from "../geometry/rects";
import type { SitePanes } from "./panes";

/** Long enough to stand out past a gloved thumb on every side. */
const HAIR_PX = 72;
const HAIR_GAP_PX = 7;

export const pinBox = ({ x, y }: ScreenPoint): ScreenRect => ({
  x: x - TOWER_PIN.tip.x,
  y: y - TOWER_PIN.tip.y,
  width: TOWER_PIN.width,
  height: TOWER_PIN.height,
});

/** It reaches below the tip, so that a thumb can drag the pin from underneath and see the place. */
export function pinTarget(tip: ScreenPoint): ScreenRect {
  const target = grown(pinBox(tip), 12);
  return { ...target, height: target.height + 16 };
}

function pinFigure() {
  const { tip, path, eye, fill, outline, outlineWidth } = TOWER_PIN;
  return svg(
    "g",
    { transform: `translate(${-tip.x} ${-tip.y})` },
    svg("path", { d: path, class: "pin-casing" }),
    svg("path", {
      d: path,
      fill,
      stroke: outline,
      "stroke-width": outlineWidth,
    }),
    svg("circle", { ...eye, fill: outline }),
  );
}

function crosshair() {
  const [near, far] = [HAIR_GAP_PX, HAIR_PX];
  const d = `M${near} 0H${far}M${-near} 0H${-far}M0 ${near}V${far}M0 ${-TOWER_PIN.height}V${-far}`;
  return svg(
    "g",
    { "data-pin-crosshair": "" },
    svg("path", { d, class: "hair-casing" }),
    svg("path", { d, class: "hair" }),
  );
}

export function createPin(panes: SitePanes) {
  const putPin = positionWriter(
    panes.pin,
    svg("g", { "data-pin": "" }, pinFigure()),
  );
  // The hub marks the tip where lines would cover it.
  const putHub = positionWriter(
    panes.tip,
    svg("circle", { r: 2.5, class: "hub" }),
  );
  const putCrosshair = positionWriter(panes.tip, crosshair());

  return (
    tip: ScreenPoint | null,
    look: { hasLines: boolean; isDragged: boolean },
  ) => {
    putPin(tip);
    putHub(look.hasLines ? tip : null);
    putCrosshair(look.isDragged ? tip : null);
  };
}
