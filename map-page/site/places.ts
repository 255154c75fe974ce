import { compact } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { circle } from "../../utils/geo/sectorShapes";
import { positionWriter, svg, pointsWriter } from "../dom";
import { clipOutline } from "../geometry/clip";
import type { Curve } from "../geometry/curve";
import { rectAround } from "../geometry/rects";
import { toScreen, type View } from "../viewport/view";
import { isOnMap, transformAt, markPoint, projected } from "./shapes";
import type { DrawArea } from "./slidingPane";
import type { SitePanes } from "./panes";

const FOUND_MARK =
  "M13 0A13 13 0 1 1-13 0A13 13 0 1 1 13 0M5 0H21M-5 0H-21M0 5V21M0-5V-21";
/** A vaguer fix says nothing, and its circle could wrap a pole. */
const WIDEST_ACCURACY_M = 300_000;

/** The room that each mark takes, with its ring and the name under it. */
const MARK_SIZES = {
  fix: { width: 20, height: 20 },
  found: { width: 42, height: 42 },
  from: { width: 24, height: 64 },
  to: { width: 24, height: 64 },
  marker: { width: 96, height: 88 },
};

/** The phone's position with its accuracy, and the place that a search found. */
export function createPlaces(panes: SitePanes) {
  const traceAccuracy = pointsWriter([
    panes.accuracy,
    svg("polygon", { class: "accuracy", "data-fix-accuracy": "" }),
  ]);
  const putFix = positionWriter(
    panes.places,
    svg(
      "g",
      { "data-fix": "" },
      svg("circle", { r: 10, class: "fix-casing" }),
      svg("circle", { r: 7.5, class: "fix" }),
    ),
  );
  const putFound = positionWriter(
    panes.places,
    svg(
      "g",
      { "data-found": "" },
      svg("path", { d: FOUND_MARK, class: "hair-casing" }),
      svg("path", { d: FOUND_MARK, class: "hair" }),
    ),
  );

  let fix: LatLon | null = null;
  let accuracy: Curve | null = null;
  let found: LatLon | null = null;
  let measure: Required<Overlays>["measure"] = null;
  let marker: LatLon | null = null;

  return {
    fix: () => fix,
    /** What the sectors' labels keep off: these places, and the points of the active tool. */
    marksOn(view: View) {
      const places = {
        fix,
        found,
        ...measure,
        marker,
      };
      return Object.entries(MARK_SIZES).flatMap(([name, size]) => {
        const place = places[name as keyof typeof places];
        return place ? rectAround(toScreen(view, place), size) : [];
      });
    },
    measureLineOn: (view: View) =>
      compact([measure?.from, measure?.to]).map((end) => toScreen(view, end)),
    update(overlays: Overlays) {
      if (overlays.measure !== undefined) measure = overlays.measure;
      if (overlays.selectedMarker !== undefined)
        marker = overlays.selectedMarker;
      if (overlays.found !== undefined) found = overlays.found;
      if (overlays.fix === undefined) return;
      fix = overlays.fix;
      const radiusM = Math.min(overlays.fix?.accuracyM ?? 0, WIDEST_ACCURACY_M);
      accuracy =
        fix && isOnMap(fix) && radiusM > 0
          ? projected(fix, circle(fix, radiusM))
          : null;
    },
    draw(drawArea: DrawArea) {
      const transformFor = (place: LatLon | null) =>
        place && isOnMap(place) ? transformAt(drawArea, place) : null;
      const transform = transformFor(fix);
      putFix(markPoint(transform));
      putFound(markPoint(transformFor(found)));
      traceAccuracy(
        transform && accuracy
          ? clipOutline(accuracy(transform), transform.window)
          : [],
      );
    },
  };
}
