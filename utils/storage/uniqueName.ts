import { MAX_LENGTHS } from "../../types/project";
import { clipText } from "../clipText";

/** Equal for two names that look the same. Upper case first, so that ß meets SS. */
const comparable = (name: string) =>
  name
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toUpperCase()
    .toLowerCase()
    .normalize("NFC");

/** Four digits are more likely a year or a site number than a copy's. */
const COPY_SUFFIX = / \(([2-9]|[1-9]\d\d?)\)$/;

const LONGEST_SUFFIX = " (99999)".length;

/** Equal for a name and for whatever `uniqueFor` makes of it, which may cut it to fit the suffix. */
export const originalName = (name: string) =>
  clipText(
    name.trim().replace(/( \(\d+\))+$/, ""),
    MAX_LENGTHS.name - LONGEST_SUFFIX,
  ).trimEnd();

/** Which project has which name. No call costs more because there are more projects. */
export class TakenNames {
  private readonly nameById = new Map<string, string>();
  private readonly holderCounts = new Map<string, number>();

  give(id: string, name: string) {
    this.release(id);
    const key = comparable(name);
    this.nameById.set(id, key);
    this.count(key, 1);
  }

  release(id: string) {
    const key = this.nameById.get(id);
    if (key !== undefined) this.count(key, -1);
    this.nameById.delete(id);
  }

  /** The wanted name, trimmed, with the first of " (2)", " (3)", ... that no other project has. */
  uniqueFor(id: string, wanted: string) {
    let name = wanted.trim();
    const original = name.replace(COPY_SUFFIX, "");
    const firstCopy = Number(COPY_SUFFIX.exec(name)?.[1] ?? 2);
    for (let copy = firstCopy; !this.isFreeFor(id, name); copy++) {
      const suffix = ` (${copy})`;
      const stem = clipText(original, MAX_LENGTHS.name - suffix.length);
      name = stem.trimEnd() + suffix;
    }
    return name;
  }

  isFreeFor(id: string, name: string) {
    const key = comparable(name);
    return this.nameById.get(id) === key || !this.holderCounts.get(key);
  }

  private count(key: string, change: number) {
    this.holderCounts.set(key, (this.holderCounts.get(key) ?? 0) + change);
  }
}
