import { formatBearing } from '../format/positions';
import { formatDistance, formatSpeed } from '../format/quantities';
import { METRES_PER_NM, type Units } from '../geo/units';
import { MINUTE_MS } from '../time/time';
import type { FixInput } from './fix';

export const STALE_FIX_AGE_MS = 5 * MINUTE_MS;
export const LOST_FIX_AGE_MS = 15 * MINUTE_MS;
/** Phones that are limited to approximate location report this accuracy or worse. */
export const APPROXIMATE_ACCURACY_M = 500;

/** Returns whether the phone's own `fix` is recent enough to show as its position and speed. */
export function isOwnFixCurrent(fix: Pick<FixInput, 'recordedAt'>, now: number): boolean {
  return now - Date.parse(fix.recordedAt) <= MINUTE_MS;
}

export type FixFreshness = 'fresh' | 'stale' | 'lost';

export function getFixFreshness(fix: Pick<FixInput, 'recordedAt'>, now: number): FixFreshness {
  const ageMs = now - Date.parse(fix.recordedAt);
  if (ageMs > LOST_FIX_AGE_MS) return 'lost';
  return ageMs > STALE_FIX_AGE_MS ? 'stale' : 'fresh';
}

/** Returns, for example, `speed 5.2 kn, course 245°T`. */
export function describeMotion({ sogKn, cogDeg }: FixInput, units: Units): string {
  const speed = sogKn === null ? 'unknown' : formatSpeed(sogKn, units);
  const course = cogDeg === null ? 'unknown' : formatBearing(cogDeg);
  return `speed ${speed}, course ${course}`;
}

/** Returns a warning for an approximate fix, otherwise null. */
export function describePoorAccuracy({ accuracyM }: FixInput, units: Units): string | null {
  if (accuracyM === null || accuracyM < APPROXIMATE_ACCURACY_M) return null;
  return `This position may be off by ${formatDistance(accuracyM / METRES_PER_NM, units)}.`;
}
