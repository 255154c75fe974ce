/** Whole, so that canvases meet without seams, and capped, because iOS rations canvas memory. */
export const PIXEL_RATIO = Math.min(3, Math.ceil(self.devicePixelRatio));

export type Context =
  CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;
