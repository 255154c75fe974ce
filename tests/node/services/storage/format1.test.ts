import { loadLastView } from "../../../../services/storage/lastView";
import {
  listProjects,
  openProject,
} from "../../../../services/storage/projects";
import { loadSettings } from "../../../../services/storage/settings";
import {
  listUnsavedWork,
  loadUnsavedWork,
} from "../../../../services/storage/unsavedWork";
import { phoneStore } from "../../../doubles/phoneStore";
// What version 1.0.0 stored, and what it read back. Never edit it: every later version must read it.
import { read, stored } from "./format1.json";

test("all that version 1.0.0 stored opens whole, and reading changes nothing", async () => {
  phoneStore.seed(Object.entries(stored));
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
