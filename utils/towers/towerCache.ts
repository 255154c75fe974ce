import { maxBy, sumBy } from "es-toolkit";
import * as v from "valibot";
import { legible } from "../../types/legible";
import { finite, latLon } from "../../types/overlays";
import type { PublicTower } from "../../types/towers";
import {
  cellAt,
  cellCount,
  cellsIn,
  holds,
  surroundings,
  type CellBox,
} from "./cellBox";

export const MAX_TOWERS = 500;
export const TOWERS_FROM_ZOOM = 13;

const FRESH_FOR_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_LOOKUPS = 500;
/** Under what Android can read back. */
export const MAX_CACHE_BYTES = 750_000;

/** One reply, and the box that it answers. The cache is a list of them, newest first. */
export interface Lookup {
  box: CellBox;
  timeMs: number;
  towers: PublicTower[];
}

const storedCache = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      box: v.object({
        row: finite,
        column: finite,
        rows: finite,
        columns: finite,
      }),
      timeMs: finite,
      towers: v.array(
        v.object({
          id: v.string(),
          ...latLon.entries,
          operator: v.nullable(v.pipe(v.string(), v.transform(legible))),
          radio: v.nullable(v.string()),
          source: v.string(),
          fetchedAt: v.string(),
        }),
      ),
    }),
  ),
);

/** A cache that cannot be read is only a cache, and starts again. */
export const readCache = (text: unknown): Lookup[] =>
  v.parse(v.fallback(storedCache, []), text);

/** A reply at the cap holds the lowest ids, not all of its box. */
const isWhole = ({ towers }: Lookup) => towers.length < MAX_TOWERS;

/** False if the server could add something: a cell is unasked or old, or a closer look would beat the cap. */
export function isAnswered(
  cache: Lookup[],
  box: CellBox,
  nowMs: number,
): boolean {
  const answers = cache.filter(
    (lookup) =>
      Math.abs(nowMs - lookup.timeMs) < FRESH_FOR_MS &&
      (isWhole(lookup) || cellCount(lookup.box) < 2 * cellCount(box)),
  );
  return cellsIn(box).every((cell) =>
    answers.some((lookup) => holds(lookup.box, cell)),
  );
}

/** Adds a lookup. To make room, older ones go by size times age, so that a dense city costs other sites nothing. */
export function withLookup(cache: Lookup[], lookup: Lookup): Lookup[] {
  const encoder = new TextEncoder();
  let kept = [lookup, ...cache].slice(0, MAX_LOOKUPS).map((each, age) => ({
    lookup: each,
    age,
    bytes: encoder.encode(JSON.stringify(each)).length + 2,
  }));
  while (sumBy(kept, ({ bytes }) => bytes) > MAX_CACHE_BYTES) {
    const dropped = maxBy(kept, ({ bytes, age }) => bytes * age);
    kept = kept.filter((each) => each !== dropped);
  }
  return kept.map((each) => each.lookup);
}

/** The towers known in and around a box, however old, with those inside it first. */
export function towersNear(cache: Lookup[], box: CellBox): PublicTower[] {
  const around = surroundings(box);
  const seen = new Set<string>();
  const inside: PublicTower[] = [];
  const outside: PublicTower[] = [];
  const newer: CellBox[] = [];
  for (const lookup of cache) {
    for (const tower of lookup.towers) {
      const cell = cellAt(tower);
      const isSuperseded = () =>
        seen.has(tower.id) || newer.some((each) => holds(each, cell));
      if (!holds(around, cell) || isSuperseded()) continue;
      seen.add(tower.id);
      (holds(box, cell) ? inside : outside).push(tower);
    }
    if (isWhole(lookup)) newer.push(lookup.box);
  }
  return [...inside, ...outside].slice(0, MAX_TOWERS);
}
