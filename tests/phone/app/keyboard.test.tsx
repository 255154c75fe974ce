import { act } from "expo-router/testing-library";
import { focus } from "../../doubles/textInput";
import { sampleProject } from "../../support/sampleSites";
import {
  field,
  keyboard,
  LANDSCAPE,
  mapPage,
  open,
  press,
  restart,
  rotate,
  search,
  start,
  startIn,
  tapField,
  type,
} from "../support/phone";

const TOWER = { lat: 55.78, lon: 37.55 };
const BY_NEXT = Object.entries({
  "S1 azimuth": "10",
  "S1 beamwidth": "65",
  "S1 length": "400",
  "S2 azimuth": "145",
  "S2 beamwidth": "33",
  "S2 length": "600",
  "S3 azimuth": "260",
  "S3 beamwidth": "90",
  "S3 length": "800",
});
const focusedName = () => focus.field()?.props["aria-label"];

test("all nine sector fields are typed by Next under one keyboard, saved and reopened", async () => {
  await start();
  await press("New project");
  await mapPage.start();
  await mapPage.says({
    type: "mapTap",
    point: TOWER,
    sector: null,
    item: null,
  });
  await tapField("S1 azimuth");
  for (const [name, text] of BY_NEXT) {
    expect(focusedName()).toBe(name);
    expect(field(name)).toBeVisible();
    await type(name, text);
    await press(name === "S3 length" ? "Done" : "Next");
  }
  expect(focus.field()).toBeNull();
  await press("Save");
  await type("Project name", "Depot roof");
  await press("Save");

  await restart();
  await open("Depot roof");
  for (const [name, text] of BY_NEXT)
    expect(field(name)).toHaveDisplayValue(new RegExp(`^${text}(\\.0)?$`));
  expect(mapPage.drawn("site")).toMatchObject({
    centre: TOWER,
    sectors: [10, 145, 260].map((azimuthDeg) => ({ azimuthDeg })),
  });
});

test.each(["focus", "keyboard"] as const)(
  "no field is hidden for the one typed in before it, when the %s is reported first",
  async (first) => {
    await startIn(sampleProject());
    await tapField("Search", first);
    await search("55.78, 37.55");
    await act(focus.drop);
    await tapField("S2 azimuth", first);
    expect(field("S2 azimuth")).toBeVisible();
    await press("Done");

    await rotate(LANDSCAPE);
    await tapField("Search", first);
    expect(field("Search")).toBeVisible();
  },
);

test("a field that keeps the focus while its keyboard is away has Next when it returns", async () => {
  await startIn(sampleProject());
  await tapField("S1 azimuth");
  await keyboard("Hide");
  await keyboard("Show");
  await press("Next");
  expect(focusedName()).toBe("S1 beamwidth");
});
