import { screen } from "expo-router/testing-library";
import { LayerPicker } from "../../../components/Map/LayerPicker";
import { sampleProject } from "../../support/sampleSites";
import { field, press, startIn, type } from "../support/phone";

jest.mock("../../../components/Map/LayerPicker", () => ({
  LayerPicker: jest.fn(() => null),
}));

test("a crash on the map screen offers a retry, which finds the unsaved draft", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await startIn(sampleProject());
  await type("S1 azimuth", "33");
  jest.mocked(LayerPicker).mockImplementation(() => {
    throw new Error("Broken on purpose");
  });
  await press("Map layers");
  expect(screen.getByText("This screen stopped")).toBeOnTheScreen();

  jest.mocked(LayerPicker).mockReset();
  await press("Try again");
  expect(field("S1 azimuth")).toHaveDisplayValue("33.0");
});
