import { act, fireEvent, screen } from "expo-router/testing-library";
import type { TestInstance } from "test-renderer";
import { sampleProject } from "../../support/sampleSites";
import { field, mapPage, press, startIn, type, wait } from "../support/phone";

const ancestorsOf = (view: TestInstance | null): TestInstance[] =>
  view ? [...ancestorsOf(view.parent), view] : [];

/** A finger's tap, through React Native's responder negotiation. False if the control never got it. */
async function tap(target: TestInstance, x: number, timestamp: number) {
  const event = {
    target,
    nativeEvent: { pageX: x, pageY: 500, timestamp, touches: [] },
  };
  const path = ancestorsOf(target);
  let isCaptured = false;
  await act(() => {
    isCaptured = path.some(({ props }) =>
      props.onStartShouldSetResponderCapture?.(event),
    );
  });
  if (!isCaptured) await fireEvent.press(target);
  await act(() =>
    path.forEach(({ props }) => props.onTouchEndCapture?.(event)),
  );
  return !isCaptured;
}

const button = (name: string) => screen.getByRole("button", { name });
const cover = () => screen.queryByTestId("tap-cover");
const isLocked = () => mapPage.drawn("site")?.locked;

test("a second tap is ignored by its own time and place, and repeats and screen readers are not", async () => {
  await startIn(sampleProject());
  await tap(button("Unlock"), 300, 1000);
  expect(cover()).toHaveStyle({ left: 270, top: 470, width: 60, height: 60 });
  // The app was busy, and takes up the second tap late.
  await wait(2000);
  expect(cover()).toBeNull();
  await tap(button("Lock"), 315, 1250);
  expect(isLocked()).toBe(false);

  await tap(button("Hide S1"), 360, 1300);
  await press("Show S1");
  expect(mapPage.drawn("site")?.sectors).toHaveLength(3);
  await wait(400);
  await tap(button("Lock"), 360, 1750);
  expect(isLocked()).toBe(true);

  for (const timeMs of [3000, 3100, 3200])
    await tap(button("Zoom in"), 100, timeMs);
  expect(mapPage.heard("zoomBy")).toHaveLength(3);
  await type("S1 azimuth", "15");
  for (const timeMs of [4000, 4100])
    expect(await tap(field("S1 azimuth"), 100, timeMs)).toBe(true);

  await press("Tower");
  await mapPage.says({
    type: "mapTap",
    point: { lat: 1, lon: 2 },
    at: { x: 200, y: 500 },
    sector: null,
    item: null,
  });
  expect(await tap(button("Move anyway"), 205, 9000)).toBe(false);
});
