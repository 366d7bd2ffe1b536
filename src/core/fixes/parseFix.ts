import { MINUTE_MS, toIsoTime } from '../time/time';
import { isIsoTime } from '../validation/fields';
import type { FixInput } from './fix';

/** How far a fix's time may lie ahead of the server's clock, or before the trip's start. */
export const FIX_TIME_TOLERANCE_MIN = 5;

function readNumber(value: unknown, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

/**
 * Returns null when the position or the time is invalid. An invalid measurement, such as the -1
 * that iOS reports for an unknown speed, becomes null and does not discard the position.
 */
export function parseFix(value: unknown, now: number): FixInput | null {
  const fields: Partial<Record<keyof FixInput, unknown>> = Object(value);
  const lat = readNumber(fields.lat, -90, 90);
  const lon = readNumber(fields.lon, -180, 180);
  if (lat === null || lon === null) return null;
  if (typeof fields.recordedAt !== 'string' || !isIsoTime(fields.recordedAt)) return null;
  const recordedAt = Date.parse(fields.recordedAt);
  if (!(recordedAt <= now + FIX_TIME_TOLERANCE_MIN * MINUTE_MS)) return null;
  return {
    lat,
    lon,
    recordedAt: toIsoTime(recordedAt),
    sogKn: readNumber(fields.sogKn, 0, 1000),
    cogDeg: readNumber(fields.cogDeg, 0, 360),
    accuracyM: readNumber(fields.accuracyM, 0, 1_000_000),
    batteryPct: readNumber(fields.batteryPct, 0, 100),
  };
}
