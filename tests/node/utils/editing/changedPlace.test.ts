import { changedPlace } from "../../../../utils/editing/changedPlace";
import { applyEdit, type Edit } from "../../../../utils/editing/edits";
import { draftFrom } from "../../../../utils/editing/newDraft";
import {
  sampleFootprint,
  sampleMarker,
  sampleSite,
} from "../../../support/sampleSites";

const ROOF = sampleFootprint();
const GATE = { lat: 39.7, lon: -104.9 };
const NEW = { lat: 39.745, lon: -104.99 };
const SITE = draftFrom(
  sampleSite({
    markers: [sampleMarker({ id: "gate", ...GATE }), sampleMarker()],
    footprints: [ROOF],
  }),
);
const PIN = SITE.centre;
const { id, corners } = ROOF;
const NEAR_NEW = {
  lat: expect.closeTo(NEW.lat, 8),
  lon: expect.closeTo(NEW.lon, 8),
};

test.each<[Edit, unknown, unknown]>([
  [{ type: "moveTower", centre: NEW }, NEW, PIN],
  [{ type: "moveAntenna", label: "S2", to: NEW }, NEAR_NEW, PIN],
  [{ type: "addMarker", id: "new", markerType: "gate", point: NEW }, NEW, NEW],
  [{ type: "moveMarker", id: "gate", point: NEW }, NEW, GATE],
  [{ type: "deleteMarker", id: "gate" }, GATE, GATE],
  [{ type: "moveCorner", id, index: 2, point: NEW }, NEW, corners[2]],
  [{ type: "deleteCorner", id, index: 1 }, corners[1], corners[1]],
  [{ type: "toggleHighlight", id }, corners[0], corners[0]],
  [{ type: "addCorner", point: NEW }, NEW, NEW],
  [{ type: "chooseLayer", layer: "street" }, undefined, undefined],
])("redoing and undoing %j shows its place", (edit, redone, undone) => {
  const after = applyEdit(SITE, edit);
  expect(changedPlace(SITE, after)?.point).toEqual(redone);
  expect(changedPlace(after, SITE)?.point).toEqual(undone);
});

test("a turned line may show anywhere along it", () => {
  const after = applyEdit(SITE, {
    type: "aimSector",
    label: "S3",
    azimuthDeg: 9,
  });
  expect(changedPlace(after, SITE)).toEqual({ point: PIN, orLine: "S3" });
});
