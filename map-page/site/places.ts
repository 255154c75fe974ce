import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { circle } from "../../utils/geo/sectorShapes";
import { placer, svg, tracer } from "../dom";
import { clipOutline } from "../plane/clip";
import type { Curve } from "../plane/curve";
import { isOnMap, lensOn, markPoint, projected } from "./shapes";
import type { Tracing } from "./sheet";
import type { Stage } from "./stage";

const FOUND_MARK =
  "M13 0A13 13 0 1 1-13 0A13 13 0 1 1 13 0M5 0H21M-5 0H-21M0 5V21M0-5V-21";
/** A vaguer fix says nothing, and its circle could wrap a pole. */
const WIDEST_ACCURACY_M = 300_000;

/** The phone's position with its accuracy, and the place that a search found. */
export function createPlaces(stage: Stage) {
  const traceAccuracy = tracer([
    stage.accuracy,
    svg("polygon", { class: "accuracy", "data-fix-accuracy": "" }),
  ]);
  const putFix = placer(
    stage.places,
    svg(
      "g",
      { "data-fix": "" },
      svg("circle", { r: 10, class: "fix-casing" }),
      svg("circle", { r: 7.5, class: "fix" }),
    ),
  );
  const putFound = placer(
    stage.places,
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

  return {
    update(overlays: Overlays) {
      if (overlays.found !== undefined) found = overlays.found;
      if (overlays.fix === undefined) return;
      fix = overlays.fix;
      const radiusM = Math.min(overlays.fix?.accuracyM ?? 0, WIDEST_ACCURACY_M);
      accuracy =
        fix && isOnMap(fix) && radiusM > 0
          ? projected(fix, circle(fix, radiusM))
          : null;
    },
    draw(tracing: Tracing) {
      const lensFor = (place: LatLon | null) =>
        place && isOnMap(place) ? lensOn(tracing, place) : null;
      const lens = lensFor(fix);
      putFix(markPoint(lens));
      putFound(markPoint(lensFor(found)));
      traceAccuracy(
        lens && accuracy ? clipOutline(accuracy(lens), lens.window) : [],
      );
    },
  };
}
