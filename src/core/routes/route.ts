import type { Position } from '../geo/position';
import type { IsoTime } from '../time/time';

export const MIN_ROUTE_POINT_COUNT = 2;
export const MAX_ROUTE_POINT_COUNT = 5000;
export const MAX_ROUTE_NAME_LENGTH = 120;
export const ROUTE_SOURCES = ['drawn', 'tapped', 'gpx'] as const;
export const TOO_FEW_POINTS_MESSAGE = 'A route needs at least 2 points';
export const TOO_MANY_POINTS_MESSAGE = 'A route can have at most 5,000 points';

export interface RoutePoint extends Position {
  name?: string | null;
}

export interface RouteInput {
  name: string;
  source: (typeof ROUTE_SOURCES)[number];
  points: RoutePoint[];
}

/** A route as lists carry it, without its points. */
export interface RouteSummary extends Omit<RouteInput, 'points'> {
  id: string;
  distanceNm: number;
  pointCount: number;
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

export interface Route extends RouteSummary {
  points: RoutePoint[];
}
