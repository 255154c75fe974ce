import { sumBy } from "es-toolkit";
import pLimit from "p-limit";
import type { Square } from "../../types/elevation";
import type { ReadableFile } from "../../types/files";
import {
  findIncoming,
  unpackHeights,
  type Incoming,
} from "../../utils/elevation/incoming";
import { formatBytes } from "../../utils/files/bytes";
import { FileProblem } from "../../utils/files/fileProblem";
import { folder, readFolder, storedName, unfinishedMark } from "./folder";

/** Stays free, so that projects can still be saved. */
const SPARE_BYTES = 20e6;

const oneAtATime = pLimit(1);

async function removeLeftovers() {
  for (const name of (await readFolder()).leftovers) await folder.remove(name);
}

/** What cannot be removed now is not listed, and goes another time. */
const tidy = () => removeLeftovers().catch(() => {});

/** Also clears away an import that was running when the app was killed. */
export const listElevationFiles = () =>
  oneAtATime(async () => {
    await tidy();
    return (await readFolder()).files;
  });

export const removeElevationFile = (square: Square) =>
  oneAtATime(async () => {
    // An older revision would otherwise take its place.
    await removeLeftovers();
    const { files } = await readFolder();
    const file = files.find(({ name }) => name === square.name);
    if (file) await folder.remove(storedName(file, file.revision));
  });

export interface ImportOptions {
  /** Aborting it cancels the import, which then rejects. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** Skips each square that has a file already. */
  keepExisting?: boolean;
}

const totalSize = (incoming: Incoming[]) =>
  sumBy(incoming, ({ entry }) => entry.size);

async function checkRoomFor(incoming: Incoming[]) {
  const missing =
    totalSize(incoming) + SPARE_BYTES - (await folder.freeBytes());
  if (missing > 0) {
    throw new FileProblem(
      `There is not enough storage. Free ${formatBytes(missing)}, and try again.`,
    );
  }
}

async function write(
  incoming: Incoming[],
  revision: number,
  { signal, onProgress }: ImportOptions,
) {
  const total = totalSize(incoming);
  let written = 0;
  await folder.write(unfinishedMark(revision), async () => {});
  for (const { square, entry } of incoming) {
    await folder.write(storedName(square, revision), (append) =>
      unpackHeights(entry, async (bytes) => {
        await append(bytes);
        written += bytes.length;
        onProgress?.(Math.min(written / total, 1));
        if (signal?.aborted) throw new Error("The import was cancelled");
      }),
    );
  }
  await folder.remove(unfinishedMark(revision));
}

/** Adds every elevation file in `picked`, or none. Gives the squares that it added. */
export const importElevationFiles = (
  picked: ReadableFile[],
  options: ImportOptions = {},
) =>
  oneAtATime(async (): Promise<Square[]> => {
    const { files, nextRevision } = await readFolder();
    const kept = options.keepExisting ? files.map(({ name }) => name) : [];
    const incoming = (await findIncoming(picked)).filter(
      ({ square }) => !kept.includes(square.name),
    );
    if (incoming.length === 0) return [];
    await checkRoomFor(incoming);
    try {
      await write(incoming, nextRevision, options);
    } catch (error) {
      // The storage may have filled meanwhile, which each system reports in its own words.
      if (
        !(error instanceof FileProblem) &&
        (await folder.freeBytes()) < SPARE_BYTES
      ) {
        throw new FileProblem("The storage is full. Free some, and try again.");
      }
      throw error;
    } finally {
      await tidy();
    }
    return incoming.map(({ square }) => square);
  });
