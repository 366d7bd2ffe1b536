import type { Position } from '../geo/position';
import { KNOTS_PER_METRE_PER_SECOND } from '../geo/units';
import { toIsoTime } from '../time/time';
import type { FixInput } from './fix';

/** A position as the operating system reports it. A negative measurement means unknown. */
export interface LocationReading extends Position {
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  /** Epoch milliseconds on the phone's clock. */
  timestamp: number;
}

export interface LocationPermission {
  /** `services_off`: location is off for the whole phone, whatever the app was granted. */
  scope: 'services_off' | 'undetermined' | 'denied' | 'foreground' | 'always';
  isPrecise: boolean;
}

export function isLocationAllowed({ scope }: LocationPermission): boolean {
  return scope === 'foreground' || scope === 'always';
}

function convertMeasurement(value: number | null, factor = 1): number | null {
  return value === null || value < 0 ? null : Math.round(value * factor * 10) / 10;
}

export function convertReading(reading: LocationReading, clockOffsetMs: number): FixInput {
  return {
    lat: reading.lat,
    lon: reading.lon,
    recordedAt: toIsoTime(reading.timestamp + clockOffsetMs),
    sogKn: convertMeasurement(reading.speedMps, KNOTS_PER_METRE_PER_SECOND),
    cogDeg: convertMeasurement(reading.headingDeg),
    accuracyM: convertMeasurement(reading.accuracyM),
    batteryPct: null,
  };
}
