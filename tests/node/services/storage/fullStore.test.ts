import {
  deleteProject,
  listProjects,
  openProject,
  saveProject,
  undeleteProject,
} from "../../../../services/storage/projects";
import {
  discardUnsavedWork,
  loadUnsavedWork,
  unsavedWorkWriter,
} from "../../../../services/storage/unsavedWork";
import { applyEdit, type Edit } from "../../../../utils/editing/edits";
import { draftFrom } from "../../../../utils/editing/newDraft";
import { FAULTS, phoneStore } from "../../../doubles/phoneStore";
import { reinstallApp, restartApp } from "../../../support/appLife";
import { sampleProject, storedEntries } from "../../../support/sampleSites";

const PROJECT = sampleProject({ id: "a" });
const SAVED = draftFrom(PROJECT);
const TOWERS = ["towerCache", "t".repeat(30_000)] as const;

/** Its notes, its markers and its footprints each take more than 3,000 characters. */
const DRAFT = Array.from({ length: 60 }, (_, n): Edit[] => [
  {
    type: "addMarker",
    id: `m${n}`,
    markerType: "gate",
    point: { lat: 1, lon: n },
  },
  ...[1, 2, 3].map((lat): Edit => ({
    type: "addCorner",
    point: { lat, lon: n },
  })),
  { type: "closeOutline", id: `f${n}` },
])
  .flat()
  .reduce(applyEdit, { ...SAVED, notes: "note ".repeat(900) });
const { notes, markers, footprints } = DRAFT;
const CHANGES = { notes, markers, footprints };

const save = () => saveProject("a", { ...PROJECT, ...CHANGES });
const backUp = () => unsavedWorkWriter("a")(SAVED, DRAFT);

function install() {
  reinstallApp();
  phoneStore.seed(storedEntries(PROJECT));
}

beforeEach(install);

test("seven failed saves use no room, wherever they stop", async () => {
  const before = phoneStore.contents();
  await save();
  const needed = phoneStore.size();
  for (const room of [0, needed - 300, needed - 30]) {
    install();
    phoneStore.leaveRoom(room);
    for (let attempt = 0; attempt < 7; attempt++) {
      await expect(
        saveProject("new", { ...PROJECT, ...CHANGES }),
      ).rejects.toThrow("Free some space");
      expect(phoneStore.contents()).toEqual(before);
    }
  }
});

test("parts that no record names do not survive a start", async () => {
  const before = phoneStore.contents();
  phoneStore.seed([
    ["revision:a:stray:markers", "[]"],
    ["revision:gone:stray:markers", "[]"],
    ["unsaved:a:stray:notes", '""'],
  ]);
  phoneStore.leaveRoom(0);
  await listProjects();
  expect(phoneStore.contents()).toEqual(before);
});

test.each([
  ["save", save],
  ["copy of unsaved work", backUp],
])("a %s takes the room of orphans and the tower cache", async (_, write) => {
  await listProjects();
  phoneStore.seed([
    ["towerCache", "t".repeat(10_000)],
    ["revision:gone:stray:markers", "m".repeat(10_000)],
  ]);
  phoneStore.leaveRoom(0);
  await write();
  restartApp();
  expect({
    ...(await openProject("a")),
    ...(await loadUnsavedWork("a"))?.changes,
  }).toMatchObject(CHANGES);
});

test("a save takes over the unsaved copy's parts, and spares the tower cache", async () => {
  phoneStore.seed([TOWERS]);
  await backUp();
  phoneStore.leaveRoom(2000);
  await save();
  await discardUnsavedWork("a");
  restartApp();
  await listProjects();
  expect(await openProject("a")).toMatchObject(CHANGES);

  phoneStore.leaveRoom(Infinity);
  await save();
  expect(
    Object.keys(phoneStore.contents())
      .map((key) => key.split(":")[0])
      .sort(),
  ).toEqual(["project", ...Array(4).fill("revision"), "towerCache"]);
});

test.each(FAULTS)(
  "no work is lost when such a save's writes are %s",
  async (fault) => {
    for (let nth = 1; nth <= 8; nth++) {
      install();
      await backUp();
      phoneStore.leaveRoom(2000);
      phoneStore.failWrite(nth, fault, Infinity);
      await save().catch(() => {});
      restartApp();
      await listProjects();
      expect(await openProject("a")).not.toBeNull();
      expect((await loadUnsavedWork("a"))?.changes).toMatchObject(CHANGES);
    }
  },
);

test("an undone delete puts back every key, and can be tried again when there is room", async () => {
  await backUp();
  const before = phoneStore.contents();
  const removed = await deleteProject("a");
  phoneStore.leaveRoom(100);
  await expect(undeleteProject(removed)).rejects.toThrow("Free some space");
  expect(phoneStore.contents()).toEqual({});

  phoneStore.leaveRoom(Infinity);
  await undeleteProject(removed);
  expect(phoneStore.contents()).toEqual(before);
  expect((await saveProject("b", PROJECT)).name).toBe("Ridge Road (2)");
});
