import { createEditor } from "../../../providers/editorStore";
import { createWorkBackup } from "../../../providers/workBackup";
import { loadUnsavedWork } from "../../../services/storage/unsavedWork";
import { draftFrom } from "../../../utils/editing/newDraft";
import { phoneStore } from "../../doubles/phoneStore";
import { sampleSite } from "../../support/sampleSites";

test("while a note is typed steadily, its copy is never two seconds behind, with fewer writes than keys", async () => {
  jest.useFakeTimers();
  const KEYS_PER_SECOND = 5;
  const editor = createEditor({
    projectId: "p",
    saved: draftFrom(sampleSite()),
  });
  const stop = createWorkBackup(editor).start();
  for (let keys = 1; keys <= 20 * KEYS_PER_SECOND; keys++) {
    const text = "x".repeat(keys);
    editor.edit(
      { type: "enterText", field: "notes", text, units: "m" },
      "notes",
    );
    await jest.advanceTimersByTimeAsync(1000 / KEYS_PER_SECOND);
    const copied = (await loadUnsavedWork("p"))?.changes.notes ?? "";
    expect(keys - copied.length).toBeLessThan(2 * KEYS_PER_SECOND);
  }
  expect(phoneStore.writeCount()).toBeLessThan(20 * KEYS_PER_SECOND);
  stop();
});
