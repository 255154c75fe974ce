import { useSettings } from "../../providers/SettingsProvider";
import { describeSaved, pickDestination } from "../../services/files/saveFile";
import { readAllProjects } from "../../services/storage/manyProjects";
import { listProjects, openProject } from "../../services/storage/projects";
import type { Project } from "../../types/project";
import { fileStem } from "../../utils/export/fileName";
import { siteAsKml } from "../../utils/export/kml";
import { encodeProjectFile } from "../../utils/export/projectFile";
import { FileProblem } from "../../utils/files/fileProblem";
import { stageOf, type Progress } from "../../utils/inBatches";
import { describeProjects, useTransfer, type Report } from "./useTransfer";

const EXPORTING = {
  verb: "Exporting",
  failure: {
    title: "Could not export",
    text: "The file could not be written. Free some space, or choose another folder.",
  },
};

const JSON_FILE = { extension: "json", mimeType: "application/json" };
const KML_FILE = {
  extension: "kml",
  mimeType: "application/vnd.google-earth.kml+xml",
};

async function exportOne(
  id: string,
  type: typeof JSON_FILE,
  encode: (project: Project) => Promise<Uint8Array<ArrayBuffer>>,
) {
  const project = await openProject(id).catch((error: Error) => {
    throw new FileProblem(error.message);
  });
  const save = project && (await pickDestination());
  if (!save) return undefined;
  const stem = fileStem(project.name, new Date());
  await save({ ...type, stem, bytes: await encode(project) });
  return { title: describeSaved(describeProjects([project])) };
}

async function exportAll(progress: Progress): Promise<Report | undefined> {
  const listed = await listProjects();
  if (listed.projects.length + listed.unreadable.length === 0)
    return { title: "There are no projects to export" };
  const save = await pickDestination();
  if (!save) return undefined;
  progress.onProgress?.(0);
  const { projects, unreadable } = await readAllProjects(
    stageOf(progress, 0, 2),
  );
  const names = unreadable.map(({ name }) => `“${name ?? "Unknown project"}”`);
  const text = `Could not be read, and left out: ${names.join(", ")}.`;
  if (projects.length === 0) throw new FileProblem(text);
  const bytes = await encodeProjectFile(projects, stageOf(progress, 1, 2));
  const stem = fileStem("Site projects", new Date());
  await save({ ...JSON_FILE, stem, bytes });
  const title = describeSaved(describeProjects(projects));
  return names.length > 0 ? { title, text } : { title };
}

/** Gives the actions that ask for a folder, and write projects there as they were last saved. */
export function useProjectExport() {
  const { units } = useSettings().settings;
  const start = useTransfer();
  const asJson = (project: Project) => encodeProjectFile([project]);
  const asKml = async (project: Project) =>
    new TextEncoder().encode(siteAsKml(project, units));
  return {
    exportAll: () => start({ ...EXPORTING, run: exportAll }),
    exportProject: (id: string) =>
      start({ ...EXPORTING, run: () => exportOne(id, JSON_FILE, asJson) }),
    exportKml: (id: string) =>
      start({ ...EXPORTING, run: () => exportOne(id, KML_FILE, asKml) }),
  };
}
