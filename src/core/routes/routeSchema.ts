import { array, object } from 'yup';

import { createChoice, createOptionalText, createRequiredText } from '../validation/fields';
import { parseInput } from '../validation/parseInput';
import { RuleError } from '../validation/RuleError';
import {
  MAX_ROUTE_NAME_LENGTH,
  MAX_ROUTE_POINT_COUNT,
  MIN_ROUTE_POINT_COUNT,
  ROUTE_SOURCES,
  TOO_FEW_POINTS_MESSAGE,
  TOO_MANY_POINTS_MESSAGE,
  type RouteInput,
  type RoutePoint,
} from './route';

export const routeNameSchema = object({
  name: createRequiredText('Route name', MAX_ROUTE_NAME_LENGTH),
});

// `points` has no item schema, because yup would validate every item of an oversized array.
const routeSchema = routeNameSchema.shape({
  source: createChoice('Source', ROUTE_SOURCES),
  points: array()
    .typeError(TOO_FEW_POINTS_MESSAGE)
    .min(MIN_ROUTE_POINT_COUNT, TOO_FEW_POINTS_MESSAGE)
    .max(MAX_ROUTE_POINT_COUNT, TOO_MANY_POINTS_MESSAGE)
    .required(TOO_FEW_POINTS_MESSAGE),
});

const pointNameSchema = createOptionalText('Waypoint name', MAX_ROUTE_NAME_LENGTH);

function isAngleWithin(value: unknown, limitDeg: number): value is number {
  return typeof value === 'number' && Math.abs(value) <= limitDeg;
}

function createPointError(index: number, requirement: string): RuleError {
  return new RuleError('invalid', 'invalid_input', `Waypoint ${index + 1} needs ${requirement}`);
}

function parseRoutePoint(value: unknown, index: number): RoutePoint {
  const { lat, lon, name = null }: Partial<Record<keyof RoutePoint, unknown>> = Object(value);
  if (!isAngleWithin(lat, 90)) throw createPointError(index, 'a latitude from -90 to 90');
  if (!isAngleWithin(lon, 180)) throw createPointError(index, 'a longitude from -180 to 180');
  if (name === null) return { lat, lon };
  if (typeof name !== 'string' || name.length > MAX_ROUTE_NAME_LENGTH) {
    throw createPointError(index, `a name of at most ${MAX_ROUTE_NAME_LENGTH} characters of text`);
  }
  return { lat, lon, name: pointNameSchema.cast(name) };
}

/** Validates `input` and drops unknown fields. Throws a `RuleError` for the first invalid value. */
export function parseRouteInput(input: unknown): RouteInput {
  const { points, ...fields } = parseInput(routeSchema, input);
  return { ...fields, points: points.map(parseRoutePoint) };
}
