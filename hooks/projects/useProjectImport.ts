import { useQueryClient } from "@tanstack/react-query";
import { withPickedFiles } from "../../services/files/picker";
import { addProjects } from "../../services/storage/manyProjects";
import { toasts } from "../../services/toasts";
import type { ReadableFile } from "../../types/files";
import { readProjectFiles } from "../../utils/export/projectFile";
import { stageOf, type Progress } from "../../utils/inBatches";
import { LIST_KEY } from "./useProjects";
import { describeProjects, useTransfer, type Report } from "./useTransfer";

async function importFiles(
  files: ReadableFile[],
  progress: Progress,
): Promise<Report> {
  // Undoing a delete would overwrite the same project from the file.
  toasts.withdrawAction();
  progress.onProgress?.(0);
  const incoming = await readProjectFiles(files, stageOf(progress, 0, 2));
  const added = await addProjects(incoming, stageOf(progress, 1, 2));
  const skipped = incoming.length - added.length;
  const title =
    added.length > 0 ? `Imported ${describeProjects(added)}` : "Nothing new";
  if (skipped === 0) return { title };
  const count =
    skipped === 1
      ? "1 project was"
      : `${skipped.toLocaleString("en-US")} projects were`;
  return { title, text: `${count} already here, unchanged.` };
}

/** Gives the action that opens the picker, and adds the projects in what the user picks. */
export function useProjectImport() {
  const client = useQueryClient();
  const start = useTransfer();
  return () =>
    start({
      verb: "Importing",
      failure: {
        title: "Could not import",
        text: "The file could not be read. If it is in a cloud drive, download it first.",
      },
      run: (progress) =>
        withPickedFiles((files) =>
          importFiles(files, progress).finally(() =>
            client.invalidateQueries({ queryKey: LIST_KEY }),
          ),
        ),
    });
}
