import { getDistanceNm } from '../geo/distance';
import type { Position } from '../geo/position';
import { MINUTE_MS } from '../time/time';
import { TIDE_MAX_AGE_MS, type NearestStation, type NearestTides } from './tide';
import { getTideLevel, type TideLevel } from './tideCurve';

const REFRESH_DISTANCE_NM = 1;
/** The stale limits exceed the refresh limits, so a routine refresh shows no stale label. */
const STALE_DISTANCE_NM = 2;
const STALE_AGE_MS = TIDE_MAX_AGE_MS + 2 * MINUTE_MS;
/** Tides that were fetched farther away than this are not shown. */
const MAX_DISTANCE_NM = 25;

export interface LocatedTides extends NearestTides {
  /** The position for which the tides were fetched. */
  position: Position;
}

export interface AvailableTides extends NearestTides {
  kind: 'available';
  station: NearestStation;
  level: TideLevel;
}

export type TideStatus =
  AvailableTides | { kind: 'no_position' | 'loading' | 'unavailable' | 'no_station' };

interface TideStatusInput {
  tides: LocatedTides | null;
  focus: Position | null;
  hasFetchFailed: boolean;
  now: number;
}

export function isTideRefreshDue(tides: LocatedTides, focus: Position, now: number): boolean {
  return (
    now - Date.parse(tides.fetchedAt) >= TIDE_MAX_AGE_MS ||
    getDistanceNm(tides.position, focus) >= REFRESH_DISTANCE_NM
  );
}

/** Decides what the last fetched `tides` say about `focus` at `now`. */
export function getTideStatus({ tides, focus, hasFetchFailed, now }: TideStatusInput): TideStatus {
  if (!focus) return { kind: 'no_position' };
  const missingStatus: TideStatus = { kind: hasFetchFailed ? 'unavailable' : 'loading' };
  if (!tides) return missingStatus;

  const movedNm = getDistanceNm(tides.position, focus);
  const hasMoved = movedNm > STALE_DISTANCE_NM;
  if (!tides.station) return hasMoved ? missingStatus : { kind: 'no_station' };

  const level = getTideLevel(tides.predictions, now);
  if (!level || movedNm > MAX_DISTANCE_NM) return missingStatus;
  const isOld = now - Date.parse(tides.fetchedAt) > STALE_AGE_MS;
  return {
    ...tides,
    kind: 'available',
    station: { ...tides.station, distanceNm: getDistanceNm(focus, tides.station) },
    level,
    isStale: tides.isStale || hasFetchFailed || hasMoved || isOld,
  };
}
