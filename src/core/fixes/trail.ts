import type { Feature, FeatureCollection, LineString } from 'geojson';

import { unwrapPath, type Position } from '../geo/position';
import type { FixInput } from './fix';
import { STALE_FIX_AGE_MS } from './fixDescription';

const MAX_RECENT_POINT_COUNT = 200;

export interface TrailPoint extends Position {
  /** Epoch milliseconds. */
  time: number;
}

/**
 * Points in time order. A new fix changes only `recent`, so its cost does not depend on the
 * trail's length. When `older` has points, its last one is also the first of `recent`.
 */
export interface Trail {
  older: TrailPoint[];
  recent: TrailPoint[];
}

export const EMPTY_TRAIL: Trail = { older: [], recent: [] };

function sortUniquePoints(points: TrailPoint[]): TrailPoint[] {
  const pointsByTime = new Map(points.map((point) => [point.time, point]));
  return [...pointsByTime.values()].sort((first, second) => first.time - second.time);
}

/** Adds `fixes`, which may be out of order or already in the trail. */
export function addFixesToTrail(trail: Trail, fixes: FixInput[]): Trail {
  if (fixes.length === 0) return trail;
  const points = fixes.map(({ lat, lon, recordedAt }) => ({
    lat,
    lon,
    time: Date.parse(recordedAt),
  }));
  const recent = sortUniquePoints([...trail.recent, ...points]);
  const olderEndTime = trail.older.at(-1)?.time ?? -Infinity;
  if (recent.length <= MAX_RECENT_POINT_COUNT && points.every(({ time }) => time >= olderEndTime)) {
    return { older: trail.older, recent };
  }
  const older = sortUniquePoints([...trail.older, ...recent]);
  return { older, recent: older.slice(-1) };
}

export type TrailLine = Feature<LineString, { isGap: boolean }>;

/** Splits `points` into lines. A line with `isGap` joins fixes more than 5 minutes apart. */
export function buildTrailLines(points: TrailPoint[]): FeatureCollection<LineString> {
  const coordinates = unwrapPath(points);
  const features: TrailLine[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous) return;
    const isGap = point.time - previous.time > STALE_FIX_AGE_MS;
    const leg = coordinates.slice(index - 1, index + 1);
    const line = features.at(-1);
    if (line?.properties.isGap === isGap) {
      line.geometry.coordinates.push(...leg.slice(1));
    } else {
      features.push({
        type: 'Feature',
        properties: { isGap },
        geometry: { type: 'LineString', coordinates: leg },
      });
    }
  });
  return { type: 'FeatureCollection', features };
}
