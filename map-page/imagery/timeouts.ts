/** How long the page waits for the provider, in milliseconds. */
export const TIMEOUT_MS = {
  script: 12_000,
  /** For the next tile, not for all of them. */
  tile: 10_000,
  mapType: 10_000,
  move: 3_000,
  /** A jump to a place waits this long, so it is short. */
  zoomRange: 1_200,
};

/** Few and far apart, since all users share one daily quota of script loads. */
export const RETRY_DELAYS_MS = [4_000, 15_000, 45_000, 120_000, 300_000];
