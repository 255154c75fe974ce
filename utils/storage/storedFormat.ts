import type { Footprint, Project, ProjectSummary } from "../../types/project";
import { checkedSite } from "./checkedSite";
import {
  asFields,
  asId,
  asList,
  asPoint,
  asTime,
  byRule,
  ensure,
} from "./checkedValues";
import { nameRule } from "../fields/rules";
import { partKey, recordKey, type Part } from "./storedKeys";

// Format 1 is on users' phones: a change to it needs a new number. See docs/storage.md.
const FORMAT = 1;

/** Android writes a value of 1–2 MB without complaint, but cannot read it back. */
const MAX_VALUE_BYTES = 750_000;

export type Entry = [key: string, value: string];

export interface ProjectRecord extends ProjectSummary {
  createdAt: string;
  revision: string;
}

export interface UnreadableProject {
  id: string;
  name: string | null;
  reason: "damaged" | "newer";
}

/** A UTF-16 unit takes at most three bytes, so most values need no counting. */
const fitsInStore = (text: string) =>
  text.length * 3 <= MAX_VALUE_BYTES ||
  new TextEncoder().encode(text).length <= MAX_VALUE_BYTES;

/** Throws if the value is too large to read back. */
export function encodePart(part: string, value: unknown) {
  const text = JSON.stringify(value);
  ensure(fitsInStore(text), `The project's ${part} are too large to store`);
  return text;
}

export const packFootprints = (footprints: Footprint[]) =>
  footprints.map((footprint) => ({
    ...footprint,
    corners: footprint.corners.map(({ lat, lon }) => [lat, lon]),
  }));

/** Takes a project that has passed `checkedSite`. Throws if a part is too large to read back. */
export function encodeProject(project: Project, revision: string) {
  const { id, name, centre, createdAt, updatedAt } = project;
  const { notes, mapLayer, showPublicTowers, lineLengthM } = project;
  const entry = (part: Part, value: unknown): Entry => [
    partKey(id, revision, part),
    encodePart(part, value),
  ];
  const record: Entry = [
    recordKey(asId(id)),
    JSON.stringify({
      format: FORMAT,
      name,
      lat: centre.lat,
      lon: centre.lon,
      createdAt,
      updatedAt,
      revision,
    }),
  ];
  const parts = [
    entry("details", { notes, mapLayer, showPublicTowers, lineLengthM }),
    entry("sectors", project.sectors),
    entry("markers", project.markers),
    entry("footprints", packFootprints(project.footprints)),
  ];
  return { record, parts };
}

export function decodeRecord(
  id: string,
  text: string,
): ProjectRecord | UnreadableProject {
  let name: string | null = null;
  let isNewer = false;
  try {
    const stored = asFields(JSON.parse(text));
    isNewer = Number.isInteger(stored.format) && Number(stored.format) > FORMAT;
    name = byRule(nameRule, stored.name);
    ensure(stored.format === FORMAT, "Unknown format");
    return {
      id: asId(id),
      name,
      centre: asPoint(stored.lat, stored.lon),
      createdAt: asTime(stored.createdAt),
      updatedAt: asTime(stored.updatedAt),
      revision: asId(stored.revision),
    };
  } catch {
    return { id, name, reason: isNewer ? "newer" : "damaged" };
  }
}

function unpackFootprint(value: unknown) {
  const footprint = asFields(value);
  const corners = asList(footprint.corners).map((corner) => {
    const pair = asList(corner);
    ensure(pair.length === 2, "A corner is not a pair");
    return { lat: pair[0], lon: pair[1] };
  });
  return { ...footprint, corners };
}

export const unpackFootprints = (value: unknown) =>
  asList(value).map(unpackFootprint);

/** A part that is missing is damage, never an empty list. */
export function decodeProject(
  { id, name, centre, createdAt, updatedAt, revision }: ProjectRecord,
  values: ReadonlyMap<string, string>,
): Project | UnreadableProject {
  const read = (part: Part): unknown =>
    JSON.parse(values.get(partKey(id, revision, part)) ?? "");
  try {
    const site = checkedSite({
      ...asFields(read("details")),
      name,
      centre,
      sectors: read("sectors"),
      markers: read("markers"),
      footprints: unpackFootprints(read("footprints")),
    });
    return { ...site, id, createdAt, updatedAt };
  } catch {
    return { id, name, reason: "damaged" };
  }
}
