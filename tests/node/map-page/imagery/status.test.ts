import * as fc from "fast-check";
import { MAX_ZOOM } from "../../../../utils/geo/mapLimits";
import {
  judge,
  type Facts,
  type Progress,
  type StageFacts,
} from "../../../../map-page/imagery/status";

const STAGE: StageFacts = {
  hasPicture: true,
  switching: "done",
  tiles: "done",
  step: "done",
};

const WORKING: Facts = {
  hasKey: true,
  isOnline: true,
  hasProviderFailed: false,
  stage: STAGE,
  isLayerRefused: false,
  zoom: 17,
  deepestZoom: 19,
  isDepthAwaited: false,
  wasTooDeep: false,
};

const stage = (changes: Partial<StageFacts>) => ({
  stage: { ...STAGE, ...changes },
});

// prettier-ignore
const CASES: [string, Partial<Facts>, state: string, isVisible: boolean, zoomLimit: number][] = [
  ["all is well", {}, "shown", true, 19],
  ["at the deepest zoom", { zoom: 19 }, "shown", true, 19],
  ["no key, even offline", { hasKey: false, isOnline: false, stage: null }, "noKey", false, MAX_ZOOM],
  ["the script is on its way", { stage: null }, "loading", false, MAX_ZOOM],
  ["the script failed", { stage: null, hasProviderFailed: true }, "unavailable", false, MAX_ZOOM],
  ["offline with imagery loaded", { isOnline: false }, "unavailable", true, MAX_ZOOM],
  ["offline and too deep", { isOnline: false, zoom: 20 }, "unavailable", false, MAX_ZOOM],
  ["the first picture is awaited", stage({ hasPicture: false, switching: "waiting" }), "loading", false, MAX_ZOOM],
  ["a switch is under way", stage({ switching: "waiting" }), "loading", true, 19],
  ["a switch hangs", stage({ switching: "failed" }), "unavailable", true, MAX_ZOOM],
  ["no tile has come yet", stage({ tiles: "waiting" }), "loading", true, 19],
  ["tiles have stopped", stage({ tiles: "failed" }), "unavailable", true, MAX_ZOOM],
  ["the layer is refused", { isLayerRefused: true }, "layerRefused", true, 19],
  ["refused, and street tiles have stopped", { isLayerRefused: true, ...stage({ tiles: "failed" }) }, "unavailable", true, MAX_ZOOM],
  ["out of step", stage({ step: "failed" }), "outOfStep", false, MAX_ZOOM],
  ["getting back in step", stage({ step: "waiting" }), "loading", false, MAX_ZOOM],
  ["out of step, perhaps for depth", { isDepthAwaited: true, ...stage({ step: "failed" }) }, "loading", false, MAX_ZOOM],
  ["out of step because too deep", { zoom: 20, ...stage({ step: "failed" }) }, "tooDeep", false, MAX_ZOOM],
  ["deeper than the last place", { zoom: 20, isDepthAwaited: true }, "loading", false, MAX_ZOOM],
  ["panning while too deep", { zoom: 20, isDepthAwaited: true, wasTooDeep: true }, "tooDeep", false, MAX_ZOOM],
];

test.each(CASES)("%s", (_, changes, state, isVisible, zoomLimit) => {
  expect(judge({ ...WORKING, ...changes })).toMatchObject({
    status: { state },
    isVisible,
    zoomLimit,
  });
});

test("too deep names the zoom to step out to", () => {
  expect(judge({ ...WORKING, zoom: 21 }).status).toEqual({
    state: "tooDeep",
    deepestZoom: 19,
  });
});

test("the message never contradicts the screen, and the limit never lies behind the camera", () => {
  const progress = fc.constantFrom<Progress>("waiting", "done", "failed");
  const zoom = fc.integer({ min: 15, max: MAX_ZOOM });
  const anyStage = fc.record({
    hasPicture: fc.boolean(),
    switching: progress,
    tiles: progress,
    step: progress,
  });
  const anyFacts = fc.record({
    hasKey: fc.boolean(),
    isOnline: fc.boolean(),
    hasProviderFailed: fc.boolean(),
    stage: fc.option(anyStage),
    isLayerRefused: fc.boolean(),
    zoom,
    deepestZoom: zoom,
    isDepthAwaited: fc.boolean(),
    wasTooDeep: fc.boolean(),
  });
  fc.assert(
    fc.property(anyFacts, (facts) => {
      const { status, isVisible, zoomLimit } = judge(facts);
      const mustShow = ["shown", "layerRefused"].includes(status.state);
      const mustHide = ["noKey", "tooDeep", "outOfStep"].includes(status.state);
      expect(isVisible ? mustHide : mustShow).toBe(false);
      expect(zoomLimit).toBeGreaterThanOrEqual(facts.zoom);
    }),
    { numRuns: 3000 },
  );
});
