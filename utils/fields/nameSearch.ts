/** Letters whose stroke is not a separate accent in Unicode, and the quotes and dashes that keyboards curl. */
const PLAIN: Record<string, string> = {
  Ø: "O",
  Ł: "L",
  Đ: "D",
  Æ: "AE",
  Œ: "OE",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

const fold = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase()
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? character);

type Named = { name: string | null };

const foldedNames = new WeakMap<Named, string>();

function foldedName(item: Named) {
  const folded = foldedNames.get(item) ?? fold(item.name ?? "");
  foldedNames.set(item, folded);
  return folded;
}

/** The items whose name holds every word of the query, whatever the case and accents. */
export function searchByName<Item extends Named>(items: Item[], query: string) {
  const words = fold(query).match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const name = foldedName(item);
    return words.every((word) => name.includes(word));
  });
}
