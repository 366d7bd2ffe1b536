import type { LocationReading } from '@core/fixes/locationReading';
import { getDestination, toDegrees } from '@core/geo/distance';
import type { Position } from '@core/geo/position';
import { KNOTS_PER_METRE_PER_SECOND } from '@core/geo/units';
import { HOUR_MS } from '@core/time/time';

/** A boat that circles `center` clockwise. */
export interface SimulatedTrack {
  center: Position;
  radiusNm: number;
  speedKn: number;
}

export function simulateReading(
  { center, radiusNm, speedKn }: SimulatedTrack,
  timestamp: number,
): LocationReading {
  const bearingDeg = toDegrees(((timestamp / HOUR_MS) * speedKn) / radiusNm) % 360;
  return {
    ...getDestination(center, bearingDeg, radiusNm),
    accuracyM: 8,
    speedMps: speedKn / KNOTS_PER_METRE_PER_SECOND,
    headingDeg: (bearingDeg + 90) % 360,
    timestamp,
  };
}
