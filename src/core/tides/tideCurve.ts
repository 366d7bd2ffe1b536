import { MINUTE_MS, toIsoTime } from '../time/time';
import type { TideExtreme, TidePrediction, TimeRange } from './tide';

const INTERPOLATION_STEP_MS = 15 * MINUTE_MS;

interface Segment {
  from: TidePrediction;
  to: TidePrediction;
  /** From 0 at `from` to 1 at `to`. */
  fraction: number;
}

export interface TideLevel {
  heightFt: number;
  isRising: boolean;
}

/** Returns the consecutive `points` around `time`, or null when `points` does not cover it. */
function findSegment(points: readonly TidePrediction[], time: number): Segment | null {
  const toIndex = points.findIndex(({ t }) => Date.parse(t) > time);
  const [from, to] = [points[toIndex - 1], points[toIndex]];
  if (!from || !to) return null;
  const fromTime = Date.parse(from.t);
  return { from, to, fraction: (time - fromTime) / (Date.parse(to.t) - fromTime) };
}

/** Samples half a cosine wave between consecutive `extremes`, over the part of `range` they cover. */
export function interpolateCurve(
  extremes: readonly TideExtreme[],
  range: TimeRange,
): TidePrediction[] {
  const predictions: TidePrediction[] = [];
  for (let time = range.start; time <= range.end; time += INTERPOLATION_STEP_MS) {
    const segment = findSegment(extremes, time);
    if (!segment) continue;
    const { from, to, fraction } = segment;
    const heightFt = from.vFt + ((to.vFt - from.vFt) * (1 - Math.cos(Math.PI * fraction))) / 2;
    predictions.push({ t: toIsoTime(time), vFt: Number(heightFt.toFixed(3)) });
  }
  return predictions;
}

/** Returns null when `predictions` does not cover `time`. */
export function getTideLevel(
  predictions: readonly TidePrediction[],
  time: number,
): TideLevel | null {
  const segment = findSegment(predictions, time);
  if (!segment) return null;
  const { from, to, fraction } = segment;
  return { heightFt: from.vFt + (to.vFt - from.vFt) * fraction, isRising: to.vFt > from.vFt };
}

/** Returns the next high and the next low, in time order. It omits one that `extremes` lacks. */
export function findNextExtremes(extremes: readonly TideExtreme[], now: number): TideExtreme[] {
  const upcoming = extremes.filter(({ t }) => Date.parse(t) > now);
  return upcoming.filter(
    (extreme) => extreme === upcoming.find(({ type }) => type === extreme.type),
  );
}
