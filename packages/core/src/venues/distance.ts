export interface Coordinates {
  lat: number;
  lng: number;
}

export const NEARBY_RADIUS_METERS = 3_000;
export const SAME_CITY_RADIUS_METERS = 40_000;

// The mean radius. The server's SQL function to_earth_position uses the same value.
const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
