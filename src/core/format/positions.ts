import type { Position } from '../geo/position';

const THOUSANDTHS_PER_DEGREE = 60_000;

function formatAngle(angleDeg: number, hemisphere: string): string {
  // Rounding before the split prevents an output of 60.000 minutes.
  const thousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_PER_DEGREE) / 1000;
  return `${degrees}° ${minutes.toFixed(3).padStart(6, '0')}' ${hemisphere}`;
}

/** Formats degrees and decimal minutes, for example `37° 48.500' N, 122° 25.000' W`. */
export function formatPosition({ lat, lon }: Position, separator = ', '): string {
  return `${formatAngle(lat, lat < 0 ? 'S' : 'N')}${separator}${formatAngle(lon, lon < 0 ? 'W' : 'E')}`;
}

/** Formats a true bearing with three digits, for example `045°T`. */
export function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) % 360).padStart(3, '0')}°T`;
}
