import { EARTH_RADIUS_NM, toDegrees, toRadians } from '@core/geo/distance';
import type { Position } from '@core/geo/position';
import type { Area } from '@core/live/messages';

/** Returns the id of the 1° by 1° cell that contains the position. `lon` may exceed ±180. */
export function getCellId({ lat, lon }: Position): number {
  return (Math.floor(lat) + 90) * 360 + ((Math.floor(lon) + 720) % 360);
}

/** Lists the cells that intersect the bounding box of `area`. */
export function listCellIds({ lat, lon, radiusNm }: Area): number[] {
  const angularRadius = radiusNm / EARTH_RADIUS_NM;
  const latRadiusDeg = toDegrees(angularRadius);
  const containsPole = Math.abs(lat) + latRadiusDeg >= 90;
  const lonRadiusDeg = containsPole
    ? 180
    : toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(lat))));

  const cellIds: number[] = [];
  for (let south = Math.floor(lat - latRadiusDeg); south <= lat + latRadiusDeg; south++) {
    for (let west = Math.floor(lon - lonRadiusDeg); west <= lon + lonRadiusDeg; west++) {
      cellIds.push(getCellId({ lat: south, lon: west }));
    }
  }
  return cellIds;
}
