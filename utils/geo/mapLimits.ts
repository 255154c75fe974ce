/** Where the square Mercator world ends. A site beyond it is stored, but cannot be shown. */
export const MAX_MAP_LATITUDE = 85;

export const MIN_ZOOM = 2;
/** The bare grid's deepest zoom; imagery may end sooner. */
export const MAX_ZOOM = 21;
/** Further out, a tap is off by hundreds of metres, and the lines hide under the pin. */
export const ROUGH_ZOOM = 13;
/** Close enough to tell a mast from its shelter. */
export const SITE_ZOOM = 17;
/** A fenced compound fills the screen. */
export const COMPOUND_ZOOM = 20;
/** Farther out, a view would need more elevation files than anyone keeps. */
export const MIN_TERRAIN_ZOOM = 8;

/** The foot of the map holds Yandex's logo, copyright and links, which nothing may cover. */
export const CREDIT_STRIP_HEIGHT = 36;
