import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Fails if a release export holds anything from the tests, or a font that the app does not use.

const TEST_TRACES =
  /stand-in|standIn|towers\.test|phoneStore|sampleSite|fast-check|127\.0\.0\.1:\d/;
const FONT_MAGIC = Buffer.from([0, 1, 0, 0]);
/** Roboto in three weights, and one icon font. */
const FONTS_IN_USE = 4;

function faultsIn(folder: string): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const scripts = files.filter((file) => file.endsWith(".js"));
  // A phone export names its assets by hash alone.
  const fonts = files.filter((file) =>
    readFileSync(file).subarray(0, 4).equals(FONT_MAGIC),
  );
  return [
    ...(scripts.length === 0 ? [`${folder} has no bundle`] : []),
    ...(fonts.length === FONTS_IN_USE
      ? []
      : [`${folder} has ${fonts.length} fonts`]),
    ...scripts.flatMap((file) => {
      const trace = TEST_TRACES.exec(readFileSync(file, "utf8"));
      return trace ? `${file} holds "${trace[0]}"` : [];
    }),
  ];
}

const faults = process.argv.slice(2).flatMap(faultsIn);
console.log(faults.join("\n") || "The exports are clean");
if (faults.length > 0) process.exitCode = 1;
