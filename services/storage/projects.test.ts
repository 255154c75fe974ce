import * as fc from "fast-check";
import { phoneStore } from "../../e2e/support/phoneStore";
import { anySite } from "../../e2e/support/sampleSites";
import { forgetCatalogue } from "./catalogue";
import { openProject, saveProject } from "./projects";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../../e2e/support/phoneStore"),
);

beforeEach(() => {
  phoneStore.reset();
  forgetCatalogue();
});

test("any site comes back exactly after a restart", () =>
  fc.assert(
    fc.asyncProperty(anySite, async (site) => {
      const { createdAt, updatedAt } = await saveProject("a", site);
      phoneStore.restart();
      forgetCatalogue();
      expect(await openProject("a")).toStrictEqual({
        ...site,
        id: "a",
        createdAt,
        updatedAt,
      });
    }),
  ));
