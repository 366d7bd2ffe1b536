import { array, object } from 'yup';

import type { Position } from '../geo/position';
import type { IsoTime } from '../time/time';
import {
  createChoice,
  createOptionalText,
  createRequiredText,
  positionFields,
} from '../validation/fields';

export const MAX_ROUTE_POINT_COUNT = 5000;
export const MAX_ROUTE_NAME_LENGTH = 120;
export const ROUTE_SOURCES = ['drawn', 'tapped', 'gpx'] as const;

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

const TOO_FEW_POINTS_MESSAGE = 'A route needs at least 2 points';

const routePointSchema = object({
  ...positionFields,
  name: createOptionalText('Waypoint name', MAX_ROUTE_NAME_LENGTH).optional().default(undefined),
}).typeError('Each waypoint needs a latitude and a longitude');

export const routeSchema = object({
  name: createRequiredText('Route name', MAX_ROUTE_NAME_LENGTH),
  source: createChoice('Source', ROUTE_SOURCES),
  points: array(routePointSchema)
    .typeError(TOO_FEW_POINTS_MESSAGE)
    .min(2, TOO_FEW_POINTS_MESSAGE)
    .max(MAX_ROUTE_POINT_COUNT, 'A route can have at most 5,000 points')
    .required(TOO_FEW_POINTS_MESSAGE),
});
