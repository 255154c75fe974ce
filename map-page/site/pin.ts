import type { LatLon } from "../../types/geo";
import type { ScreenRect } from "../../types/mapMessages";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { TOWER_PIN } from "../../utils/siteLook";
import type { ScreenPoint } from "../camera/view";
import { html, onChange, placer, svg } from "../dom";
import { grown, nearestFit, rectAround, type Room } from "../plane/rects";
import type { Stage } from "./stage";

const READOUT = { width: 232, height: 28 };
const READOUT_ABOVE_TIP = 96;
/** Long enough to stand out past a gloved thumb on every side. */
const HAIR_PX = 72;
const HAIR_GAP_PX = 7;

export const pinBox = ({ x, y }: ScreenPoint): ScreenRect => ({
  x: x - TOWER_PIN.tip.x,
  y: y - TOWER_PIN.tip.y,
  width: TOWER_PIN.width,
  height: TOWER_PIN.height,
});

/** It reaches below the tip, so that a thumb can carry the pin from underneath and see the spot. */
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

export function createPin(stage: Stage) {
  const readout = html("div", { class: "tag readout", "data-pin-readout": "" });
  Object.assign(readout.style, {
    width: `${READOUT.width}px`,
    height: `${READOUT.height}px`,
  });
  const putPin = placer(stage.pin, svg("g", { "data-pin": "" }, pinFigure()));
  const putHub = placer(stage.tip, svg("circle", { r: 2.5, class: "hub" }));
  const putCrosshair = placer(stage.tip, crosshair());
  const putReadout = placer(stage.tags, readout);
  const setReadout = onChange((text: string) => (readout.textContent = text));

  return {
    /** The hub marks the tip where lines would cover it. */
    draw(tip: ScreenPoint | null, hasLines: boolean) {
      putPin(tip);
      putHub(hasLines ? tip : null);
    },
    /** Shows where a dragged pin is, and says what room that takes. */
    drawCarried(
      carried: { tip: ScreenPoint; centre: LatLon; room: Room } | null,
    ) {
      putCrosshair(carried && carried.tip);
      if (!carried) {
        putReadout(null);
        return null;
      }
      const { tip, centre, room } = carried;
      const above = { x: tip.x, y: tip.y - READOUT_ABOVE_TIP };
      const place = nearestFit(rectAround(above, READOUT), room);
      setReadout(formatCoordinates(centre));
      putReadout(place);
      return place;
    },
  };
}
