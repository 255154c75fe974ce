/** Degrees on WGS 84: latitude within ±90, longitude within ±180. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A box in degrees. West is greater than east when it crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The phone's position. The accuracy is a radius, where the phone gives one. */
export interface Fix extends LatLon {
  accuracyM: number | null;
}

export interface Place extends LatLon {
  label: string;
}
