import * as fc from "fast-check";
import { reinstallApp, restartApp } from "../../../support/appLife";
import { phoneStore } from "../../../doubles/phoneStore";
import {
  anySite,
  sampleFootprint,
  sampleMarker,
  sampleProject,
  sampleSite,
  storedEntries,
} from "../../../support/sampleSites";
import { BLANK_SECTOR, type Site } from "../../../../types/project";
import { newId } from "../../../../utils/newId";
import {
  deleteProject,
  duplicateProject,
  listProjects,
  openProject,
  renameProject,
  saveProject,
} from "../../../../services/storage/projects";

beforeEach(reinstallApp);

const saveNamed = async (id: string, name: string) =>
  (await saveProject(id, sampleSite({ name }))).name;

test("any site comes back exactly after a restart", () =>
  fc.assert(
    fc.asyncProperty(anySite, async (site) => {
      const saved = await saveProject("a", site);
      expect(saved).toMatchObject(site);
      restartApp();
      expect(await openProject("a")).toStrictEqual(saved);
    }),
  ));

test("a project at every limit fits and reopens", async () => {
  const point = { lat: -12.345678901234567, lon: -123.45678901234567 };
  const site = sampleSite({
    name: "x".padEnd(80, "\0"),
    centre: point,
    notes: "📡".repeat(5000),
    markers: Array.from({ length: 500 }, () => ({
      id: newId(),
      type: "generator",
      label: "📡".repeat(40),
      note: "📡".repeat(300),
      ...point,
    })),
    footprints: Array.from({ length: 3333 }, (_, index) => ({
      id: newId(),
      highlighted: false,
      corners: Array(index === 0 ? 4 : 3).fill(point),
    })),
  });
  const saved = await saveProject("a", site);
  restartApp();
  expect(await openProject("a")).toEqual({ ...saved, ...site });
  expect(phoneStore.contents()["project:a"]?.length).toBeLessThan(1024);
});

test("an unknown project opens as null, and cannot be renamed or duplicated", async () => {
  expect(await openProject("a")).toBeNull();
  await expect(renameProject("a", "B")).rejects.toThrow("no longer exists");
  await expect(duplicateProject("a")).rejects.toThrow("no longer exists");
});

test("a save keeps the creation time and moves the project to the top", async () => {
  const old = sampleProject({ id: "a", updatedAt: "2024-01-01T00:00:00.000Z" });
  const later = sampleProject({
    id: "b",
    name: "B",
    updatedAt: "2024-01-02T00:00:00.000Z",
  });
  phoneStore.seed([old, later].flatMap(storedEntries));
  expect((await listProjects()).projects).toMatchObject([
    { id: "b" },
    { id: "a" },
  ]);

  const { createdAt, updatedAt } = await saveProject("a", sampleSite());
  expect(createdAt).toBe(old.createdAt);
  expect((await listProjects()).projects[0]).toEqual({
    id: "a",
    name: old.name,
    centre: old.centre,
    updatedAt,
  });
});

test("the last save is listed first, with its true time, when the clock has been set back", async () => {
  const ahead = sampleProject({
    id: "z",
    updatedAt: "2999-01-01T00:00:00.000Z",
  });
  phoneStore.seed(storedEntries(ahead));
  await saveNamed("b", "B");
  restartApp();
  await saveNamed("c", "C");
  await saveNamed("a", "A");
  const { projects } = await listProjects();
  expect(projects.map(({ id }) => id)).toEqual(["a", "c", "b", "z"]);
  expect(Date.parse(projects[0]!.updatedAt)).toBeLessThanOrEqual(Date.now());
});

test("only a site's own fields are stored", async () => {
  const extra = { invalid: "stray" };
  const { sectors, centre } = sampleSite();
  await saveProject("a", {
    ...sampleSite({
      centre: { ...centre, ...extra },
      sectors: { ...sectors, S1: { ...sectors.S1, ...extra } },
      markers: [{ ...sampleMarker(), ...extra }],
      footprints: [{ ...sampleFootprint(), ...extra }],
    }),
    ...extra,
  });
  expect(JSON.stringify(phoneStore.contents())).not.toContain("stray");
});

test.each<[string, Partial<Site>]>([
  ["name", { name: " " }],
  ["name", { name: "x".repeat(81) }],
  ["notes", { notes: "x".repeat(5001) }],
  ["centre.lat", { centre: { lat: NaN, lon: 0 } }],
  ["lineLengthM", { lineLengthM: Infinity }],
  [
    "sectors.S2.antennaOffset.distanceM",
    {
      sectors: {
        ...sampleSite().sectors,
        S2: {
          ...BLANK_SECTOR,
          antennaOffset: { azimuthDeg: 0, distanceM: 1001 },
        },
      },
    },
  ],
  ["markers", { markers: Array(501).fill(sampleMarker()) }],
  ["footprints.0.corners", { footprints: [sampleFootprint({ corners: [] })] }],
  [
    "footprints",
    {
      footprints: [
        sampleFootprint({ corners: Array(10_001).fill({ lat: 0, lon: 0 }) }),
      ],
    },
  ],
  [
    "markers are too large",
    { markers: Array(500).fill(sampleMarker({ note: "\0".repeat(300) })) },
  ],
])("a save is refused before any write: %s", async (problem, fields) => {
  await expect(saveProject("a", sampleSite(fields))).rejects.toThrow(
    `project's ${problem}`,
  );
  expect(phoneStore.writeCount()).toBe(0);
});

test("names stay unique through saves, renames, deletes and restarts", async () => {
  expect(await saveNamed("a", " Hill ")).toBe("Hill");
  expect(await saveNamed("b", "HILL")).toBe("HILL (2)");
  restartApp();
  expect(await saveNamed("a", "Hill")).toBe("Hill");
  expect((await duplicateProject("a")).name).toBe("Hill (3)");
  await renameProject("a", "Vale");
  expect((await renameProject("b", "hill")).name).toBe("hill");
  await deleteProject("a");
  expect(await saveNamed("c", "Vale")).toBe("Vale");
});

test("a duplicate has the same content and shares no id", async () => {
  const site = sampleSite({
    markers: [sampleMarker()],
    footprints: [sampleFootprint()],
  });
  await saveProject("a", site);
  const copy = await duplicateProject("a");
  await deleteProject("a");
  const otherThan = <Item extends { id: string }>(item: Item) => ({
    ...item,
    id: expect.not.stringContaining(item.id),
  });
  expect(await openProject(copy.id)).toMatchObject({
    ...site,
    name: "Ridge Road (2)",
    markers: site.markers.map(otherThan),
    footprints: site.footprints.map(otherThan),
  });
});

test("calls made together run one after another", async () => {
  const [, , opened, other] = await Promise.all([
    saveProject("a", sampleSite({ notes: "first" })),
    saveProject("a", sampleSite({ notes: "second" })),
    openProject("a"),
    saveProject("b", sampleSite()),
  ]);
  expect(opened?.notes).toBe("second");
  expect(other.name).toBe("Ridge Road (2)");
  expect(Object.keys(phoneStore.contents())).toHaveLength(10);
});

test("the list reads records only, and a save reads no other project", async () => {
  const ids = Array.from({ length: 450 }, (_, index) => `p${index}`);
  phoneStore.seed(
    ids.flatMap((id) => storedEntries(sampleProject({ id, name: id }))),
  );
  expect((await listProjects()).projects).toHaveLength(450);
  expect(phoneStore.keysRead()).toEqual(ids.map((id) => `project:${id}`));

  expect(await saveNamed("p0", "p449")).toBe("p449 (2)");
  const readForSave = phoneStore.keysRead().slice(450);
  expect(new Set(readForSave.map((key) => key.split(":")[1]))).toEqual(
    new Set(["p0"]),
  );
});
