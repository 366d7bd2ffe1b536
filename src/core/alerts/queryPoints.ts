import { wrapLongitude, type Position } from '../geo/position';

/** About 110 m. A coarser grid would move more shoreline points between land and water zones. */
const ALERT_POINT_SPACING_DEG = 0.001;
/** The fine grid finds a channel beside the dock, and the coarse grid finds the water outside it. */
const ZONE_POINT_SPACINGS_DEG = [0.01, 0.03];
const GRID_OFFSETS = [-1, 0, 1];

function snapToGrid({ lat, lon }: Position, spacingDeg: number): Position {
  const snapAngle = (angleDeg: number): number => Math.round(angleDeg / spacingDeg) * spacingDeg;
  return {
    lat: Number(snapAngle(lat).toFixed(4)),
    lon: Number(wrapLongitude(snapAngle(lon)).toFixed(4)),
  };
}

/** Returns the point whose alerts stand for those of `position`. */
export function getAlertPoint(position: Position): Position {
  return snapToGrid(position, ALERT_POINT_SPACING_DEG);
}

/**
 * Returns the points at which to look for the marine zones near `position`.
 * They lie on fixed grids, so nearby positions share most of their points.
 */
export function listZonePoints({ lat, lon }: Position): Position[] {
  return ZONE_POINT_SPACINGS_DEG.flatMap((spacingDeg) =>
    GRID_OFFSETS.flatMap((row) =>
      GRID_OFFSETS.map((column) =>
        snapToGrid({ lat: lat + row * spacingDeg, lon: lon + column * spacingDeg }, spacingDeg),
      ),
    ),
  ).filter((point) => Math.abs(point.lat) <= 90);
}
