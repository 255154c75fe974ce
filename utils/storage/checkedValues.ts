import type { Schema } from "yup";
import type { LatLon } from "../../types/geo";

// Each function returns its value with a type, or throws an Error that names the fault.
// Shapes are checked by hand because a yup object costs too much for 10,000 corners on a phone.

export function ensure(holds: boolean, problem: string): asserts holds {
  if (!holds) throw new Error(problem);
}

export const byRule = <Value>(rule: Schema<Value>, value: unknown): Value =>
  rule.validateSync(value, { strict: true, disableStackTrace: true });

export function asFields(value: unknown): Record<string, unknown> {
  ensure(
    typeof value === "object" && value !== null && !Array.isArray(value),
    "A group of fields is missing",
  );
  return value as Record<string, unknown>;
}

export type Checks<Shape> = {
  [Field in keyof Shape]: (value: unknown) => Shape[Field];
};

export function checkedFields<Shape>(checks: Checks<Shape>, value: unknown) {
  const fields = asFields(value);
  const checked = {} as Shape;
  for (const field in checks) checked[field] = checks[field](fields[field]);
  return checked;
}

export function asList(value: unknown): unknown[] {
  ensure(Array.isArray(value), "A list is missing");
  return value;
}

export function asFlag(value: unknown): boolean {
  ensure(typeof value === "boolean", "A switch is neither on nor off");
  return value;
}

export function asChoice<Choice>(choices: readonly Choice[], value: unknown) {
  const choice = choices.find((known) => known === value);
  ensure(choice !== undefined, "A choice is not one that this app knows");
  return choice;
}

/** Ids become part of storage keys, so they hold no separator. */
export function asId(value: unknown): string {
  ensure(
    typeof value === "string" && /^[\w-]{1,64}$/.test(value),
    "An id must be 1 to 64 letters, digits, hyphens or underscores",
  );
  return value;
}

export function asTime(value: unknown): string {
  ensure(
    typeof value === "string" &&
      /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value) &&
      !Number.isNaN(Date.parse(value)),
    "A time is not in ISO 8601",
  );
  return value;
}

export function asPoint(lat: unknown, lon: unknown): LatLon {
  ensure(
    typeof lat === "number" &&
      typeof lon === "number" &&
      Math.abs(lat) <= 90 &&
      Math.abs(lon) <= 180,
    "A position must be within ±90° of latitude and ±180° of longitude",
  );
  return { lat, lon };
}
