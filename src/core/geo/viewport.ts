import {
  projectLatitude,
  unprojectLatitude,
  WORLD_WIDTH_DP,
  type MapView,
  type ViewportSize,
} from './mapView';
import { wrapLongitude, type Position } from './position';

export type Viewport = MapView & ViewportSize;

/** An offset in dp from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Projection {
  toScreenPoint(position: Position): ScreenPoint;
  toPosition(point: ScreenPoint): Position;
}

export function getScreenDistance(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Converts synchronously, which gestures need. MapLibre's own conversion is asynchronous. */
export function createProjection({ center, zoom, width, height }: Viewport): Projection {
  const dpPerDegree = (WORLD_WIDTH_DP * 2 ** zoom) / 360;
  const centerY = projectLatitude(center.lat);
  return {
    toScreenPoint: ({ lat, lon }) => ({
      x: width / 2 + wrapLongitude(lon - center.lon) * dpPerDegree,
      y: height / 2 - (projectLatitude(lat) - centerY) * dpPerDegree,
    }),
    toPosition: ({ x, y }) => ({
      lat: unprojectLatitude(centerY - (y - height / 2) / dpPerDegree),
      lon: wrapLongitude(center.lon + (x - width / 2) / dpPerDegree),
    }),
  };
}
