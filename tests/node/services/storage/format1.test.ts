import { loadLastView } from "../../../../services/storage/lastView";
import {
  listProjects,
  openProject,
  saveProject,
} from "../../../../services/storage/projects";
import { loadSettings } from "../../../../services/storage/settings";
import {
  listUnsavedWork,
  loadUnsavedWork,
  unsavedWorkWriter,
} from "../../../../services/storage/unsavedWork";
import { draftFrom } from "../../../../utils/editing/newDraft";
import { phoneStore } from "../../../doubles/phoneStore";
import { reinstallApp, restartApp } from "../../../support/appLife";
// What version 1.0.0 stored, and what it read back. Never edit it: every later version must read it.
import { read, stored } from "./format1.json";

beforeEach(() => {
  reinstallApp();
  phoneStore.seed(Object.entries(stored));
});

test("all that version 1.0.0 stored opens whole, and reading changes nothing", async () => {
  expect(await listProjects()).toMatchObject({
    projects: [{ id: "ridge", name: 'Ridge "North" 📡' }],
    unreadable: [],
  });
  expect(await listUnsavedWork()).toEqual(["ridge", "unnamed"]);
  expect({
    project: await openProject("ridge"),
    work: await loadUnsavedWork("ridge"),
    unnamedWork: await loadUnsavedWork("unnamed"),
    settings: await loadSettings(),
    lastView: await loadLastView(),
  }).toMatchObject(read);
  expect(phoneStore.contents()).toEqual(stored);
});

test("its antennas stand at the pin, saved or not, and can be moved and stored", async () => {
  const saved = draftFrom((await openProject("ridge"))!);
  const restored = { ...saved, ...(await loadUnsavedWork("ridge"))?.changes };
  for (const { sectors } of [saved, restored])
    expect(
      Object.values(sectors).map((sector) => sector.antennaOffset),
    ).toEqual([null, null, null]);

  const antennaOffset = { azimuthDeg: 12.3456789, distanceM: 15.0123456 };
  const S1 = { ...restored.sectors.S1, antennaOffset };
  const draft = { ...restored, sectors: { ...restored.sectors, S1 } };
  await unsavedWorkWriter("ridge")(saved, draft);
  restartApp();
  expect({ ...saved, ...(await loadUnsavedWork("ridge"))?.changes }).toEqual(
    draft,
  );

  await saveProject("ridge", { ...draft, centre: draft.centre! });
  restartApp();
  expect((await openProject("ridge"))?.sectors).toEqual(draft.sectors);
});
