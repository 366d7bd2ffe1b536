import type { Position } from '../geo/position';
import { findFixProblem, type ReporterFix } from './reportRules';

/** The point from which the distance and bearing of a report are measured. */
export interface DistanceOrigin extends Position {
  /** User-facing text that follows "from". */
  name: string;
}

export function getDistanceOrigin(
  fix: ReporterFix | null,
  mapCenter: Position | undefined,
  now: number,
): DistanceOrigin | null {
  if (!fix) return mapCenter ? { ...mapCenter, name: 'the chart centre' } : null;
  const isOld = findFixProblem(fix, now) === 'old_fix';
  return { lat: fix.lat, lon: fix.lon, name: isOld ? 'your last known position' : 'your position' };
}
