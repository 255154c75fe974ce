import * as fc from "fast-check";
import { MAX_ZOOM } from "../../../../utils/geo/mapLimits";
import {
  imageryOutcome,
  type Facts,
  type Progress,
  type SessionFacts,
} from "../../../../map-page/imagery/status";

const SESSION: SessionFacts = {
  hasMapType: true,
  switching: "done",
  tiles: "done",
  sync: "done",
};

const WORKING: Facts = {
  hasKey: true,
  isOnline: true,
  hasProviderFailed: false,
  session: SESSION,
  isLayerRefused: false,
  zoom: 17,
  deepestZoom: 19,
  isMaxZoomAwaited: false,
  wasTooDeep: false,
};

const session = (changes: Partial<SessionFacts>) => ({
  session: { ...SESSION, ...changes },
});

// prettier-ignore
const CASES: [string, Partial<Facts>, state: string, isVisible: boolean, zoomLimit: number][] = [
  ["all is well", {}, "shown", true, 19],
  ["at the deepest zoom", { zoom: 19 }, "shown", true, 19],
  ["no key, even offline", { hasKey: false, isOnline: false, session: null }, "noKey", false, MAX_ZOOM],
  ["the script is on its way", { session: null }, "loading", false, MAX_ZOOM],
  ["the script failed", { session: null, hasProviderFailed: true }, "unavailable", false, MAX_ZOOM],
  ["offline with imagery loaded", { isOnline: false }, "unavailable", true, MAX_ZOOM],
  ["offline and too deep", { isOnline: false, zoom: 20 }, "unavailable", false, MAX_ZOOM],
  ["the first map type is awaited", session({ hasMapType: false, switching: "waiting" }), "loading", false, MAX_ZOOM],
  ["a switch is under way", session({ switching: "waiting" }), "loading", true, 19],
  ["a switch hangs", session({ switching: "failed" }), "unavailable", true, MAX_ZOOM],
  ["no tile has come yet", session({ tiles: "waiting" }), "loading", true, 19],
  ["tiles have stopped", session({ tiles: "failed" }), "unavailable", true, MAX_ZOOM],
  ["the layer is refused", { isLayerRefused: true }, "layerRefused", true, 19],
  ["refused, and street tiles have stopped", { isLayerRefused: true, ...session({ tiles: "failed" }) }, "unavailable", true, MAX_ZOOM],
  ["out of step", session({ sync: "failed" }), "outOfStep", false, MAX_ZOOM],
  ["getting back in step", session({ sync: "waiting" }), "loading", false, MAX_ZOOM],
  ["out of step, perhaps for max zoom", { isMaxZoomAwaited: true, ...session({ sync: "failed" }) }, "loading", false, MAX_ZOOM],
  ["out of step because too deep", { zoom: 20, ...session({ sync: "failed" }) }, "tooDeep", false, MAX_ZOOM],
  ["deeper than the last place", { zoom: 20, isMaxZoomAwaited: true }, "loading", false, MAX_ZOOM],
  ["panning while too deep", { zoom: 20, isMaxZoomAwaited: true, wasTooDeep: true }, "tooDeep", false, MAX_ZOOM],
];

test.each(CASES)("%s", (_, changes, state, isVisible, zoomLimit) => {
  expect(imageryOutcome({ ...WORKING, ...changes })).toMatchObject({
    status: { state },
    isVisible,
    zoomLimit,
  });
});

test("too deep names the zoom to step out to", () => {
  expect(imageryOutcome({ ...WORKING, zoom: 21 }).status).toEqual({
    state: "tooDeep",
    deepestZoom: 19,
  });
});

test("the message never contradicts the screen, and the limit never lies behind the viewport", () => {
  const progress = fc.constantFrom<Progress>("waiting", "done", "failed");
  const zoom = fc.integer({ min: 15, max: MAX_ZOOM });
  const anySession = fc.record({
    hasMapType: fc.boolean(),
    switching: progress,
    tiles: progress,
    sync: progress,
  });
  const anyFacts = fc.record({
    hasKey: fc.boolean(),
    isOnline: fc.boolean(),
    hasProviderFailed: fc.boolean(),
    session: fc.option(anySession),
    isLayerRefused: fc.boolean(),
    zoom,
    deepestZoom: zoom,
    isMaxZoomAwaited: fc.boolean(),
    wasTooDeep: fc.boolean(),
  });
  fc.assert(
    fc.property(anyFacts, (facts) => {
      const { status, isVisible, zoomLimit } = imageryOutcome(facts);
      const mustShow = ["shown", "layerRefused"].includes(status.state);
      const mustHide = ["noKey", "tooDeep", "outOfStep"].includes(status.state);
      expect(isVisible ? mustHide : mustShow).toBe(false);
      expect(zoomLimit).toBeGreaterThanOrEqual(facts.zoom);
    }),
    { numRuns: 3000 },
  );
});
