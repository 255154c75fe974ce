import { sumBy } from "es-toolkit";
import * as v from "valibot";
import type { ReadableFile } from "../../types/files";
import { projectSchema, type Project } from "../../types/project";
import { formatBytes } from "../files/bytes";
import { FileProblem } from "../files/fileProblem";
import { inBatches, stageOf, type Progress } from "../inBatches";
import {
  fieldsSchema,
  FORMAT,
  knownFormat,
  migrate,
  newerFormat,
} from "../storage/migrate";
import { describeFault } from "./describeFault";

// Users keep these files, so every later version must read them.

const KIND = "cell-site-azimuth-projects";

/** Files are parsed whole, in memory. */
export const MAX_FILE_BYTES = 50e6;
const SIZE_RULE = `an import takes at most ${MAX_FILE_BYTES / 1e6} MB`;

/** One project a line. Refuses to make a file that could not be imported. */
export async function encodeProjectFile(
  projects: Project[],
  progress: Progress = {},
) {
  const lines = await inBatches(projects, progress, (batch) =>
    batch.map((project) => JSON.stringify(project)),
  );
  const bytes = new TextEncoder().encode(
    `{"kind":"${KIND}","format":${FORMAT},"projects":[\n${lines.join(",\n")}\n]}\n`,
  );
  if (bytes.length <= MAX_FILE_BYTES) return bytes;
  throw new FileProblem(
    `The projects come to ${formatBytes(bytes.length)}, and ${SIZE_RULE}. Export them one at a time.`,
  );
}

async function readText({ name, size, read }: ReadableFile) {
  if (size === 0) throw new FileProblem(`${name} is empty.`);
  const bytes = await read({ offset: 0, length: size });
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    // As a stream, so that a file cut inside a character counts as cut short.
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new FileProblem(
      `${name} is not a project file, or not UTF-8 text. If it was saved as UTF-16 (“Unicode”) or ANSI, save it again as UTF-8.`,
    );
  }
}

const ourFile = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ kind: v.literal(KIND) }),
);

const contents = v.object({
  format: knownFormat,
  projects: v.array(fieldsSchema),
});

function parseContents(name: string, text: string) {
  const file = v.safeParse(ourFile, text);
  if (file.success && v.is(contents, file.output)) return file.output;
  if (file.success && v.is(newerFormat, file.output.format))
    throw new FileProblem(
      `${name} is from a newer version. Update the app to import it.`,
    );
  throw new FileProblem(
    text.includes(KIND)
      ? `${name} is cut short or damaged. Copy or export it again.`
      : `${name} is not a project file. Choose a .json file that this app exported.`,
  );
}

async function readProjectFile(file: ReadableFile, progress: Progress) {
  const { format, projects } = parseContents(file.name, await readText(file));

  function check(fields: (typeof projects)[number]) {
    let migrated = fields;
    try {
      migrated = migrate(format, fields);
    } catch {
      // The schema says which field is at fault.
    }
    const result = v.safeParse(projectSchema, migrated, { abortEarly: true });
    if (result.success) return result.output;
    const name = v.safeParse(projectSchema.entries.name, fields.name);
    const project = name.success
      ? `“${name.output}”`
      : `number ${projects.indexOf(fields) + 1}`;
    throw new FileProblem(
      `In ${file.name}, project ${project}: ${describeFault(result.issues[0])}.`,
    );
  }
  return inBatches(projects, progress, (batch) => batch.map(check));
}

/** Every project in the files, in this version's format. Throws a `FileProblem` at the first fault. */
export async function readProjectFiles(
  files: ReadableFile[],
  progress: Progress = {},
): Promise<Project[]> {
  const size = sumBy(files, (file) => file.size);
  if (size > MAX_FILE_BYTES) {
    const subject = files.length > 1 ? "The files are" : `${files[0]!.name} is`;
    throw new FileProblem(`${subject} ${formatBytes(size)}, and ${SIZE_RULE}.`);
  }
  const read = [];
  for (const [at, file] of files.entries())
    read.push(await readProjectFile(file, stageOf(progress, at, files.length)));
  return read.flat();
}
