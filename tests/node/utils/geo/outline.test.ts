import { destination } from "../../../../utils/geo/geodesy";
import { enclosesArea, tappedCorner } from "../../../../utils/geo/outline";

describe.each([
  { lat: 39.7, lon: -105 },
  { lat: -75, lon: 179.99999 },
])("at $lat, $lon", (origin) => {
  const at = (east: number, north: number) =>
    destination(destination(origin, 90, east), 0, north);
  const shape = (...metres: [number, number][]) =>
    metres.map(([east, north]) => at(east, north));

  test.each([
    ["one spot", false, shape([0, 0], [0, 0], [0, 0])],
    ["one line", false, shape([0, 0], [30, 40], [90, 120])],
    ["a long line that wavers", false, shape([0, 0], [200, 0.3], [400, 0])],
    ["out and back", false, shape([0, 0], [20, 0], [20, 20], [20, 0])],
    ["a cabinet", true, shape([0, 0], [0.6, 0], [0.6, 0.4], [0, 0.4])],
    ["a long wall", true, shape([0, 0], [100, 0], [100, 0.5], [0, 0.5])],
    ["crossed edges", true, shape([0, 0], [20, 0], [0, 20], [20, 20])],
  ])("%s encloses an area: %s", (_, expected, corners) => {
    expect(enclosesArea(corners)).toBe(expected);
  });

  test("a tap beside a corner is on it, until the map is zoomed in", () => {
    const corners = shape([0, 0], [50, 0]);
    expect(tappedCorner(corners, at(52, 2), 17)).toBe(1);
    expect(tappedCorner(corners, at(52, 2), 20)).toBe(-1);
  });
});
