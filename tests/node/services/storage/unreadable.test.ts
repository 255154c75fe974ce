import { reinstallApp } from "../../../support/appLife";
import { phoneStore } from "../../../doubles/phoneStore";
import {
  sampleProject,
  sampleSite,
  storedEntries,
} from "../../../support/sampleSites";
import {
  deleteProject,
  duplicateProject,
  listProjects,
  openProject,
  renameProject,
  saveProject,
} from "../../../../services/storage/projects";

beforeEach(reinstallApp);

const SOUND = sampleProject({ id: "sound", name: "Sound" });
const RECORD = "project:bad";
const MARKERS = "revision:bad:seeded:markers";
const TOO_LARGE = `[${" ".repeat(2_000_000)}]`;

/** Jest takes minutes to print a difference that includes a value of 2 MB. */
const digest = (contents: Record<string, string | null>) =>
  Object.entries(contents).map(([key, value]) => [key, value?.slice(0, 2000)]);

function installWith(key: string, value: string | null) {
  const entries = new Map(storedEntries(sampleProject({ id: "bad" })));
  if (value === null) entries.delete(key);
  else entries.set(key, value);
  phoneStore.seed([...entries, ...storedEntries(SOUND)]);
  return Object.fromEntries(entries);
}

test.each([
  ['{"format":99,"name":"Next"}', "Next", "newer"],
  ['{"format":99}', null, "newer"],
  ['{"format":1,"name":"Half"}', "Half", "damaged"],
  ['{"format":1,"na', null, "damaged"],
  ["", null, "damaged"],
])("the record %j is listed as unreadable", async (text, name, reason) => {
  installWith(RECORD, text);
  expect(await listProjects()).toEqual({
    projects: [expect.objectContaining({ id: "sound" })],
    unreadable: [{ id: "bad", name, reason }],
  });
});

test.each([
  ["a newer record", RECORD, '{"format":99}', "newer version"],
  ["a cut record", RECORD, '{"format":1,"na', "damaged"],
  ["a record too large to read", RECORD, TOO_LARGE, "damaged"],
  ["a cut part", MARKERS, '[{"id":', "damaged"],
  ["a missing part", MARKERS, null, "damaged"],
  ["a part too large to read", MARKERS, TOO_LARGE, "damaged"],
])("%s is left untouched until it is deleted", async (_, key, value, why) => {
  const stored = installWith(key, value);
  await expect(openProject("bad")).rejects.toThrow(why);
  await expect(saveProject("bad", sampleSite())).rejects.toThrow(why);
  await expect(renameProject("bad", "Other")).rejects.toThrow(why);
  await expect(duplicateProject("bad")).rejects.toThrow(why);

  expect(await openProject("sound")).toEqual(SOUND);
  await saveProject("sound", SOUND);
  await deleteProject("sound");
  expect(digest(phoneStore.contents())).toEqual(digest(stored));

  await deleteProject("bad");
  expect(phoneStore.contents()).toEqual({});
});

test("an unreadable project keeps its name", async () => {
  installWith(RECORD, '{"format":99,"name":"Next"}');
  expect((await renameProject("sound", "Next")).name).toBe("Next (2)");
});
