import { overlap, type Box } from "./boxes";

const CELL = 64;

/** Finds small boxes by place, at a cost that depends only on what is nearby. */
export function createBoxIndex<Entry extends { box: Box }>(worldWidth: number) {
  const columns = worldWidth / CELL;
  const cells = new Map<number, Set<Entry>>();

  function keysOf({ left, top, right, bottom }: Box) {
    const keys: number[] = [];
    for (let row = Math.floor(top / CELL); row * CELL < bottom; row++) {
      for (let col = Math.floor(left / CELL); col * CELL < right; col++) {
        keys.push(row * columns + ((col + columns) % columns));
      }
    }
    return keys;
  }

  /** Stops at the first overlapping entry that passes. One may be offered more than once. */
  function some(box: Box, passes: (entry: Entry) => boolean = () => true) {
    return keysOf(box).some((key) => {
      for (const entry of cells.get(key) ?? []) {
        if (overlap(entry.box, box, worldWidth) && passes(entry)) return true;
      }
      return false;
    });
  }

  return {
    some,
    within(box: Box) {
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
