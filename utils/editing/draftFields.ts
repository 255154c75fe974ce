import { isEqual } from "es-toolkit";
import type { Draft, FieldKey, SectorField } from "../../types/draft";
import {
  SECTOR_LABELS,
  type Sector,
  type SectorLabel,
} from "../../types/project";
import type { Units } from "../../types/settings";
import {
  markerFormats,
  sectorFormats,
  siteFormats,
  type FieldFormat,
} from "../fields/fieldFormats";
import { withMarker } from "./markerEdits";

type FieldValue = string | number | null;

interface FieldAccess {
  format: FieldFormat<FieldValue>;
  get(draft: Draft): FieldValue;
  set(draft: Draft, value: FieldValue): Draft;
}

export const withSector = (
  draft: Draft,
  label: SectorLabel,
  change: Partial<Sector>,
): Draft => ({
  ...draft,
  sectors: {
    ...draft.sectors,
    [label]: { ...draft.sectors[label], ...change },
  },
});

/** The marker that a field belongs to, if it is a marker's. */
export const markerIdIn = (key: string) => /^marker\.(.*)\.\w+$/.exec(key)?.[1];

function fieldAt(key: FieldKey): FieldAccess {
  const id = markerIdIn(key);
  if (id !== undefined) {
    const part = key.endsWith(".label") ? "label" : "note";
    return {
      format: markerFormats[part],
      get: (draft) =>
        draft.markers.find((marker) => marker.id === id)?.[part] ?? "",
      set: (draft, value) => withMarker(draft, id, { [part]: value }),
    };
  }
  if (key === "name" || key === "notes" || key === "lineLengthM") {
    return {
      format: siteFormats[key],
      get: (draft) => draft[key],
      set: (draft, value) => ({ ...draft, [key]: value }),
    };
  }
  const [label, field] = key.split(".") as [SectorLabel, SectorField];
  return {
    format: sectorFormats[field],
    get: (draft) =>
      draft.sectors[label][field] ??
      (field === "lineLengthM" ? draft.lineLengthM : null),
    set: (draft, value) => withSector(draft, label, { [field]: value }),
  };
}

/** Sets a field to a value that keeps its rule, in place of any invalid text. */
export function setField(
  draft: Draft,
  key: FieldKey,
  value: FieldValue,
): Draft {
  const { [key]: mended, ...invalid } = draft.invalid;
  const field = fieldAt(key);
  if (!mended && field.get(draft) === value) return draft;
  return { ...field.set(draft, value), invalid };
}

/** 500 m is shown as 1640 ft, so 1640 ft typed over it is still 500 m. */
function exactValue(
  { format, get }: FieldAccess,
  typed: FieldValue,
  units: Units,
  earlier: Draft[],
) {
  if (typeof typed !== "number") return typed;
  const isShownAsTyped = (value: FieldValue) =>
    isEqual(format.read(format.write(value, units), units), { value: typed });
  return earlier.map(get).find(isShownAsTyped) ?? typed;
}

/** Takes typed text: as the field's value if it keeps the rule, or else as an invalid entry. */
export function enterText(
  draft: Draft,
  key: FieldKey,
  text: string,
  units: Units,
  earlier: Draft[],
): Draft {
  const field = fieldAt(key);
  const reading = field.format.read(text, units);
  if ("value" in reading)
    return setField(
      draft,
      key,
      exactValue(field, reading.value, units, earlier),
    );
  return {
    ...draft,
    invalid: { ...draft.invalid, [key]: { text, problem: reading.problem } },
  };
}

export function fieldText(draft: Draft, key: FieldKey, units: Units): string {
  const field = fieldAt(key);
  return (
    draft.invalid[key]?.text ?? field.format.write(field.get(draft), units)
  );
}

/** The first broken rule, with its sector if it has one: "S2: Azimuth must be 0 to 360°". */
export function firstProblem(
  draft: Draft,
): { key: FieldKey; message: string } | null {
  const [key] = Object.keys(draft.invalid) as FieldKey[];
  const entry = key && draft.invalid[key];
  if (!key || !entry) return null;
  const label = SECTOR_LABELS.find((each) => key.startsWith(each));
  return { key, message: label ? `${label}: ${entry.problem}` : entry.problem };
}
