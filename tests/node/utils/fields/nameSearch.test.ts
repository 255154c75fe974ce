import { searchByName } from "../../../../utils/fields/nameSearch";

const NAMES = ["Château d’eau", "Łódź 12", "Straße 5", "Ёлки", "A.B (2)", null];
const ITEMS = NAMES.map((name) => ({ name }));

test.each([
  [" CHATEAU  d'eau ", ["Château d’eau"]],
  ["12 lodz", ["Łódź 12"]],
  ["strasse", ["Straße 5"]],
  ["елки", ["Ёлки"]],
  [".", ["A.B (2)"]],
  ["lodz 5", []],
  ["  ", NAMES],
])("%j finds %j", (query, names) => {
  expect(searchByName(ITEMS, query).map(({ name }) => name)).toEqual(names);
});
