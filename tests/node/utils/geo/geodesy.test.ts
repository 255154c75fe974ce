import { assert, double, property, record } from "fast-check";
import Reference from "geodesy/latlon-spherical.js";
import type { LatLon } from "../../../../types/geo";
import { wrap180 } from "../../../../utils/geo/angles";
import {
  bearingDeg,
  destination,
  distanceM,
} from "../../../../utils/geo/geodesy";

const between = (min: number, max: number) => double({ min, max, noNaN: true });
const place = record({ lat: between(-89, 89), lon: between(-180, 180) });
const reference = ({ lat, lon }: LatLon) => new Reference(lat, lon);
const RUNS = { numRuns: 2000 };

test("distances agree with the geodesy package", () => {
  assert(
    property(place, place, (a, b) => {
      // The haversine itself is only good to decimetres between antipodes.
      const expected = reference(a).distanceTo(reference(b));
      if (!(expected < 19_900_000)) return;
      expect(distanceM(a, b)).toBeCloseTo(expected, 3);
    }),
    RUNS,
  );
});

test("bearings and destinations agree with the geodesy package", () => {
  assert(
    property(
      place,
      between(0, 360),
      between(10, 2_000_000),
      (from, azimuth, metres) => {
        const expected = reference(from).destinationPoint(metres, azimuth);
        const end = destination(from, azimuth, metres);
        expect(reference(end).distanceTo(expected)).toBeLessThan(0.001);
        expect(Math.abs(end.lon)).toBeLessThanOrEqual(180);

        const bearing = bearingDeg(from, end)!;
        expect(bearing).toBeGreaterThanOrEqual(0);
        expect(bearing).toBeLessThan(360);
        expect(
          wrap180(bearing - reference(from).initialBearingTo(reference(end))),
        ).toBeCloseTo(0, 5);
      },
    ),
    RUNS,
  );
});

test("coincident points have no bearing, on either side of the antimeridian too", () => {
  expect(bearingDeg({ lat: 5, lon: 5 }, { lat: 5, lon: 5 })).toBeNull();
  expect(bearingDeg({ lat: 5, lon: 180 }, { lat: 5, lon: -180 })).toBeNull();
});
