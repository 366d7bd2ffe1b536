import type { Position } from '@core/geo/position';
import { createProjection, type ScreenPoint, type Viewport } from '@core/geo/viewport';
import type { RouteEdit } from '@core/routes/routeEdits';
import {
  getNearestWaypoint,
  listVisibleWaypoints,
  selectWaypointPerCell,
} from '@core/routes/waypointTargets';
import { MIN_TOUCH_SIZE } from '@ui/tokens';
import type { ReactNode } from 'react';

import type { GesturePath } from './GestureLine';
import { WaypointTarget } from './WaypointTarget';

interface WaypointTargetsProps {
  points: readonly Position[];
  viewport: Viewport;
  gesturePath: GesturePath;
  onEdit: (edit: RouteEdit) => void;
}

/** Covers the visible waypoints with touch targets. Every other touch goes to the map. */
export function WaypointTargets({
  points,
  viewport,
  gesturePath,
  onEdit,
}: WaypointTargetsProps): ReactNode {
  const { toPosition } = createProjection(viewport);
  const waypoints = listVisibleWaypoints(points, viewport);

  function showDraggedLegs(index: number, point: ScreenPoint): void {
    const path = [points[index - 1], toPosition(point), points[index + 1]];
    gesturePath.setState(
      path.filter((position) => position !== undefined),
      true,
    );
  }

  // A target is twice as wide as a cell, so it covers every waypoint in its cell.
  return selectWaypointPerCell(waypoints, MIN_TOUCH_SIZE / 2).map((center) => (
    <WaypointTarget
      key={center.index}
      center={center}
      getWaypointAt={(point) => getNearestWaypoint(waypoints, point)}
      onTap={(point) => onEdit({ type: 'add', position: toPosition(point) })}
      onLongPress={(index) => onEdit({ type: 'delete', index })}
      onDrag={showDraggedLegs}
      onDrop={(index, point) => onEdit({ type: 'move', index, position: toPosition(point) })}
      onRelease={() => gesturePath.setState([], true)}
    />
  ));
}
