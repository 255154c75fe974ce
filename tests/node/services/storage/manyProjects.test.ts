import { range, sortBy } from "es-toolkit";
import * as fc from "fast-check";
import {
  addProjects,
  readAllProjects,
} from "../../../../services/storage/manyProjects";
import {
  listProjects,
  saveProject,
} from "../../../../services/storage/projects";
import { unsavedWorkWriter } from "../../../../services/storage/unsavedWork";
import type { Project } from "../../../../types/project";
import { draftFrom } from "../../../../utils/editing/newDraft";
import {
  encodeProjectFile,
  readProjectFiles,
} from "../../../../utils/export/projectFile";
import { FAULTS, phoneStore } from "../../../doubles/phoneStore";
import { reinstallApp, restartApp } from "../../../support/appLife";
import { named, readable } from "../../../support/archives";
import {
  anySite,
  sampleProject,
  sampleSite,
  storedEntries,
} from "../../../support/sampleSites";

const project = (id: string, overrides: Partial<Project> = {}) =>
  sampleProject({ id, name: id.toUpperCase(), ...overrides });

function install(...projects: Project[]) {
  reinstallApp();
  phoneStore.seed(projects.flatMap(storedEntries));
}

const stored = async () => sortBy((await readAllProjects()).projects, ["id"]);
const namesOf = (projects: Project[]) => projects.map(({ name }) => name);

test("any projects pass through a file to another phone unchanged, and a second import adds nothing", () =>
  fc.assert(
    fc.asyncProperty(fc.array(anySite, { maxLength: 4 }), async (sites) => {
      install();
      for (const [n, site] of sites.entries()) await saveProject(`p${n}`, site);
      const before = await stored();
      const file = readable(named("a.json", await encodeProjectFile(before)));
      install();
      await addProjects(await readProjectFiles([file]));
      expect(await addProjects(await readProjectFiles([file]))).toEqual([]);
      restartApp();
      expect(await stored()).toEqual(before);
    }),
    { numRuns: 40 },
  ));

test("a project that differs comes in beside its namesake, once", async () => {
  const name = "x".repeat(80);
  install(project("a"), project("b"), project("long", { name }));
  const before = phoneStore.contents();
  const incoming = [
    project("a", { notes: "changed" }),
    project("b", { updatedAt: "2026-04-01T00:00:00.000Z" }),
    project("other", { name: "A (2)", notes: "another" }),
    project("long", { name, notes: "changed" }),
  ];
  expect(namesOf(await addProjects([...incoming, ...incoming]))).toEqual([
    "A (3)",
    "A (2)",
    `${name.slice(4)} (2)`,
  ]);
  expect(await addProjects(incoming)).toEqual([]);
  expect(phoneStore.contents()).toMatchObject(before);
  expect((await saveProject("new", sampleSite({ name: "A" }))).name).toBe(
    "A (4)",
  );
});

test("twins that differ only in their suffix both come in", async () => {
  install();
  const twins = [project("a"), project("b", { name: "A (2)" })];
  expect(await addProjects(twins)).toEqual(twins);
  expect(await addProjects(twins)).toEqual([]);
});

test("unreadable projects and unsaved work are left alone, and an export names the unreadable", async () => {
  install(project("damaged"), project("edited"));
  phoneStore.seed([
    ["revision:damaged:seeded:markers", "[{"],
    ["project:newer", '{"format":99,"name":"NEWER"}'],
  ]);
  const saved = draftFrom(sampleSite());
  for (const id of ["edited", "unsaved"])
    await unsavedWorkWriter(id)(saved, { ...saved, notes: "typed" });
  const before = phoneStore.contents();

  const ids = ["damaged", "newer", "edited", "unsaved"];
  const added = await addProjects(ids.map((id) => project(id)));
  expect(namesOf(added)).toEqual(["DAMAGED (2)", "NEWER (2)", "UNSAVED"]);
  expect(added.filter(({ id }) => ids.includes(id))).toEqual([]);
  const { projects, unreadable } = await readAllProjects();
  expect(projects).toHaveLength(4);
  expect(unreadable.map(({ name }) => name)).toEqual(["NEWER", "DAMAGED"]);
  expect(phoneStore.contents()).toMatchObject(before);
});

describe("an import that goes wrong", () => {
  const OLD = project("a");
  const INCOMING = ["a", "b", "c"].map((id) =>
    project(id, { notes: "long ".repeat(400) }),
  );
  const WRITES = range(1, INCOMING.length * 5 + 1);

  test.each(FAULTS)("changes nothing when any write is %s", async (fault) => {
    for (const write of WRITES) {
      install(OLD);
      const before = phoneStore.contents();
      phoneStore.failWrite(write, fault);
      await expect(addProjects(INCOMING)).rejects.toThrow(/^The phone/);
      if (fault !== "killed") expect(phoneStore.contents()).toEqual(before);
      restartApp();
      await listProjects();
      expect(phoneStore.contents()).toEqual(before);
    }
    install(OLD);
    await addProjects(INCOMING);
    expect(phoneStore.writeCount()).toBe(WRITES.length);
  });

  test("says so if it cannot be undone either, and the next adds the rest", async () => {
    install(OLD);
    phoneStore.failWrite(WRITES.length, "refused", 2);
    await expect(addProjects(INCOMING)).rejects.toThrow("only some");
    restartApp();
    expect(namesOf(await addProjects(INCOMING))).toEqual(["C"]);
    expect(await stored()).toHaveLength(4);
  });

  test("changes nothing when the store fills up, or on Cancel", async () => {
    const many = range(250).map((n) => project(`p${n}`));
    install(OLD);
    const before = phoneStore.contents();
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = () => phoneStore.writeCount() > 0 && controller.abort();
    await expect(addProjects(many, { signal, onProgress })).rejects.toThrow(
      "aborted",
    );
    expect(phoneStore.contents()).toEqual(before);

    phoneStore.leaveRoom(150_000);
    await expect(addProjects(many)).rejects.toThrow("none was added");
    expect(phoneStore.contents()).toEqual(before);
  });
});
