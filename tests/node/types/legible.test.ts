import { listProjects, openProject } from "../../../services/storage/projects";
import {
  loadUnsavedWork,
  unsavedWorkWriter,
} from "../../../services/storage/unsavedWork";
import { enterText } from "../../../utils/editing/draftFields";
import { draftFrom } from "../../../utils/editing/newDraft";
import { markerFormats, siteFormats } from "../../../utils/fields/fieldFormats";
import { readTowerReply } from "../../../utils/towers/overpass";
import { phoneStore } from "../../doubles/phoneStore";
import { reinstallApp } from "../../support/appLife";
import {
  sampleMarker,
  sampleProject,
  storedEntries,
} from "../../support/sampleSites";

const WORKER = "👷🏽‍♀️";

beforeEach(reinstallApp);

test.each([
  "\u200b",
  "\u2060 \u200d",
  "\u202e",
  "\u3164",
  "\u2800",
  "\ufe0f",
  "\u00ad",
  "\0",
  "\u{e0041}",
])("%j alone is no name and no label", (text) => {
  expect(siteFormats.name.read(text)).toEqual({
    problem: "Project name is required",
  });
  expect(markerFormats.label.read(text, "m")).toEqual({ value: "" });
});

test.each([
  ["Hill \u202e21", "Hill 21"],
  ["\u2067\u202bHill", "Hill"],
  ["می\u200cخانه\u200f 2", "می\u200cخانه\u200f 2"],
  [WORKER, WORKER],
])("%j is taken as %j", (text, value) => {
  expect(siteFormats.name.read(text)).toEqual({ value });
  expect(markerFormats.label.read(text, "m")).toEqual({ value });
});

test.each([
  ["Hill \u202e21", "Hill 21", "Hill 21"],
  ["\u202e\u200b", "Unnamed site", ""],
])("%j, already stored, opens as %j", async (text, name, label) => {
  const project = sampleProject({
    id: "a",
    name: text,
    markers: [sampleMarker({ label: text })],
  });
  phoneStore.seed(storedEntries(project));
  await unsavedWorkWriter("a")(draftFrom(sampleProject()), draftFrom(project));
  const shown = { name, markers: [{ label }] };
  expect((await listProjects()).projects).toMatchObject([{ name }]);
  expect(await openProject("a")).toMatchObject(shown);
  expect((await loadUnsavedWork("a"))?.changes).toMatchObject(shown);
});

test("a huge paste is copied in whole emoji", async () => {
  const saved = draftFrom(sampleProject());
  const draft = enterText(saved, "notes", `a${WORKER.repeat(9000)}`, "m");
  await unsavedWorkWriter("a")(saved, draft);
  const { invalid } = (await loadUnsavedWork("a"))!.changes;
  expect(invalid?.notes?.text.replaceAll(WORKER, "")).toBe("a");
});

test("a tower's operator is legible, and clipped in whole emoji", () => {
  const tags = { operator: `\u202e${"a".repeat(58)}${WORKER}` };
  const elements = [{ type: "node", id: 1, lat: 0, lon: 0, tags }];
  expect(readTowerReply({ elements }, "")[0]?.operator).toBe("a".repeat(58));
});
