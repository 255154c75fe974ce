import { curveThrough } from "../../../../map-page/geometry/curve";

const window = { x: 0, y: 0, width: 400, height: 800 };

function unitCircle() {
  const pointAt = jest.fn((share: number) => ({
    x: Math.cos(2 * Math.PI * share),
    y: Math.sin(2 * Math.PI * share),
  }));
  return { pointAt, curve: curveThrough(pointAt) };
}

/** Puts the rim, a radian round from the start, in the middle of the window. */
const toolTransformAt = (scale: number) => ({
  origin: { x: 200 - scale * Math.cos(1), y: 400 - scale * Math.sin(1) },
  scale,
  window,
});

test.each([100, 10_000, 1_000_000])(
  "a circle of %d px takes few vertices, and is exact where it shows",
  (scale) => {
    const transform = toolTransformAt(scale);
    const line = unitCircle().curve(transform);
    const next = line.findIndex(({ x }) => x < 200);
    const [from, to] = [line[next - 1]!, line[next]!];
    const radius = Math.hypot(
      (from.x + to.x) / 2 - transform.origin.x,
      (from.y + to.y) / 2 - transform.origin.y,
    );
    expect(scale - radius).toBeLessThanOrEqual(0.1);
    expect(line.length).toBeLessThan(140);
  },
);

test("a second frame works out no point again", () => {
  const { curve, pointAt } = unitCircle();
  curve(toolTransformAt(5000));
  pointAt.mockClear();
  curve(toolTransformAt(5000));
  expect(pointAt).not.toHaveBeenCalled();
});
