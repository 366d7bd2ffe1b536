import type { Position } from '../geo/position';
import { HOUR_MS, type IsoTime } from '../time/time';

export const TIDE_MAX_AGE_MS = 6 * HOUR_MS;

export interface TideStation extends Position {
  id: string;
  name: string;
  /** A subordinate station has predictions only for its highs and lows. */
  isSubordinate: boolean;
}

/** The height `vFt` above mean lower low water at the time `t`. */
export interface TidePrediction {
  t: IsoTime;
  vFt: number;
}

export interface TideExtreme extends TidePrediction {
  type: 'high' | 'low';
}

/** Both lists are in time order. */
export interface TideSeries {
  predictions: TidePrediction[];
  extremes: TideExtreme[];
  /** True when `predictions` is computed from `extremes`. */
  isInterpolated: boolean;
}

export interface NearestStation extends Omit<TideStation, 'isSubordinate'> {
  distanceNm: number;
}

/** The body of `GET /tides/nearest`. */
export interface NearestTides extends TideSeries {
  station: NearestStation | null;
  fetchedAt: IsoTime;
  isStale: boolean;
}

/** Inclusive bounds in epoch milliseconds. */
export interface TimeRange {
  start: number;
  end: number;
}
