import {
  CAMERA_AXIS,
  magneticAzimuthDeg,
  TOP_EDGE,
} from "../../../../utils/heading/attitude";

const vector = ([x = 0, y = 0, z = 0]: number[]) => ({ x, y, z });

test.each([
  ["flat, top east", [0, 0, 1], [-20, 0, -45], TOP_EDGE, 90],
  ["flat, top west, in m/s²", [0, 0, 9.8], [20, 0, -45], TOP_EDGE, 270],
  ["flat, south of the equator", [0, 0, 1], [0, -20, 45], TOP_EDGE, 180],
  ["upright, camera north", [0, 1, 0], [0, -45, -20], CAMERA_AXIS, 0],
  ["upright, camera east", [0, 1, 0], [-20, -45, 0], CAMERA_AXIS, 90],
  ["landscape, camera east", [1, 0, 0], [-45, 20, 0], CAMERA_AXIS, 90],
])("%s", (_, up, field, axis, azimuth) => {
  expect(magneticAzimuthDeg(vector(up), vector(field), axis)).toBeCloseTo(
    azimuth,
  );
});

test.each([
  ["a vertical axis", [0, 1, 0], [0, -45, -20]],
  ["a vertical field", [0, 0, 1], [0, 0, -50]],
  ["no field", [0, 0, 1], [0, 0, 0]],
  ["free fall", [0, 0, 0], [0, 20, -45]],
  ["a broken sample", [0, 0, 1], [NaN, 20, -45]],
])("%s has no azimuth", (_, up, field) => {
  expect(magneticAzimuthDeg(vector(up), vector(field), TOP_EDGE)).toBeNull();
});
