import type { MessageOf, ScreenRect } from "../../types/mapMessages";
import { CREDIT_STRIP_HEIGHT } from "../../utils/geo/mapLimits";
import { grown, type Room, type Size } from "../plane/rects";

export type Surround = Omit<MessageOf<"setLayout">, "type">;

export const BARE_SURROUND: Surround = {
  dark: false,
  units: "m",
  covered: [],
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const CLEARANCE = 4;

export const creditsTop = ({ insets }: Surround) =>
  insets.bottom + CREDIT_STRIP_HEIGHT;

/** The part of the map that is clear of the phone's edges, the app's controls and the credits. */
export function roomIn({ width, height }: Size, surround: Surround): Room {
  const { top, right, left } = surround.insets;
  const safe: ScreenRect = {
    x: left,
    y: top,
    width: width - left - right,
    height: height - top - creditsTop(surround),
  };
  return {
    area: grown(safe, -CLEARANCE),
    taken: surround.covered.map((rect) => grown(rect, CLEARANCE)),
  };
}
