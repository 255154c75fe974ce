import type { MessageOf } from "../types/mapMessages";
import { COMPOUND_ZOOM } from "../utils/geo/mapLimits";
import { createTapCycle } from "./gestures/tapCycle";
import type { ItemLayer } from "./items/itemLayer";
import type { SnapFinder } from "./snapping";
import type { SiteLayer } from "./site/siteLayer";
import type { ToolLayer } from "./tools/toolLayer";
import { fromScreen, type ScreenPoint } from "./viewport/view";
import type { Viewport } from "./viewport/viewport";

type Tap = MessageOf<"mapTap">;
type Thing = Partial<Pick<Tap, "sector" | "item" | "isOnPin" | "isOnFix">>;

/** Gives a function that says what a tap means. */
export function createTapReader(
  viewport: Viewport,
  {
    site,
    tools,
    items,
    snapAt,
  }: {
    site: SiteLayer;
    tools: ToolLayer;
    items: ItemLayer;
    snapAt: SnapFinder;
  },
) {
  const pick = createTapCycle<Thing>(({ sector, item }) =>
    item
      ? item.group === "towers" || item.id === tools.selectedId()
      : sector !== undefined && sector === site.current()?.selected,
  );

  /** From the top down. */
  function thingsAt(at: ScreenPoint): Thing[] {
    const canZoomToCompound =
      viewport.view().zoom < Math.min(COMPOUND_ZOOM - 1, viewport.zoomLimit());
    const selected = tools.itemAt(at);
    const sector = site.sectorAt(at);
    const under = items.itemsAt(at).map((item) => ({ item }));
    return [
      ...(selected ? [{ item: selected }] : []),
      ...(canZoomToCompound && site.isOnPin(at)
        ? [{ isOnPin: true as const }]
        : []),
      ...under.filter(({ item }) => item.group !== "footprints"),
      ...(site.isOnFix(at) ? [{ isOnFix: true as const }] : []),
      ...(sector ? [{ sector }] : []),
      ...under.filter(({ item }) => item.group === "footprints"),
    ];
  }

  return (at: ScreenPoint): Tap => {
    const view = viewport.view();
    const tap: Tap = {
      type: "mapTap",
      point: fromScreen(view, at),
      at,
      sector: null,
      item: null,
    };
    if (site.current()?.movingAntenna)
      return { ...tap, snap: snapAt(at, "antenna") };
    if (tools.isMeasuring()) return { ...tap, snap: snapAt(at, "measureTap") };
    return { ...tap, ...pick(view, at, thingsAt(at)) };
  };
}
