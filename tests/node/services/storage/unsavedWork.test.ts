import * as fc from "fast-check";
import { reinstallApp, restartApp } from "../../../support/appLife";
import { FAULTS, phoneStore } from "../../../doubles/phoneStore";
import {
  anySite,
  sampleFootprint,
  sampleMarker,
  sampleProject,
  storedEntries,
} from "../../../support/sampleSites";
import type { Draft } from "../../../../types/draft";
import { enterText } from "../../../../utils/editing/draftFields";
import { draftFrom, newDraft } from "../../../../utils/editing/newDraft";
import { DEFAULT_SETTINGS } from "../../../../types/settings";
import {
  deleteProject,
  listProjects,
} from "../../../../services/storage/projects";
import {
  discardUnsavedWork,
  listUnsavedWork,
  loadUnsavedWork,
  unsavedWorkWriter,
} from "../../../../services/storage/unsavedWork";

const PROJECT = sampleProject({
  id: "a",
  markers: [sampleMarker()],
  footprints: [sampleFootprint()],
});
const SAVED = draftFrom(PROJECT);
const BLANK = newDraft(DEFAULT_SETTINGS);
// The notes and markers cross iOS's 1,024-character line in opposite ways.
const FIRST: Draft = {
  ...SAVED,
  notes: "long ".repeat(500),
  markers: [],
  name: "Edited",
};
const SECOND: Draft = {
  ...FIRST,
  notes: "short",
  markers: Array(20).fill(sampleMarker()),
};

const storedKeys = () => Object.keys(phoneStore.contents());

beforeEach(reinstallApp);

async function draftAfterRestart(saved = SAVED) {
  restartApp();
  await listProjects();
  const ids = await listUnsavedWork();
  const work = await loadUnsavedWork("a");
  expect(ids).toEqual(work ? ["a"] : []);
  return { ...saved, ...work?.changes };
}

test("any draft comes back whole, with or without a name and a centre", () =>
  fc.assert(
    fc.asyncProperty(
      anySite,
      fc.boolean(),
      fc.boolean(),
      async (site, isBare, isNew) => {
        reinstallApp();
        const saved = isNew ? BLANK : SAVED;
        const unfinished = {
          ...saved,
          ...site,
          outline: [site.centre],
          ...(isBare && { name: "", centre: null }),
        };
        const draft = enterText(
          unfinished,
          "S2.azimuthDeg",
          `400 ${site.notes}`,
          "m",
        );
        await unsavedWorkWriter("a")(saved, draft);
        expect(await draftAfterRestart(saved)).toEqual(draft);
      },
    ),
    { numRuns: 30 },
  ));

test("a keystroke writes its own field and no other", async () => {
  const write = unsavedWorkWriter("a");
  await write(SAVED, SECOND);
  const before = storedKeys();
  await write(SAVED, { ...SECOND, notes: "shorter" });
  expect(storedKeys().filter((key) => !before.includes(key))).toEqual([
    expect.stringMatching(/:notes$/),
  ]);
  expect(storedKeys()).toHaveLength(before.length);
  expect(storedKeys().join()).not.toContain("footprints");
});

test.each(FAULTS)(
  "a write that is %s leaves one whole version, and a retry the new one",
  async (fault) => {
    for (let nth = 1; nth <= 5; nth++) {
      for (const retries of [false, true]) {
        reinstallApp();
        const write = unsavedWorkWriter("a");
        await write(SAVED, FIRST);
        phoneStore.failWrite(nth, fault);
        const attempt = () =>
          write(SAVED, SECOND).then(
            () => true,
            () => false,
          );
        const succeeded = (await attempt()) || (retries && (await attempt()));
        expect(await draftAfterRestart()).toEqual(succeeded ? SECOND : FIRST);
        expect(storedKeys()).toHaveLength(4);
      }
    }
  },
);

test("a huge paste does not keep the other changes from being stored", async () => {
  const draft = enterText(FIRST, "notes", "x".repeat(1_000_000), "m");
  await unsavedWorkWriter("a")(SAVED, draft);
  expect(await draftAfterRestart()).toMatchObject({
    name: "Edited",
    invalid: { notes: { problem: expect.stringContaining("5,000") } },
  });
});

test.each([
  ["saving", () => unsavedWorkWriter("a")(FIRST, FIRST), 5],
  ["discarding", () => discardUnsavedWork("a"), 5],
  ["deleting the project", () => deleteProject("a"), 0],
])(
  "%s leaves none of its keys, and spares another project's",
  async (_, clear, projectKeys) => {
    phoneStore.seed(storedEntries(PROJECT));
    await unsavedWorkWriter("ab")(BLANK, FIRST);
    const others = storedKeys().length - 5;
    await unsavedWorkWriter("a")(SAVED, FIRST);
    await clear();
    expect(storedKeys()).toHaveLength(others + projectKeys);
    expect(await listUnsavedWork()).toEqual(["ab"]);
  },
);

const FORMAT_1 = {
  "unsaved:a":
    '{"format":1,"editedAt":"2026-03-04T15:30:00.000Z","revisions":{"outline":"r1","invalid":"r2"}}',
  "unsaved:a:r1:outline": '[{"lat":1,"lon":2}]',
  "unsaved:a:r2:invalid": '{"S1.band":{"text":"x","problem":"Too long"}}',
};

test("format 1 can be read", async () => {
  phoneStore.seed(Object.entries(FORMAT_1));
  expect((await loadUnsavedWork("a"))?.changes).toEqual({
    outline: [{ lat: 1, lon: 2 }],
    invalid: { "S1.band": { text: "x", problem: "Too long" } },
  });
});

test.each([
  { "unsaved:a": '{"format":99}' },
  { "unsaved:a:r1:outline": '[{"lat":91,"lon":2}]' },
  { "unsaved:a:r2:invalid": '{"S4.band":{"text":"x","problem":"y"}}' },
])("work with %j is listed, not loaded, and left as it is", async (damage) => {
  const stored = { ...FORMAT_1, ...damage };
  phoneStore.seed(Object.entries(stored));
  expect(await listUnsavedWork()).toEqual(["a"]);
  expect(await loadUnsavedWork("a")).toBeNull();
  expect(phoneStore.contents()).toEqual(stored);
});
