import type { ScreenRect } from "../../../types/mapMessages";
import { overlapWrapped } from "../../geometry/worldWrap";

const CELL = 64;

/** Finds small boxes by place, at a cost that depends only on what is nearby. */
export function createRectIndex<Entry extends { box: ScreenRect }>(
  worldWidth: number,
) {
  const columns = worldWidth / CELL;
  const cells = new Map<number, Set<Entry>>();

  function keysOf({ x, y, width, height }: ScreenRect) {
    const keys: number[] = [];
    for (let row = Math.floor(y / CELL); row * CELL < y + height; row++) {
      for (let col = Math.floor(x / CELL); col * CELL < x + width; col++) {
        keys.push(row * columns + ((col + columns) % columns));
      }
    }
    return keys;
  }

  /** Stops at the first overlapping entry that passes. One may be offered more than once. */
  function some(
    box: ScreenRect,
    passes: (entry: Entry) => boolean = () => true,
  ) {
    return keysOf(box).some((key) => {
      for (const entry of cells.get(key) ?? []) {
        if (overlapWrapped(entry.box, box, worldWidth) && passes(entry))
          return true;
      }
      return false;
    });
  }

  return {
    some,
    within(box: ScreenRect) {
      const found = new Set<Entry>();
      some(box, (entry) => !found.add(entry));
      return found;
    },
    add(entry: Entry) {
      for (const key of keysOf(entry.box)) {
        cells.set(key, (cells.get(key) ?? new Set<Entry>()).add(entry));
      }
    },
    delete(entry: Entry) {
      for (const key of keysOf(entry.box)) cells.get(key)?.delete(entry);
    },
  };
}
