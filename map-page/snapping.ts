import { minBy } from "es-toolkit";
import type { SiteOverlay, Snap } from "../types/overlays";
import { SECTOR_LABELS } from "../types/project";
import { pixelDistance } from "./geometry/lines";
import { contains } from "./geometry/rects";
import type { ItemLayer } from "./items/itemLayer";
import { isApartFromPin } from "./site/antennas";
import { pinBox } from "./site/pin";
import { startOf } from "./site/shapes";
import { toScreen, type ScreenPoint, type View } from "./viewport/view";
import type { Viewport } from "./viewport/viewport";

/** An antenna may really be a step from the pin or a corner, so it takes less of a pull. */
const REACH_PX = { measureTap: 20, measureDrag: 14, antenna: 12 };

export type SnapFinder = (
  at: ScreenPoint,
  use: keyof typeof REACH_PX,
) => Snap | undefined;

/** A and B snap to the pin, an antenna, a marker or a tower icon; an antenna to the pin or a footprint's corner. */
export function createSnapFinder(
  viewport: Viewport,
  items: ItemLayer,
  currentSite: () => SiteOverlay | null,
): SnapFinder {
  const antennasOf = (site: SiteOverlay, view: View) =>
    SECTOR_LABELS.map((label): Snap => ({
      point: startOf(site, label),
      target: label,
    })).filter(({ point }) =>
      isApartFromPin(toScreen(view, point), toScreen(view, site.centre)),
    );

  return (at, use) => {
    const view = viewport.view();
    const site = currentSite();
    const pin: Snap[] = site ? [{ point: site.centre, target: "pin" }] : [];
    const others =
      use === "antenna"
        ? items.pointsAt(at, "footprints")
        : [
            ...(site ? antennasOf(site, view) : []),
            ...items.pointsAt(at, "markers"),
            ...items.pointsAt(at, "towers"),
          ];
    const gapTo = ({ point }: Snap) => pixelDistance(toScreen(view, point), at);
    const nearest = minBy([...pin, ...others], gapTo);
    if (nearest && gapTo(nearest) <= REACH_PX[use]) return nearest;
    // A finger goes for the pin's head, which is far from its tip.
    return pin.find(
      ({ point }) =>
        use === "measureTap" && contains(pinBox(toScreen(view, point)), at),
    );
  };
}
