import { reinstallApp, restartApp } from "../../../support/appLife";
import { FAULTS, phoneStore, type Fault } from "../../../doubles/phoneStore";
import {
  sampleFootprint,
  sampleMarker,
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

// Every part differs, and the notes and markers cross iOS's 1,024-character line in opposite ways.
const OLD = sampleProject({ id: "a", notes: "old ".repeat(500) });
const BYSTANDER = sampleProject({ id: "ab", name: "Bystander" });
const EDITED = sampleSite({
  name: "Edited",
  sectors: { ...OLD.sectors, S1: OLD.sectors.S2 },
  markers: Array(20).fill(sampleMarker()),
  footprints: [sampleFootprint()],
});

const CHANGES = {
  "first save": () => saveProject("new", EDITED),
  save: () => saveProject("a", EDITED),
  rename: () => renameProject("a", "Renamed"),
  duplicate: () => duplicateProject("a"),
  delete: () => deleteProject("a"),
};

function install() {
  reinstallApp();
  phoneStore.seed([OLD, BYSTANDER].flatMap(storedEntries));
}

/** Every project's content after a restart, without what differs from run to run. */
async function sitesAfterRestart() {
  restartApp();
  const { projects, unreadable } = await listProjects();
  expect(unreadable).toEqual([]);
  const opened = await Promise.all(projects.map(({ id }) => openProject(id)));
  return opened
    .map((project) =>
      JSON.stringify({ ...project, id: 0, createdAt: 0, updatedAt: 0 }),
    )
    .sort();
}

const succeeds = (change: () => Promise<unknown>) =>
  change().then(
    () => true,
    (error: Error) => {
      expect(error.message).toMatch(/^The phone could not/);
      return false;
    },
  );

describe.each(Object.entries(CHANGES))("%s", (_, change) => {
  let before: string[];
  let after: string[];
  let writes: number[];

  beforeAll(async () => {
    install();
    before = await sitesAfterRestart();
    await change();
    writes = Array.from({ length: phoneStore.writeCount() }, (_, n) => n + 1);
    after = await sitesAfterRestart();
    expect(after).not.toEqual(before);
  });

  function failAt(write: number, fault: Fault) {
    install();
    phoneStore.failWrite(write, fault);
    return succeeds(change);
  }

  test.each(FAULTS)("is all or nothing when a write is %s", async (fault) => {
    for (const write of writes) {
      const succeeded = await failAt(write, fault);
      expect(await sitesAfterRestart()).toEqual(succeeded ? after : before);
    }
  });

  test("is whole when its failed write is flushed later", async () => {
    for (const write of writes) {
      await failAt(write, "unflushed");
      await saveProject(BYSTANDER.id, BYSTANDER);
      expect([before, after]).toContainEqual(await sitesAfterRestart());
    }
  });

  test.each(FAULTS)(
    "leaves no stray key after a write is %s and the next save",
    async (fault) => {
      for (const write of writes) {
        await failAt(write, fault);
        restartApp();
        await saveProject(BYSTANDER.id, BYSTANDER);
        const sites = await sitesAfterRestart();
        expect(Object.keys(phoneStore.contents())).toHaveLength(
          5 * sites.length,
        );
      }
    },
  );
});

test("a retry that fails too still leaves one whole version", async () => {
  install();
  const before = await sitesAfterRestart();
  await CHANGES.save();
  const writeCount = phoneStore.writeCount();
  const after = await sitesAfterRestart();
  for (let first = 1; first <= writeCount; first++) {
    for (let second = 1; second <= writeCount; second++) {
      install();
      phoneStore.failWrite(first, "unflushed");
      await succeeds(CHANGES.save);
      phoneStore.failWrite(second, "killed");
      await succeeds(CHANGES.save);
      expect([before, after]).toContainEqual(await sitesAfterRestart());
    }
  }
});

test("a delete also removes what a killed save left, and nothing else", async () => {
  install();
  await listProjects();
  phoneStore.seed([["revision:a:stray:markers", "[]"]]);
  await deleteProject("a");
  expect(phoneStore.contents()).toEqual(
    Object.fromEntries(storedEntries(BYSTANDER)),
  );
});

test("while a failed save may still reach the disk, its name stays taken and the old version whole", async () => {
  for (const isFlushed of [false, true]) {
    install();
    phoneStore.failWrite(5, "unflushed", Infinity);
    await expect(CHANGES.save()).rejects.toThrow("could not store");
    await listProjects();
    if (isFlushed) {
      phoneStore.failWrite(Infinity);
      expect((await saveProject("new", EDITED)).name).toBe("Edited (2)");
    }
    restartApp();
    expect(await openProject("a")).toMatchObject(isFlushed ? EDITED : OLD);
  }
});
