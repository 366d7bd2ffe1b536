import { formatBearing, formatPosition } from '../format/positions';
import { formatDistance } from '../format/quantities';
import { formatDuration } from '../format/times';
import { getBearingDeg, getDistanceNm } from '../geo/distance';
import type { Position } from '../geo/position';
import { METRES_PER_FOOT, type Units } from '../geo/units';
import { MINUTE_MS } from '../time/time';
import type { PublicReport, ReportType, WeatherCondition } from './report';
import type { PositionProblem } from './reportDraft';
import { isPinInRange, MAX_PIN_DISTANCE_NM, MAX_REPORTER_FIX_ACCURACY_M } from './reportRules';
import { formatWaveHeight, getSeaStateName } from './waveHeight';

const MIN_BEARING_DISTANCE_NM = 0.005;

type ReportContent = Pick<PublicReport, 'type' | 'waveFt' | 'weather' | 'note'>;

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  wave: 'Wave height',
  weather: 'Weather',
  debris: 'Debris',
  wildlife: 'Wildlife',
  coast_guard: 'Coast guard',
};

export const WEATHER_LABELS: Record<WeatherCondition, string> = {
  calm: 'Calm',
  rain: 'Rain',
  fog: 'Fog',
  squall: 'Squall',
  thunderstorm: 'Thunderstorm',
};

/** Returns the height or the condition, or null for a type whose only content is its note. */
export function describeValue({ waveFt, weather }: ReportContent, units: Units): string | null {
  if (waveFt !== null) return `${formatWaveHeight(waveFt, units)} · ${getSeaStateName(waveFt)}`;
  return weather && WEATHER_LABELS[weather];
}

export function summarizeReport(report: ReportContent, units: Units): string {
  const label = report.type === 'wave' ? 'Waves' : REPORT_TYPE_LABELS[report.type];
  const content = describeValue(report, units) ?? report.note?.replace(/\s+/g, ' ');
  return content ? `${label}: ${content}` : label;
}

export function describeMode(report: Pick<PublicReport, 'mode' | 'isUnverified'>): string {
  if (report.mode === 'at_position') return 'At position';
  return report.isUnverified ? 'Pinned, unverified' : 'Pinned';
}

export function describeTimeLeft(report: Pick<PublicReport, 'expiresAt'>, now: number): string {
  const remainingMs = Date.parse(report.expiresAt) - now;
  return remainingMs < MINUTE_MS ? 'Under 1 min' : formatDuration(remainingMs);
}

export function formatReportDistance(distanceNm: number, units: Units): string {
  return formatDistance(distanceNm, units, distanceNm < 0.095 ? 2 : 1);
}

/** Returns null when `target` is so close that GPS error decides the bearing. */
export function describeBearing(origin: Position, target: Position): string | null {
  const isMeaningful = getDistanceNm(origin, target) >= MIN_BEARING_DISTANCE_NM;
  return isMeaningful ? formatBearing(getBearingDeg(origin, target)) : null;
}

/** Formats the distance and true bearing of `target`, for example `1.2 nm, 045°T`. */
export function formatOffset(origin: Position, target: Position, units: Units): string {
  const distance = formatReportDistance(getDistanceNm(origin, target), units);
  const bearing = describeBearing(origin, target);
  return bearing ? `${distance}, ${bearing}` : distance;
}

export function formatAccuracy(accuracyM: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(accuracyM)} m`
    : `${Math.round(accuracyM / METRES_PER_FOOT)} ft`;
}

export function describePositionProblem(problem: PositionProblem, units: Units): string {
  const requiredAccuracy = formatAccuracy(MAX_REPORTER_FIX_ACCURACY_M, units);
  return {
    permission_off: 'Location permission is off.',
    no_fix: 'There was no GPS fix when you started this report.',
    old_fix: 'Your last GPS fix was more than a minute old.',
    poor_accuracy: `Your GPS fix was not accurate to ${requiredAccuracy}.`,
  }[problem];
}

export function describePinLimit(fix: Position | null, units: Units): string {
  const limit = formatDistance(MAX_PIN_DISTANCE_NM, units, 0);
  return fix
    ? `A pin must be within ${limit} of your position.`
    : `Without a GPS fix the ${limit} limit cannot be checked, so your report is marked unverified.`;
}

export function describePin(pin: Position, fix: Position | null, units: Units): string {
  if (!fix) return formatPosition(pin);
  const offset = `${formatOffset(fix, pin, units)} from you`;
  return isPinInRange(pin, fix) ? offset : `Too far: ${offset}`;
}

/** Explains how far the position of `report` can be trusted. */
export function describePositionSource(
  { gpsAccuracyM, isUnverified }: Pick<PublicReport, 'gpsAccuracyM' | 'isUnverified'>,
  units: Units,
): string {
  if (gpsAccuracyM !== null) {
    return `Made at the reporter’s GPS position, accurate to ${formatAccuracy(gpsAccuracyM, units)}.`;
  }
  return isUnverified
    ? 'Pinned without a GPS fix, so the reporter may not have been nearby.'
    : `Pinned by a reporter who was within ${formatDistance(MAX_PIN_DISTANCE_NM, units, 0)}.`;
}
