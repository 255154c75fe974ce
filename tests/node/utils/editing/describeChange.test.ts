import { describeChange } from "../../../../utils/editing/describeChange";
import { applyEdit } from "../../../../utils/editing/edits";
import { draftFrom } from "../../../../utils/editing/newDraft";
import { destination } from "../../../../utils/geo/geodesy";
import { sampleSite } from "../../../support/sampleSites";

test.each([
  [135, 10, "m", "Moved 10 m SE"],
  [135, 10, "ft", "Moved 33 ft SE"],
  [338, 0.4, "m", "Moved 0.4 m N"],
  [337, 2500, "m", "Moved 2.5 km NW"],
  [0, 0, "m", null],
] as const)(
  "a move at %d° by %d m, in %s: %s",
  (azimuthDeg, metres, units, text) => {
    const site = sampleSite();
    const before = draftFrom(site);
    const edit = {
      type: "moveTower",
      centre: destination(site.centre, azimuthDeg, metres),
    } as const;
    expect(
      describeChange({ edit, before, after: applyEdit(before, edit) }, units),
    ).toBe(text);
  },
);
