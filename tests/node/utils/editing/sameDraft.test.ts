import type { Marker } from "../../../../types/project";
import { applyEdit } from "../../../../utils/editing/edits";
import { draftFrom } from "../../../../utils/editing/newDraft";
import { isSameDraft } from "../../../../utils/editing/sameDraft";
import { sampleSite } from "../../../support/sampleSites";

test("a crowded site's items are read once, however many edits follow", () => {
  let reads = 0;
  const markers = () =>
    Array.from({ length: 500 }, (_, index): Marker => ({
      id: `m${index}`,
      type: "gate",
      label: "",
      note: "",
      lon: 0,
      get lat() {
        return Number(++reads < 0);
      },
    }));
  const saved = draftFrom(sampleSite({ markers: markers() }));
  const recovered = { ...saved, markers: markers() };
  expect(isSameDraft(recovered, saved)).toBe(true);
  expect(reads).toBeGreaterThanOrEqual(1000);

  reads = 0;
  const retyped = applyEdit(recovered, {
    type: "retypeMarker",
    id: "m499",
    markerType: "shelter",
  });
  expect(isSameDraft(retyped, saved)).toBe(false);
  const back = applyEdit(retyped, {
    type: "retypeMarker",
    id: "m499",
    markerType: "gate",
  });
  expect(isSameDraft(back, saved)).toBe(true);
  expect(reads).toBeLessThan(10);
});
