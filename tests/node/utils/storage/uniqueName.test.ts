import { TakenNames } from "../../../../utils/storage/uniqueName";

function taken(...names: string[]) {
  const all = new TakenNames();
  names.forEach((name, index) => all.give(`p${index}`, name));
  return all;
}

test.each([
  [["Hill"], " Vale ", "Vale"],
  [["Hill"], " hill ", "hill (2)"],
  [["Hill", "hill (2)", "Hill (4)"], "Hill", "Hill (3)"],
  [["Hill", "Hill (2)"], "Hill (2)", "Hill (3)"],
  [["Hill (9)"], "Hill (9)", "Hill (10)"],
  [["Straße"], "STRASSE", "STRASSE (2)"],
  [["Caf\u00e9"], "Cafe\u0301", "Cafe\u0301 (2)"],
  [["Café"], "Cafe", "Cafe"],
  [["Mast (2019)"], "Mast (2019)", "Mast (2019) (2)"],
  [["📡".repeat(80)], "📡".repeat(80), `${"📡".repeat(76)} (2)`],
  [["Hill"], "Hi\u200bll", "Hi\u200bll (2)"],
  [["👷🏽‍♀️".repeat(16)], "👷🏽‍♀️".repeat(16), `${"👷🏽‍♀️".repeat(15)} (2)`],
])("beside %j, %j becomes %j", (names, wanted, unique) => {
  expect(taken(...names).uniqueFor("new", wanted)).toBe(unique);
});

test("a project keeps its own name, even one that another has too", () => {
  const names = taken("Hill", "Hill");
  expect(names.uniqueFor("p1", "HILL")).toBe("HILL");
  names.release("p1");
  expect(names.uniqueFor("p1", "Hill")).toBe("Hill (2)");
});
