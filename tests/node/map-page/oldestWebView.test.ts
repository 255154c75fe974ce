import { html } from "../../../assets/generated/mapPage.json";

// The page's `lib` guards its own code. This also covers its libraries, and the DOM.
test("the bundled page calls nothing that Chrome 90 lacks", () => {
  expect(
    html.match(
      /\.(at|findLast(Index)?|toSorted|toReversed|roundRect|checkVisibility)\(|Object\.(hasOwn|groupBy)\(|structuredClone\(|withResolvers\(/g,
    ),
  ).toBeNull();
});
