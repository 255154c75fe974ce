// The camera takes a zoom from 0 to 1, and never tells its greatest factor, M.

export interface ZoomScale {
  /** Where the buttons stop. The first press magnifies by a fifth or more for any M from 4. */
  stops: readonly number[];
  /** The factor on a typical phone: fit for placing the pin roughly, never for showing. */
  likelyFactor(zoom: number): number;
  zoomFor(likelyFactor: number): number;
}

/** iPhones report 67 to 95. */
const LIKELY_MAX = { android: 10, ios: 80 };

/** Magnifies by zoom × M, and not at all below 1 / M. */
export const ANDROID_ZOOM: ZoomScale = {
  stops: [0, 0.3, 0.45, 0.7, 1],
  likelyFactor: (zoom) => Math.max(1, zoom * LIKELY_MAX.android),
  zoomFor: (factor) => factor / LIKELY_MAX.android,
};

/** Magnifies by M to the power of zoom, and does not clamp it. */
export const IOS_ZOOM: ZoomScale = {
  stops: [0, 0.15, 0.3, 0.45, 0.6, 0.8, 1],
  likelyFactor: (zoom) => LIKELY_MAX.ios ** zoom,
  zoomFor: (factor) => Math.log(factor) / Math.log(LIKELY_MAX.ios),
};

export const zoomedIn = ({ stops }: ZoomScale, zoom: number) =>
  stops.find((stop) => stop > zoom) ?? 1;

export const zoomedOut = ({ stops }: ZoomScale, zoom: number) =>
  stops.filter((stop) => stop < zoom).at(-1) ?? 0;

/** The zoom after the fingers' gap has grown by `spread` times. */
export function pinched(scale: ZoomScale, zoom: number, spread: number) {
  const factor = scale.likelyFactor(zoom) * spread;
  return factor > 1 ? Math.min(1, scale.zoomFor(factor)) : 0;
}

/** "1×", then "+1", "+2" and so on for the buttons' stops, then "Max". */
export function formatZoom({ stops }: ZoomScale, zoom: number) {
  if (zoom === 0) return "1×";
  if (zoom === 1) return "Max";
  return `+${stops.filter((stop) => stop < zoom).length}`;
}
