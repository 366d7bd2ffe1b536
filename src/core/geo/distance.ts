import { wrapLongitude, type Position } from './position';

export const EARTH_RADIUS_NM = 3440.065;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceNm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getPathDistanceNm(path: readonly Position[]): number {
  return path.reduce(
    (totalNm, position, index) => totalNm + getDistanceNm(path[index - 1] ?? position, position),
    0,
  );
}

export function sortByDistance<Item extends Position>(items: Item[], origin: Position): Item[] {
  return items
    .map((item) => ({ item, distanceNm: getDistanceNm(origin, item) }))
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .map(({ item }) => item);
}

/** Returns the initial true bearing, from 0 (inclusive) to 360 (exclusive). */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the position `distanceNm` from `from` along the great circle at `bearingDeg`. */
export function getDestination(from: Position, bearingDeg: number, distanceNm: number): Position {
  const angle = distanceNm / EARTH_RADIUS_NM;
  const bearing = toRadians(bearingDeg);
  const fromLat = toRadians(from.lat);
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return { lat: toDegrees(toLat), lon: wrapLongitude(from.lon + toDegrees(lonDelta)) };
}
