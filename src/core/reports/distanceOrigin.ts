import type { Position } from '../geo/position';
import { findFixProblem, type ReporterFix } from './reportRules';

/** The source of the point that reports, tides and alerts refer to. */
export type OriginKind = 'current_fix' | 'old_fix' | 'map_center';

export const ORIGIN_NAMES: Record<OriginKind, string> = {
  current_fix: 'your position',
  old_fix: 'your last known position',
  map_center: 'the chart centre',
};

/** The point from which the distance and bearing of a report are measured. */
export interface DistanceOrigin extends Position {
  /** User-facing text that follows "from". */
  name: string;
}

export function getOriginKind(fix: ReporterFix | null, now: number): OriginKind {
  if (!fix) return 'map_center';
  return findFixProblem(fix, now) === 'old_fix' ? 'old_fix' : 'current_fix';
}

export function getDistanceOrigin(
  fix: ReporterFix | null,
  mapCenter: Position | undefined,
  now: number,
): DistanceOrigin | null {
  const position = fix ?? mapCenter;
  if (!position) return null;
  return { lat: position.lat, lon: position.lon, name: ORIGIN_NAMES[getOriginKind(fix, now)] };
}
