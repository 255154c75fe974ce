import { act, screen } from "expo-router/testing-library";
import { StyleSheet } from "react-native";
import { wrap360 } from "../../../utils/geo/angles";
import { destination } from "../../../utils/geo/geodesy";
import type { Pose } from "../../support/poses";
import { sampleMarker, sampleProject } from "../../support/sampleSites";
import { location } from "../../doubles/location";
import { LANDSCAPE, PORTRAIT, rotate, wait } from "./phone";
import { sensors, type SampleOptions } from "../../doubles/sensors";

const sample = sampleProject();

/** S1 points at 100°, and the gate is 111 m north of the tower. */
export const SITE = sampleProject({
  sectors: { ...sample.sectors, S1: { ...sample.sectors.S1, azimuthDeg: 100 } },
  markers: [sampleMarker({ ...sample.centre, lat: sample.centre.lat + 0.001 })],
});

export const SPIRE = sampleMarker({
  ...destination(SITE.centre, 35, 449),
  id: "spire",
  type: "landmark",
  label: "Church spire",
});

/** A pull to the west, which adds 12° to every heading. */
export const STEEL = { sidewaysUT: -20 * Math.tan((12 * Math.PI) / 180) };

export const ORIENTATIONS = [
  { name: "portrait", size: PORTRAIT, rotation: 0 },
  { name: "landscape", size: LANDSCAPE, rotation: 90 },
] as const;

export async function turnScreen({
  size,
  rotation,
}: (typeof ORIENTATIONS)[number]) {
  await rotate(size);
  await act(() => sensors.rotateScreen(rotation));
}

/** Where the platform's own compass last saw the top edge of a flat phone point. */
let topEdgeDeg = 0;

export const reportNorth = (accuracy = 3) =>
  act(() => location.north(topEdgeDeg, accuracy));

/** A fix at the tower, and the platform's one word on north. */
export async function findNorth() {
  await act(() => location.fix(SITE.centre));
  await wait();
  await reportNorth();
}

/** Holds a true heading, at 5 Hz, until the turn to it has left the stability window. */
export async function hold(
  trueDeg: number,
  options: Omit<Pose, "magneticDeg"> & SampleOptions = {},
) {
  const pose = {
    magneticDeg: trueDeg - location.declinationDeg,
    rollDeg: sensors.rotation,
    ...options,
  };
  topEdgeDeg = wrap360(pose.magneticDeg - pose.rollDeg);
  for (let count = 0; count < 12; count++) {
    await wait(200);
    await act(() => sensors.sample(pose, options));
  }
}

export const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

export const styleOf = (testID: string) =>
  StyleSheet.flatten(
    screen.getByTestId(testID, { includeHiddenElements: true }).props.style,
  );

export const bannerColour = () => styleOf("guidance").backgroundColor;
