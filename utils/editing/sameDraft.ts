import { isEqual, mapValues } from "es-toolkit";
import type { Draft } from "../../types/draft";

/** Drafts never change in place, so each list and item needs comparing only once. */
const compared = new WeakMap<object, { other: unknown; isSame: boolean }>();

function isSamePart(part: unknown, other: unknown): boolean {
  if (part === other) return true;
  if (typeof part !== "object" || part === null) return false;
  const known = compared.get(part);
  if (known && known.other === other) return known.isSame;
  const isSame =
    Array.isArray(part) && Array.isArray(other)
      ? part.length === other.length &&
        part.every((item, index) => isSamePart(item, other[index]))
      : isEqual(part, other);
  compared.set(part, { other, isSame });
  return isSame;
}

const sectorsAsShown = ({ sectors, lineLengthM }: Draft) =>
  mapValues(sectors, (sector) => ({
    ...sector,
    lineLengthM: sector.lineLengthM ?? lineLengthM,
  }));

/** Whether a user could tell the two apart. */
export const isSameDraft = (draft: Draft, other: Draft) =>
  (Object.keys(draft) as (keyof Draft)[]).every((key) =>
    key === "sectors"
      ? isEqual(sectorsAsShown(draft), sectorsAsShown(other))
      : isSamePart(draft[key], other[key]),
  );
