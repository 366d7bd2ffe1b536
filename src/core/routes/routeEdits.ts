import type { Position } from '../geo/position';
import { simplifyPath } from '../geo/simplifyPath';
import { RuleError } from '../validation/RuleError';
import { MAX_ROUTE_POINT_COUNT, TOO_MANY_POINTS_MESSAGE, type RouteInput } from './route';

const DRAW_TOLERANCE_M = 20;
const MAX_DRAWN_POINT_COUNT = 500;

export type RouteDraft = Pick<RouteInput, 'source' | 'points'>;

export type RouteEdit =
  | { type: 'add'; position: Position }
  | { type: 'move'; index: number; position: Position }
  | { type: 'delete'; index: number }
  | { type: 'draw'; trace: readonly Position[] };

/** The first points of a route decide its source. */
function appendPoints(draft: RouteDraft, added: RouteDraft): RouteDraft {
  if (draft.points.length === 0) return added;
  return { source: draft.source, points: [...draft.points, ...added.points] };
}

function addWaypoint(draft: RouteDraft, position: Position): RouteDraft {
  if (draft.points.length >= MAX_ROUTE_POINT_COUNT) {
    throw new RuleError('invalid', 'too_many_points', TOO_MANY_POINTS_MESSAGE);
  }
  return appendPoints(draft, { source: 'tapped', points: [position] });
}

/** Simplifies only `trace`, so drawing never removes an existing waypoint. */
function addTrace(draft: RouteDraft, trace: readonly Position[]): RouteDraft {
  const remainingCount = MAX_DRAWN_POINT_COUNT - draft.points.length;
  if (remainingCount < 2) {
    const message = `Drawing stops at ${MAX_DRAWN_POINT_COUNT} waypoints. Use Tap to add more.`;
    throw new RuleError('invalid', 'too_many_points', message);
  }
  const points = simplifyPath(trace, DRAW_TOLERANCE_M, remainingCount);
  return appendPoints(draft, { source: 'drawn', points });
}

/** Returns the edited copy of `draft`. Throws a `RuleError` when it would exceed a point limit. */
export function applyRouteEdit(draft: RouteDraft, edit: RouteEdit): RouteDraft {
  const { source, points } = draft;
  switch (edit.type) {
    case 'add':
      return addWaypoint(draft, edit.position);
    case 'draw':
      return addTrace(draft, edit.trace);
    case 'move':
      return {
        source,
        points: points.map((point, index) =>
          index === edit.index ? { ...point, ...edit.position } : point,
        ),
      };
    case 'delete':
      return { source, points: points.filter((_, index) => index !== edit.index) };
  }
}
