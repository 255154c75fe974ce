import type { Changes } from "../types/overlays";

/** The items that are new or replaced, by identity, and the ids that are gone. */
export function changesBetween<Item extends { id: string }>(
  before: readonly Item[],
  after: readonly Item[],
): Changes<Item> {
  const earlier = new Map(before.map((item) => [item.id, item]));
  const put = after.filter((item) => earlier.get(item.id) !== item);
  after.forEach(({ id }) => earlier.delete(id));
  return { put, remove: [...earlier.keys()] };
}
