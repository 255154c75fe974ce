import { sampleSite } from "../../support/sampleSites";
import { DEFAULT_SETTINGS } from "../../../types/settings";
import { draftFrom, newDraft } from "../../../utils/editing/newDraft";
import { drawnSectors } from "../../../utils/editing/sectorAim";
import { hasUnsavedChanges } from "../../../providers/editorState";
import { createEditor, type Editor } from "../../../providers/editorStore";

function savedSite() {
  const editor = createEditor({
    projectId: "p",
    saved: draftFrom(sampleSite()),
  });
  editor.setLocked(false);
  return editor;
}
const newSite = () =>
  createEditor({ projectId: "p", saved: newDraft(DEFAULT_SETTINGS) });
const azimuths = (editor: Editor) =>
  drawnSectors(editor.draft()).map(({ azimuthDeg }) => azimuthDeg);
const isUnsaved = (editor: Editor) =>
  hasUnsavedChanges(editor.store.getState());

function typeAzimuth(editor: Editor, ...texts: string[]) {
  for (const text of texts)
    editor.edit(
      { type: "enterText", field: "S1.azimuthDeg", text, units: "m" },
      "S1",
    );
  editor.closeStep();
}

test("one field's typing is one step, invalid text included", () => {
  const editor = savedSite();
  typeAzimuth(editor, "1", "15");
  typeAzimuth(editor, "4", "40", "400");
  expect(azimuths(editor)).toEqual([120, 240]);
  editor.undo();
  expect(azimuths(editor)).toEqual([15, 120, 240]);
  editor.undo();
  expect(isUnsaved(editor)).toBe(false);
  editor.redo();
  editor.redo();
  expect(editor.draft().invalid["S1.azimuthDeg"]?.text).toBe("400");
});

test("a cancelled drag leaves no step, and keeps what could be redone", () => {
  const editor = savedSite();
  typeAzimuth(editor, "15");
  editor.undo();
  editor.drag("move", { type: "aimSector", label: "S2", azimuthDeg: 130 });
  editor.drag("cancel", { type: "aimSector", label: "S2", azimuthDeg: 120 });
  expect(isUnsaved(editor)).toBe(false);
  editor.redo();
  expect(azimuths(editor)).toEqual([15, 120, 240]);
});

test("even spacing wraps across north", () => {
  const editor = savedSite();
  typeAzimuth(editor, "300.1");
  editor.edit({ type: "spaceEvenly" });
  expect(azimuths(editor)).toEqual([300.1, 60.1, 180.1]);
});

test("undo keeps the name given at the first save, and asks for a tower again when none is left", () => {
  const editor = newSite();
  editor.placeTower({ lat: 1, lon: 2 });
  editor.markSaved(editor.draft(), "Depot");
  expect(isUnsaved(editor)).toBe(false);
  editor.undo();
  expect(editor.draft()).toMatchObject({ name: "Depot", centre: null });
  expect(editor.store.getState().mode).toEqual({ kind: "placeTower" });
  editor.redo();
  expect(isUnsaved(editor)).toBe(false);
  expect(editor.store.getState().mode).toEqual({ kind: "idle" });
});

test("an edit made while a save is under way stays unsaved", () => {
  const editor = savedSite();
  const written = editor.draft();
  typeAzimuth(editor, "15");
  editor.markSaved(written, written.name);
  expect(isUnsaved(editor)).toBe(true);
  expect(azimuths(editor)[0]).toBe(15);
});

test("a site that is back to what was saved has no unsaved changes", () => {
  const editor = savedSite();
  const typeLength = (units: "m" | "ft", ...texts: string[]) => {
    for (const text of texts)
      editor.edit(
        { type: "enterText", field: "S1.lineLengthM", text, units },
        "length",
      );
    editor.closeStep();
  };
  typeAzimuth(editor, "", "0");
  typeLength("m", "5", "50", "500");
  typeLength("ft", "1", "16", "164", "1640");
  expect(isUnsaved(editor)).toBe(false);
  expect(editor.store.getState().history.past).toEqual([]);

  typeLength("ft", "1641");
  expect(isUnsaved(editor)).toBe(true);
  typeLength("ft", "1640");
  editor.edit({ type: "toggleSector", label: "S1" });
  expect(isUnsaved(editor)).toBe(true);
  editor.edit({ type: "toggleSector", label: "S1" });
  expect(isUnsaved(editor)).toBe(false);
  editor.undo();
  expect(azimuths(editor)).toEqual([120, 240]);
});

test("the lock holds back a hidden line's turn and cuts a drag short, but lets typing and Undo through", () => {
  const editor = savedSite();
  editor.drag("move", { type: "aimSector", label: "S2", azimuthDeg: 130 });
  editor.setLocked(true);
  editor.drag("end", { type: "aimSector", label: "S2", azimuthDeg: 140 });
  expect(isUnsaved(editor)).toBe(false);

  typeAzimuth(editor, "15");
  editor.edit({ type: "toggleSector", label: "S3" });
  expect(editor.edit({ type: "aimSector", label: "S3", azimuthDeg: 1 })).toBe(
    false,
  );
  editor.dropHeldEdit();
  editor.undo();
  expect(azimuths(editor)).toEqual([15, 120, 240]);
});
