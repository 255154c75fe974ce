import { fireEvent, screen } from "expo-router/testing-library";
import { expectText, findNorth, hold, SITE } from "../support/aiming";
import { open, press, start, type, wait } from "../support/phone";
import { sensors } from "../../doubles/sensors";

async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
  await wait();
}

test("the tab aims at a saved project, and follows its next save", async () => {
  await start(SITE);
  await openTab("Compass");
  await wait();
  await findNorth();
  await hold(90);
  expectText("No target");
  await press("Choose a project");
  await press(SITE.name, "radio");
  await wait();
  expectText("Turn right 10°");

  await openTab("Projects");
  expect(sensors.areRunning()).toBe(false);
  await open(SITE.name);
  await type("S1 azimuth", "70");
  await press("Save");
  await press("Back");
  await openTab("Compass");
  await findNorth();
  await hold(90);
  expectText("Turn left 20°");
});
