import { orderBy, uniqBy } from "es-toolkit";
import type { ElevationFile, Square } from "../../types/elevation";
import type { FileInfo } from "../../types/files";
import { samplesForSize, squareNamedIn } from "../../utils/elevation/hgt";
import { appFolder } from "../files/appFolder";

// An import writes "R.unfinished", then "R.N36W085.hgt" for each square, where R is its revision.
// Removing the first commits them all at once. Each square's highest revision is its file.

export const folder = appFolder("elevation");

export const storedName = ({ name }: Square, revision: number) =>
  `${revision}.${name}.hgt`;

export const unfinishedMark = (revision: number) => `${revision}.unfinished`;

const revisionOf = ({ name }: FileInfo) => parseInt(name, 10);

export async function readFolder() {
  const entries = (await folder.list()).filter(
    (entry) => revisionOf(entry) > 0,
  );
  const names = new Set(entries.map(({ name }) => name));
  const committed = entries.flatMap((entry): ElevationFile | [] => {
    const revision = revisionOf(entry);
    const square = squareNamedIn(entry.name);
    const samples = samplesForSize(entry.size);
    return square && samples && !names.has(unfinishedMark(revision))
      ? { ...square, samples, revision }
      : [];
  });
  const files = uniqBy(
    orderBy(committed, ["name", "revision"], ["asc", "desc"]),
    ({ name }) => name,
  );
  for (const file of files) names.delete(storedName(file, file.revision));
  return {
    files,
    /** Replaced or unfinished. A mark sorts after its files, which would count without it. */
    leftovers: [...names].sort(),
    // The clock keeps a removed file's revision from coming round again.
    nextRevision: Math.max(Date.now(), ...entries.map(revisionOf)) + 1,
  };
}
