import type { MessageOf, ScreenRect } from "../../types/mapMessages";
import { CREDIT_STRIP_HEIGHT } from "../../utils/geo/mapLimits";
import { grown, type FreeSpace, type Size } from "../geometry/rects";

export type Layout = Omit<MessageOf<"setLayout">, "type">;

export const BARE_LAYOUT: Layout = {
  dark: false,
  units: "m",
  covered: [],
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const CLEARANCE = 4;

export const creditsTop = ({ insets }: Layout) =>
  insets.bottom + CREDIT_STRIP_HEIGHT;

/** The part of the map that is clear of the phone's edges, the app's controls and the credits. */
export function freeSpaceIn(
  { width, height }: Size,
  layout: Layout,
  hasCredits: boolean,
): FreeSpace {
  const { top, right, bottom, left } = layout.insets;
  const safe: ScreenRect = {
    x: left,
    y: top,
    width: width - left - right,
    height: height - top - (hasCredits ? creditsTop(layout) : bottom),
  };
  return {
    area: grown(safe, -CLEARANCE),
    taken: layout.covered.map((rect) => grown(rect, CLEARANCE)),
  };
}
