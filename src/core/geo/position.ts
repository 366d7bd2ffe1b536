export interface Position {
  lat: number;
  lon: number;
}

/** GeoJSON axis order. The longitude may exceed ±180 where a path crosses the antimeridian. */
export type Coordinate = [lon: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function toCoordinate({ lat, lon }: Position): Coordinate {
  return [lon, lat];
}

export function toPosition([lon, lat]: Coordinate): Position {
  return { lat, lon: wrapLongitude(lon) };
}

/** Converts `path` to coordinates in which every leg takes the short way around the globe. */
export function unwrapPath(path: readonly Position[]): Coordinate[] {
  let previousLon = path[0]?.lon ?? 0;
  return path.map(({ lat, lon }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** Returns the bounding box of a non-empty `path`, unwrapped at the antimeridian. */
export function getBounds(path: readonly Position[]): Bounds {
  return unwrapPath(path).reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
