import { EARTH_RADIUS_NM, getDistanceNm, toDegrees } from '../geo/distance';
import type { Position } from '../geo/position';
import type { NearestStation, TideStation } from './tide';

const MAX_STATION_DISTANCE_NM = 50;
const MAX_LAT_DIFFERENCE_DEG = toDegrees(MAX_STATION_DISTANCE_NM / EARTH_RADIUS_NM);

/** Returns the stations within `MAX_STATION_DISTANCE_NM` of `position`, nearest first. */
export function findNearestStations(
  stations: readonly TideStation[],
  position: Position,
): (TideStation & NearestStation)[] {
  return stations
    .filter(({ lat }) => Math.abs(lat - position.lat) <= MAX_LAT_DIFFERENCE_DEG)
    .map((station) => ({ ...station, distanceNm: getDistanceNm(position, station) }))
    .filter(({ distanceNm }) => distanceNm <= MAX_STATION_DISTANCE_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
}
