import {
  ANDROID_ZOOM,
  formatZoom,
  IOS_ZOOM,
  pinched,
  zoomedIn,
  zoomedOut,
} from "../../../../utils/heading/zoom";

describe.each([
  ["Android", ANDROID_ZOOM, (z: number, max: number) => Math.max(1, z * max)],
  ["iOS", IOS_ZOOM, (z: number, max: number) => max ** z],
])("on %s", (_, scale, factorOf) => {
  test.each([4, 10, 95])(
    "each press is seen, up to a maximum of %s×",
    (max) => {
      let zoom = 0;
      while (zoom < 1) {
        const next = zoomedIn(scale, zoom);
        expect(factorOf(next, max) / factorOf(zoom, max)).toBeGreaterThan(1.19);
        expect(zoomedOut(scale, next)).toBe(zoom);
        zoom = next;
      }
      expect(formatZoom(scale, zoom)).toBe("Max");
      expect(formatZoom(scale, zoomedIn(scale, 0))).toBe("+1");
    },
  );

  test("a pinch stays between 1× and the maximum", () => {
    expect(scale.likelyFactor(pinched(scale, 0, 2))).toBeCloseTo(2);
    expect(pinched(scale, 0.5, 100)).toBe(1);
    expect(formatZoom(scale, pinched(scale, 0.5, 0.01))).toBe("1×");
  });
});
