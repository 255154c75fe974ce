import * as v from "valibot";
import { BLOCK_SIDE } from "./elevation";
import {
  azimuth,
  finite,
  itemRef,
  latitude,
  latLon,
  longitude,
  overlayEntries,
  sectorLabel,
  snap,
} from "./overlays";
import { MAP_LAYERS } from "./project";
import { UNITS } from "./settings";

const message = <Type extends string, Entries extends v.ObjectEntries>(
  type: Type,
  entries: Entries,
) => v.object({ type: v.literal(type), ...entries });

/** In CSS pixels, from the top left corner. */
const screenRect = v.object({
  x: finite,
  y: finite,
  width: finite,
  height: finite,
});

const wholeFrom = (least: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(least));
const blockSide = v.pipe(wholeFrom(1), v.maxValue(BLOCK_SIDE));

const toPage = v.variant("type", [
  /** `exact` restores a view; otherwise the zoom stops at the deepest imagery there. */
  message("setCenter", { centre: latLon, zoom: finite, exact: v.boolean() }),
  message("fitSite", {}),
  /** Pans only if the point is off the screen or under a control, and none of `orLine` shows. */
  message("reveal", { point: latLon, orLine: v.exactOptional(sectorLabel) }),
  /** Centres on the fix and keeps it there, until the page says `followEnded`. */
  message("followFix", {}),
  message("zoomBy", { levels: finite }),
  message("setLayer", { layer: v.picklist(MAP_LAYERS) }),
  /** The elevation files to draw, if any. Hidden terrain is only painted, ready to be shown. */
  message("setTerrain", {
    hidden: v.optional(v.boolean()),
    files: v.array(
      v.object({
        name: v.string(),
        south: latitude,
        west: longitude,
        samples: v.picklist([1201, 3601]),
        revision: finite,
      }),
    ),
  }),
  /** Answers each `needSamples`: with base 64, or with null if the file cannot be read. */
  message("setSamples", { key: v.string(), samples: v.nullable(v.string()) }),
  message("setOverlays", overlayEntries),
  /** What surrounds the map: `covered` lies under the app's controls, `insets` under the phone's. */
  message("setLayout", {
    dark: v.boolean(),
    units: v.picklist(UNITS),
    covered: v.array(screenRect),
    insets: v.object({
      top: finite,
      right: finite,
      bottom: finite,
      left: finite,
    }),
  }),
  /** Sent again on each change of network and each return to the foreground, to retry what failed. */
  message("connectImagery", {
    key: v.nullable(v.string()),
    paid: v.boolean(),
    online: v.boolean(),
  }),
]);

const imageryStatus = v.variant("state", [
  v.object({
    state: v.picklist([
      "loading",
      "shown",
      "noKey",
      "unavailable",
      "layerRefused",
      "outOfStep",
    ]),
  }),
  v.object({ state: v.literal("tooDeep"), deepestZoom: finite }),
]);

/** A drag that gives way to a second finger is cancelled, and reports the value it began with. */
const dragPhase = v.picklist(["move", "end", "cancel"]);

const corner = {
  id: v.string(),
  index: wholeFrom(0),
};

/** Where a finger put a tool's point. */
const placed = { point: latLon, snap: v.optional(snap) };

const mapView = v.object({
  centre: latLon,
  zoom: finite,
  bounds: v.object({
    south: latitude,
    west: longitude,
    north: latitude,
    east: longitude,
  }),
  canZoomIn: v.boolean(),
  canZoomOut: v.boolean(),
});

const fromPage = v.variant("type", [
  message("ready", {}),
  message("failed", {}),
  message("viewChanged", { view: mapView }),
  /** `sector`, `item` or the pin is what the finger meant, if anything. */
  message("mapTap", {
    ...placed,
    /** Where the finger was, in CSS pixels from the top left corner. */
    at: v.optional(v.object({ x: finite, y: finite })),
    sector: v.nullable(sectorLabel),
    item: v.nullable(itemRef),
    isOnPin: v.exactOptional(v.literal(true)),
    isOnFix: v.exactOptional(v.literal(true)),
  }),
  message("pinDrag", { phase: dragPhase, point: latLon }),
  message("azimuthDrag", {
    phase: dragPhase,
    label: sectorLabel,
    azimuthDeg: azimuth,
  }),
  message("lockedDrag", {}),
  /** The page draws these drags by itself, and reports only where they end. */
  message("markerDrag", { id: v.string(), point: latLon }),
  message("antennaDrag", { label: sectorLabel, ...placed }),
  message("measureDrag", { end: v.picklist(["A", "B"]), ...placed }),
  message("cornerDrag", { ...corner, point: latLon }),
  message("cornerLongPress", corner),
  message("followEnded", {}),
  message("needSamples", {
    key: v.string(),
    name: v.string(),
    window: v.object({
      row: wholeFrom(0),
      column: wholeFrom(0),
      rows: blockSide,
      columns: blockSide,
      stride: wholeFrom(1),
    }),
  }),
  message("imageryChanged", { status: imageryStatus }),
  message("hostBlocked", { host: v.string(), directive: v.string() }),
  message("openLink", { url: v.string() }),
]);

export type ToPage = v.InferOutput<typeof toPage>;
export type FromPage = v.InferOutput<typeof fromPage>;
export type ScreenRect = v.InferOutput<typeof screenRect>;
export type ImageryStatus = v.InferOutput<typeof imageryStatus>;
export type DragPhase = v.InferOutput<typeof dragPhase>;
export type MapView = v.InferOutput<typeof mapView>;

/** The one message of a union that has this tag. */
export type MessageOf<Type extends (ToPage | FromPage)["type"]> = Extract<
  ToPage | FromPage,
  { type: Type }
>;

function readerOf<Schema extends v.GenericSchema>(schema: Schema) {
  const asText = v.pipe(v.string(), v.parseJson(), schema);
  return (data: unknown): v.InferOutput<Schema> | null => {
    const result = v.safeParse(asText, data);
    return result.success ? result.output : null;
  };
}

/** Each gives null for anything that is not one of its messages, as JSON text. */
export const readToPage = readerOf(toPage);
export const readFromPage = readerOf(fromPage);
