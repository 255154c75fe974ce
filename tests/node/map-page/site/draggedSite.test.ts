import type { SiteOverlay } from "../../../../types/overlays";
import {
  createDraggedSite,
  type SiteDrag,
} from "../../../../map-page/site/draggedSite";

const siteAt = (lat: number): SiteOverlay => ({
  centre: { lat, lon: 0 },
  sectors: [],
  selected: null,
  locked: false,
});
const pinAt = (lat: number): SiteDrag => ({
  part: "pin",
  centre: { lat, lon: 0 },
});

/** The pin was dragged from 1 through 2 to 3, and the app has echoed nothing yet. */
function afterDrag() {
  const site = createDraggedSite(() => {});
  site.receive(siteAt(1));
  for (const lat of [1, 2, 3]) site.dragTo(pinAt(lat));
  site.drop(pinAt(3));
  return site;
}

beforeEach(() => jest.useFakeTimers());

test("late echoes do not pull a dropped pin back", () => {
  const site = afterDrag();
  site.receive(siteAt(2));
  expect(site.current()).toEqual(siteAt(3));
});

test("an undo straight after the last echo shows at once", () => {
  const site = afterDrag();
  site.receive(siteAt(3));
  site.receive(siteAt(1));
  expect(site.current()).toEqual(siteAt(1));
});

test("a place that the drag never passed shows at once", () => {
  const site = afterDrag();
  site.receive(siteAt(9));
  expect(site.current()).toEqual(siteAt(9));
});

test("a drag that the app does not take up is undone", () => {
  const site = afterDrag();
  jest.runAllTimers();
  expect(site.current()).toEqual(siteAt(1));
});
