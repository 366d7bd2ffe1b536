import type { Position } from '../geo/position';
import {
  createProjection,
  getScreenDistance,
  type ScreenPoint,
  type Viewport,
} from '../geo/viewport';

export interface VisibleWaypoint extends ScreenPoint {
  /** The index in the route's points. */
  index: number;
}

export function listVisibleWaypoints(
  points: readonly Position[],
  viewport: Viewport,
): VisibleWaypoint[] {
  const { toScreenPoint } = createProjection(viewport);
  return points.flatMap((point, index) => {
    const { x, y } = toScreenPoint(point);
    const isVisible = x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
    return isVisible ? [{ x, y, index }] : [];
  });
}

/** Keeps one waypoint per grid cell, so the screen's area bounds the number of touch targets. */
export function selectWaypointPerCell(
  waypoints: readonly VisibleWaypoint[],
  cellSizeDp: number,
): VisibleWaypoint[] {
  const waypointsByCell = new Map<string, VisibleWaypoint>();
  for (const waypoint of waypoints) {
    const cell = `${Math.floor(waypoint.x / cellSizeDp)} ${Math.floor(waypoint.y / cellSizeDp)}`;
    waypointsByCell.set(cell, waypoint);
  }
  return [...waypointsByCell.values()];
}

/** `waypoints` must not be empty. A tie goes to the later waypoint, which is drawn on top. */
export function getNearestWaypoint(
  waypoints: readonly VisibleWaypoint[],
  point: ScreenPoint,
): VisibleWaypoint {
  return waypoints.reduce((nearest, waypoint) =>
    getScreenDistance(waypoint, point) <= getScreenDistance(nearest, point) ? waypoint : nearest,
  );
}
