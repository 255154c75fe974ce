declare module "magvar" {
  /** Today's declination at sea level in degrees, east positive. */
  export function magvar(latitude: number, longitude: number): number;
}
